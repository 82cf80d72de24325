import { BrowserCache } from '../../../dev/browser/imaging/BrowserCache';
import { browserPrimitives } from '../../../dev/browser/imaging/browserPrimitives';
import type { Outcome } from '../contract';
import { CONTRACT, runCheck } from '../contract';

declare global {
  interface Window {
    runContractCheck(index: number): Promise<Outcome>;
  }
}

const standIn = BrowserCache.open().then(browserPrimitives);

window.runContractCheck = async index =>
  runCheck(await standIn, CONTRACT[index]!);

import { createRoot } from 'react-dom/client';
import { Dimensions } from 'react-native';
import { App } from '../../src/App';
import type { Services } from '../../src/services/types';
import { browserServices } from './browserServices';
import { BrowserCache } from './imaging/BrowserCache';
import { browserPrimitives } from './imaging/browserPrimitives';
import './page.css';
import { readSwitches } from './switches';

declare global {
  interface Window {
    /** Set by a browser test that wants to watch or gate the services. */
    adjustServices?(services: Services): void;
  }
}

const switches = readSwitches();
Dimensions.get('window').fontScale = switches.fontScale;
document.body.style.setProperty('--font-scale', String(switches.fontScale));

// As on a phone, everything is at hand before the first screen.
await Promise.all([...document.fonts].map(font => font.load()));
const cache = await BrowserCache.open();
const services = browserServices(
  cache,
  await browserPrimitives(cache, switches),
  switches,
);
window.adjustServices?.(services);
createRoot(document.getElementById('app')!).render(<App services={services} />);

import type { Primitives } from '../../src/engine/primitives';
import { alpha } from './checks/alpha';
import { decoding } from './checks/decoding';
import { device } from './checks/device';
import { drawing } from './checks/drawing';
import { encoding } from './checks/encoding';
import { errors } from './checks/errors';
import { files } from './checks/files';
import { palettes } from './checks/palettes';
import { Lab } from './Lab';

export interface Outcome {
  name: string;
  ms: number;
  failure?: string;
}

const TOPICS = {
  device,
  files,
  decoding,
  drawing,
  alpha,
  encoding,
  palettes,
  errors,
};

/** What NativeImaging.ts promises, in a form that both Hermes and a browser run. */
export const CONTRACT = Object.entries(TOPICS).flatMap(([topic, checks]) =>
  Object.entries(checks).map(([claim, verify]) => ({
    name: `${topic}: ${claim}`,
    verify,
  })),
);

export async function runCheck(
  native: Primitives,
  { name, verify }: (typeof CONTRACT)[number],
): Promise<Outcome> {
  const lab = new Lab(native);
  const start = Date.now();
  const failure = await verify(lab)
    .finally(() => lab.close())
    .then(
      () => undefined,
      (error: Error) => error.message || JSON.stringify(error),
    );
  return { name, ms: Date.now() - start, failure };
}

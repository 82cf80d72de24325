import { bigEndian } from '../../src/engine/containers/bytes';
import type { ErrorCode } from '../../src/engine/errors';
import type { Size } from '../../src/engine/geometry';
import type { Pixels } from './colours';

/** How far a channel may drift, of 255. */
export const ROUNDING = 2;
export const LOSSY = 8;

export function expectTrue(holds: boolean, expected: string): void {
  if (!holds) {
    throw new Error(`Expected ${expected}`);
  }
}

export function expectEqual<Value>(actual: Value, expected: Value): void {
  const [got, wanted] = [actual, expected].map(one => JSON.stringify(one));
  expectTrue(got === wanted, `${wanted}, got ${got}`);
}

export function expectSize(actual: Size, expected: Size): void {
  expectEqual([actual.width, actual.height], [expected.width, expected.height]);
}

const channelsOf = (pixels: Pixels) =>
  pixels.flat().flatMap(pixel => bigEndian(pixel, 4));

const inHex = (pixels: Pixels) =>
  pixels
    .map(row => row.map(pixel => pixel.toString(16).padStart(8, '0')).join(' '))
    .join(' / ');

export function expectPixels(actual: Pixels, expected: Pixels, drift = 0) {
  const got = channelsOf(actual);
  const wanted = channelsOf(expected);
  expectTrue(
    got.length === wanted.length &&
      got.every((channel, i) => Math.abs(channel - wanted[i]!) <= drift),
    `${inHex(expected)} within ${drift}, got ${inHex(actual)}`,
  );
}

/** Makes each named call, and reports all that do not reject with one of `codes`. */
export async function expectRejections(
  codes: readonly ErrorCode[],
  calls: Record<string, () => Promise<unknown>>,
): Promise<void> {
  const surprises = [];
  for (const [name, call] of Object.entries(calls)) {
    const outcome = await call().then(
      () => 'success',
      (error: { code?: string }) => error.code ?? 'an error with no code',
    );
    if (!codes.some(code => code === outcome)) {
      surprises.push(`${outcome} from ${name}`);
    }
  }
  expectTrue(
    surprises.length === 0,
    `${codes.join(' or ')}, got ${surprises.join(', ')}`,
  );
}

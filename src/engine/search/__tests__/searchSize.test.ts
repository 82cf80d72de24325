import fc from 'fast-check';
import { literalSearch } from '../../../../test/support/literalSearch';
import { area, longEdge, shortEdge } from '../../geometry';
import { sizeLadder } from '../ladder';
import { sampleLayout } from '../sample';
import { searchSize } from '../searchSize';

const PHOTO = { width: 4032, height: 3024 };

const photoCurve = (detail: number) => (size, quality) =>
  Math.round(
    700 +
      detail *
        area(size) ** 0.9 *
        (0.03 + 0.004 * quality + 4 / (105 - quality)),
  );

/** Multiplies a curve by up to `spread` either way, differently at every point. */
const noisy = (curve, spread: number, salt: number) => (size, quality) =>
  Math.ceil(
    curve(size, quality) *
      spread ** Math.sin(size.width * 12.9898 + quality * 78.233 + salt),
  );

async function search({
  source = PHOTO,
  maxBytes,
  real,
  guess = real,
  prefer = 'pixels',
}: any) {
  const encodes = [];
  const result = await searchSize(sizeLadder(source, prefer), maxBytes, {
    doubt: { atNextQuality: 0.002, elsewhere: 0.04 },
    estimatorFor: size =>
      sampleLayout(source, size) && (async quality => guess(size, quality)),
    async encode(size, quality) {
      encodes.push({ size, quality, bytes: real(size, quality) });
      return encodes.at(-1);
    },
  });
  return { result, encodes };
}

const number = (min: number, max: number) =>
  fc.integer({ min: min * 100, max: max * 100 }).map(n => n / 100);
const side = fc.integer({ min: 1, max: 12_000 });
const cases = {
  source: fc.record({ width: side, height: side }),
  maxBytes: number(3, 6.8).map(power => Math.round(10 ** power)),
  detail: number(0.2, 4),
};

test('finds what the literal search finds, however biased the sample', () =>
  fc.assert(
    fc.asyncProperty(
      fc.record({ ...cases, bias: number(0.3, 3) }),
      async ({ source, maxBytes, detail, bias }) => {
        const real = photoCurve(detail);
        const { result } = await search({
          source,
          maxBytes,
          real,
          guess: (size, quality) => bias * real(size, quality),
        });
        const literal = await literalSearch(
          source,
          maxBytes,
          async (size, quality) => real(size, quality),
        );
        expect(result).toMatchObject(
          literal.bytes <= maxBytes ? literal : { bytes: literal.bytes },
        );
      },
    ),
  ));

test('on noisy curves with misleading samples: never over a reachable target, in 7 encodes a size', () =>
  fc.assert(
    fc.asyncProperty(
      fc.record({ ...cases, noise: number(1, 2), deceit: number(1, 20) }),
      async ({ source, maxBytes, detail, noise, deceit }) => {
        const real = noisy(photoCurve(detail), noise, 1);
        const { result, encodes } = await search({
          source,
          maxBytes,
          real,
          guess: noisy(real, deceit, 2),
        });
        const sizes = sizeLadder(source, 'pixels').map(rung => rung.size);
        const isReachable = sizes.some(size => real(size, 10) <= maxBytes);
        const smallest = Math.min(
          ...encodes.map(({ bytes }) => bytes),
          ...sizes.map(size => real(size, 10)),
        );
        expect(result.bytes).toBeLessThanOrEqual(
          isReachable ? maxBytes : Math.max(maxBytes, smallest),
        );
        for (const size of sizes) {
          expect(
            encodes.filter(encode => longEdge(encode.size) === longEdge(size))
              .length,
          ).toBeLessThanOrEqual(7);
        }
      },
    ),
  ));

test('a true sample leaves one full-size encode', async () => {
  const { result, encodes } = await search({
    maxBytes: 204_800,
    real: photoCurve(1.5),
  });
  expect(result.size.width).toBeLessThan(PHOTO.width);
  expect(encodes).toEqual([result]);
});

test('a target out of reach gives 320 px at quality 10', async () => {
  const { result } = await search({ maxBytes: 1024, real: photoCurve(1) });
  expect(result).toMatchObject({
    size: { width: 320, height: 240 },
    quality: 10,
  });
});

describe('Best look', () => {
  test('takes the largest size at which quality 50 fits', async () => {
    const real = photoCurve(1);
    const { result } = await search({
      maxBytes: 204_800,
      real,
      prefer: 'look',
    });
    expect(result.quality).toBeGreaterThanOrEqual(50);
    expect(result.size).toEqual(
      sizeLadder(PHOTO, 'pixels').find(({ size }) => real(size, 50) <= 204_800)
        .size,
    );
  });

  test('lowers the quality of a long screenshot rather than go under 720 px', async () => {
    const { result } = await search({
      source: { width: 1170, height: 12_000 },
      maxBytes: 204_800,
      real: photoCurve(1),
      prefer: 'look',
    });
    expect(shortEdge(result.size)).toBe(845);
    expect(result.quality).toBeLessThan(50);
  });
});

describe('the sample', () => {
  test('is about 0.4 MP from every part of the picture, on the block grid', () => {
    const { size, placements } = sampleLayout(PHOTO, PHOTO);
    const cells = placements.map(
      ({ from }) =>
        `${Math.floor((6 * from.x) / PHOTO.width)} ${Math.floor((6 * from.y) / PHOTO.height)}`,
    );
    expect(area(size) / 1e6).toBeCloseTo(0.4, 1);
    expect(new Set(cells).size).toBe(36);
    expect(placements.filter(({ from }) => from.x % 16 || from.y % 16)).toEqual(
      [],
    );
  });

  test.each([
    { width: 800, height: 600 },
    { width: 60_000, height: 40 },
  ])('is not taken of %j', size => {
    expect(sampleLayout(size, size)).toBeNull();
  });
});

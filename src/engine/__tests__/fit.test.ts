import fc from 'fast-check';
import { FIT_MODES, fitPlacement } from '../fit';
import { whole } from '../geometry';

const side = fc.oneof(
  fc.integer({ min: 1, max: 8192 }),
  fc.constantFrom(1, 2, 8191, 8192),
);
const size = fc.record({ width: side, height: side });
const forAllSizes = check => fc.assert(fc.property(size, size, check));

test.each(FIT_MODES)(
  '%s stays inside both pictures, on whole pixels, with no empty side',
  fit => {
    forAllSizes((source, target) => {
      const { from, to } = fitPlacement(source, target, fit);
      expect(Object.values(to).every(Number.isInteger)).toBe(true);
      for (const [rect, bounds] of [
        [from, source],
        [to, target],
      ]) {
        expect(Math.min(rect.width, rect.height)).toBeGreaterThan(0);
        expect(Math.min(rect.x, rect.y)).toBeGreaterThanOrEqual(0);
        expect(rect.x + rect.width).toBeLessThanOrEqual(bounds.width);
        expect(rect.y + rect.height).toBeLessThanOrEqual(bounds.height);
      }
    });
  },
);

test('Cover fills the target with the centre, at the larger scale', () => {
  forAllSizes((source, target) => {
    const { from, to } = fitPlacement(source, target, 'cover');
    const scale = Math.max(
      target.width / source.width,
      target.height / source.height,
    );
    expect(to).toEqual(whole(target));
    expect(from.width * scale).toBeCloseTo(target.width, 6);
    expect(from.height * scale).toBeCloseTo(target.height, 6);
    expect(2 * from.x + from.width).toBeCloseTo(source.width, 6);
    expect(2 * from.y + from.height).toBeCloseTo(source.height, 6);
  });
});

test('Contain centres the whole source within a pixel, at the smaller scale', () => {
  forAllSizes((source, target) => {
    const { from, to } = fitPlacement(source, target, 'contain');
    const scale = Math.min(
      target.width / source.width,
      target.height / source.height,
    );
    expect(from).toEqual(whole(source));
    expect(Math.abs(to.width - source.width * scale)).toBeLessThan(1);
    expect(Math.abs(to.height - source.height * scale)).toBeLessThan(1);
    expect([0, 1]).toContain(target.width - to.width - 2 * to.x);
    expect([0, 1]).toContain(target.height - to.height - 2 * to.y);
  });
});

test('a 3000x2000 photo as a story', () => {
  const place = fit =>
    fitPlacement(
      { width: 3000, height: 2000 },
      { width: 1080, height: 1920 },
      fit,
    );
  expect(place('cover').from).toEqual({
    x: 937.5,
    y: 0,
    width: 1125,
    height: 2000,
  });
  expect(place('contain').to).toEqual({
    x: 0,
    y: 600,
    width: 1080,
    height: 720,
  });
  expect(place('stretch')).toEqual({
    from: { x: 0, y: 0, width: 3000, height: 2000 },
    to: { x: 0, y: 0, width: 1080, height: 1920 },
  });
});

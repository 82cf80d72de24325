import type { Rect, Size } from './geometry';

/** EXIF's numbering of how stored pixels must be turned to stand upright. */
export const ORIENTATIONS = [1, 2, 3, 4, 5, 6, 7, 8] as const;
export type Orientation = (typeof ORIENTATIONS)[number];

export const UPRIGHT = 1;

/** [a, b, c, d] takes a stored (x, y) to (ax + cy, bx + dy). */
const TURNS: Record<Orientation, [number, number, number, number]> = {
  1: [1, 0, 0, 1],
  2: [-1, 0, 0, 1],
  3: [-1, 0, 0, -1],
  4: [1, 0, 0, -1],
  5: [0, 1, 1, 0],
  6: [0, 1, -1, 0],
  7: [0, -1, -1, 0],
  8: [0, -1, 1, 0],
};

const isSideways = (orientation: Orientation) => orientation >= 5;

export const asOrientation = (value: number): Orientation =>
  ORIENTATIONS.find(orientation => orientation === value) ?? UPRIGHT;

export function followedBy(
  first: Orientation,
  second: Orientation,
): Orientation {
  const [a, b, c, d] = TURNS[first];
  const [p, q, r, s] = TURNS[second];
  const both = [p * a + r * b, q * a + s * b, p * c + r * d, q * c + s * d];
  return (
    ORIENTATIONS.find(one => TURNS[one].every((n, i) => n === both[i])) ??
    UPRIGHT
  );
}

export const uprightSize = (
  { width, height }: Size,
  orientation: Orientation,
): Size =>
  isSideways(orientation)
    ? { width: height, height: width }
    : { width, height };

/** The `draw` transform that stands stored pixels up in a bitmap of this size. */
export function uprightTransform(
  upright: Size,
  orientation: Orientation,
): number[] {
  const [a, b, c, d] = TURNS[orientation];
  return [
    a,
    b,
    c,
    d,
    a + c < 0 ? upright.width : 0,
    b + d < 0 ? upright.height : 0,
  ];
}

/** Where a rectangle of the upright picture lies among the stored pixels. */
export function storedRect(
  rect: Rect,
  upright: Size,
  orientation: Orientation,
): Rect {
  const [a, b, c, d] = TURNS[orientation];
  const { width, height } = rect;
  const x = a + c < 0 ? upright.width - rect.x - width : rect.x;
  const y = b + d < 0 ? upright.height - rect.y - height : rect.y;
  return isSideways(orientation)
    ? { x: y, y: x, width: height, height: width }
    : { x, y, width, height };
}

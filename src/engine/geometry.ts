export interface Size {
  width: number;
  height: number;
}

export interface Rect extends Size {
  x: number;
  y: number;
}

/** A part of one picture, and where it lands in another. */
export interface Placement {
  from: Rect;
  to: Rect;
}

export const area = ({ width, height }: Size) => width * height;
export const longEdge = ({ width, height }: Size) => Math.max(width, height);
export const shortEdge = ({ width, height }: Size) => Math.min(width, height);

export const whole = ({ width, height }: Size): Rect => ({
  x: 0,
  y: 0,
  width,
  height,
});

/** Rounds to whole pixels, never to none. */
export const scaled = ({ width, height }: Size, scale: number): Size => ({
  width: Math.max(1, Math.round(width * scale)),
  height: Math.max(1, Math.round(height * scale)),
});

export const shrunkTo = (size: Size, maxEdge: number): Size =>
  scaled(size, Math.min(1, maxEdge / longEdge(size)));

export const stretched = (
  rect: Rect,
  scaleX: number,
  scaleY: number,
): Rect => ({
  x: rect.x * scaleX,
  y: rect.y * scaleY,
  width: rect.width * scaleX,
  height: rect.height * scaleY,
});

export const sameSize = (a: Size, b: Size) =>
  a.width === b.width && a.height === b.height;

export const clamp = (value: number, low: number, high: number) =>
  Math.min(Math.max(value, low), high);

/** Where a placement would put any other rectangle of the same picture. */
export function projected(rect: Rect, { from, to }: Placement): Rect {
  const { x, y, width, height } = stretched(
    { ...rect, x: rect.x - from.x, y: rect.y - from.y },
    to.width / from.width,
    to.height / from.height,
  );
  return { x: x + to.x, y: y + to.y, width, height };
}

export function overlap(a: Rect, b: Rect): Rect | null {
  const x = Math.max(a.x, b.x);
  const y = Math.max(a.y, b.y);
  const width = Math.min(a.x + a.width, b.x + b.width) - x;
  const height = Math.min(a.y + a.height, b.y + b.height) - y;
  return width > 0 && height > 0 ? { x, y, width, height } : null;
}

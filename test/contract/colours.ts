/** Rows of 0xRRGGBBAA, with straight alpha. */
export type Pixels = number[][];

// Inside sRGB by a margin, so that a missed conversion cannot hide in clipping.
export const RED = 0xe02828ff;
export const GREEN = 0x28c83cff;
export const BLUE = 0x283cdcff;
export const YELLOW = 0xe6d228ff;
export const PURPLE = 0x9628b4ff;
export const GREY = 0x808080ff;

export const BLACK = 0x000000ff;
export const WHITE = 0xffffffff;
export const CLEAR = 0;

/** No turn or mirror image of it looks like another. */
export const GRID: Pixels = [
  [RED, GREEN, BLUE],
  [YELLOW, PURPLE, GREY],
];

export const withAlpha = (colour: number, alpha: number) =>
  colour - (colour & 0xff) + alpha;

export const filled = (width: number, height: number, colour: number): Pixels =>
  Array.from({ length: height }, () => Array<number>(width).fill(colour));

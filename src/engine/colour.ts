import type { PictureFormat } from './formats';

export const WHITE = '#ffffff';
export const TRANSPARENT = '#00000000';

/** `#rrggbb` or `#rrggbbaa` as 0xRRGGBBAA. */
export const packColour = (hex: string): number =>
  parseInt(hex.slice(1).padEnd(8, 'f'), 16);

/** JPEG has no alpha, so there a transparent background becomes white. */
export const backgroundFor = (
  format: PictureFormat,
  bgColor = TRANSPARENT,
): string => (format === 'jpg' && bgColor === TRANSPARENT ? WHITE : bgColor);

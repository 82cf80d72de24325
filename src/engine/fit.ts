import type { Placement, Size } from './geometry';
import { scaled, whole } from './geometry';

export const FIT_MODES = ['cover', 'contain', 'stretch'] as const;
export type FitMode = (typeof FIT_MODES)[number];

/**
 * Which part of the upright source is shown, and where in the target. The crop
 * stays fractional, so Cover never distorts; the landing place is whole pixels,
 * so Contain's edges are sharp.
 */
export function fitPlacement(
  source: Size,
  target: Size,
  fit: FitMode,
): Placement {
  const scaleX = target.width / source.width;
  const scaleY = target.height / source.height;
  switch (fit) {
    case 'cover': {
      const width = source.width * Math.min(1, scaleX / scaleY);
      const height = source.height * Math.min(1, scaleY / scaleX);
      const x = (source.width - width) / 2;
      const y = (source.height - height) / 2;
      return { from: { x, y, width, height }, to: whole(target) };
    }
    case 'contain': {
      const size = scaled(source, Math.min(scaleX, scaleY));
      const x = Math.floor((target.width - size.width) / 2);
      const y = Math.floor((target.height - size.height) / 2);
      return { from: whole(source), to: { x, y, ...size } };
    }
    case 'stretch':
      return { from: whole(source), to: whole(target) };
  }
}

import { backgroundFor } from '../colour';
import type { LossyFormat } from '../formats';
import type { Size } from '../geometry';
import { area } from '../geometry';
import type { Task } from '../output';
import { encodeOutput } from '../output';
import type { Picture } from '../Picture';
import type { ImageOutput } from '../types';
import type { Bitmap } from '../Workspace';
import { sampleLayout } from './sample';
import type { Encoder } from './types';

/** `seams` is what the edges between a sample's patches add to its bytes, on camera photos. */
const CODECS = {
  jpg: {
    headerBytes: 700,
    seams: 1.02,
    doubt: { atNextQuality: 0.002, elsewhere: 0.03 },
  },
  webp: {
    headerBytes: 500,
    seams: 1.13,
    doubt: { atNextQuality: 0.01, elsewhere: 0.08 },
  },
};

/** Holds the drawing of one size at a time. */
function latestDrawing(picture: Picture) {
  let held: { size: Size; bitmap: Bitmap } | undefined;
  return async (size: Size, draw: () => Promise<Bitmap>): Promise<Bitmap> => {
    if (held?.size !== size) {
      await (held && picture.discard(held.bitmap));
      held = { size, bitmap: await draw() };
    }
    return held.bitmap;
  };
}

/** Gives the size search real encodes of a picture, and estimates from a sample of it. */
export function pictureEncoder(
  task: Task,
  picture: Picture,
  format: LossyFormat,
): Encoder<ImageOutput> {
  const { headerBytes, seams, doubt } = CODECS[format];
  const background = backgroundFor(format);
  const samplePath = task.workspace.newPath(format);
  const fullDrawing = latestDrawing(picture);
  const sampleDrawing = latestDrawing(picture);

  return {
    doubt,

    async encode(size, quality) {
      const drawing = await fullDrawing(size, () =>
        picture.fitted(size, 'stretch', background),
      );
      return encodeOutput(task, drawing, format, quality);
    },

    estimatorFor(size) {
      const layout = sampleLayout(picture.size, size);
      if (!layout) {
        return null;
      }
      return async quality => {
        const sample = await sampleDrawing(size, () =>
          picture.draw({ ...layout, background }),
        );
        const bytes = await task.workspace.native.encode(
          sample.handle,
          format,
          quality,
          samplePath,
        );
        return (
          headerBytes +
          (Math.max(0, bytes - headerBytes) * area(size)) / area(sample) / seams
        );
      };
    },
  };
}

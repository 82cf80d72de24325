import type { Rect } from '../geometry';
import { shrunkTo, whole } from '../geometry';
import type { Task } from '../output';
import { encodeOutput } from '../output';
import { Picture } from '../Picture';
import type { Preview } from '../types';

/** High enough that a preview adds no artefacts of its own to a comparison. */
const PREVIEW_QUALITY = 92;

export async function preview(
  task: Task,
  maxEdge: number,
  region?: Rect,
): Promise<Preview> {
  const picture = await Picture.decode(
    task.workspace,
    task.source,
    region ? 0 : maxEdge,
  );
  const size = shrunkTo(region ?? task.source.info, maxEdge);
  const drawing = await picture.draw({
    size,
    placements: [{ from: region ?? whole(picture.size), to: whole(size) }],
  });
  const opaque = await picture.isOpaque();
  const { path } = await encodeOutput(
    task,
    drawing,
    opaque && !region ? 'jpg' : 'png',
    PREVIEW_QUALITY,
  );
  return { path, ...size, opaque };
}

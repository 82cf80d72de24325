import { backgroundFor } from '../colour';
import type { Task } from '../output';
import { assertFitsFormat, encodeOutput } from '../output';
import { Picture } from '../Picture';
import type { ImageOutput, ResizeOptions } from '../types';

export async function resize(
  task: Task,
  { width, height, fit, format, quality, bgColor }: ResizeOptions,
): Promise<ImageOutput> {
  const size = { width, height };
  assertFitsFormat(size, format);
  const picture = await Picture.decode(task.workspace, task.source);
  const resized = await picture.fitted(
    size,
    fit,
    backgroundFor(format, bgColor),
  );
  return encodeOutput(task, resized, format, quality);
}

import { backgroundFor, TRANSPARENT, WHITE } from '../colour';
import type { IcoEntry } from '../containers/ico';
import { icoParts } from '../containers/ico';
import { fitPlacement } from '../fit';
import { DEFAULT_ICO_SIZES } from '../formats';
import { whole } from '../geometry';
import type { Task } from '../output';
import { assertFitsFormat, encodeOutput } from '../output';
import { Picture } from '../Picture';
import type { ConvertOptions, ImageOutput } from '../types';

async function convertToIco(
  { workspace, source }: Task,
  { icoSizes = DEFAULT_ICO_SIZES, bgColor = WHITE }: ConvertOptions,
): Promise<ImageOutput> {
  const picture = await Picture.decode(workspace, source);
  const entries: IcoEntry[] = [];
  for (const side of [...new Set(icoSizes)].sort((a, b) => a - b)) {
    const size = { width: side, height: side };
    // The background goes behind the picture only; the padding stays clear.
    const { to } = fitPlacement(picture.size, size, 'contain');
    const flattened = await picture.fitted(to, 'stretch', bgColor);
    const padded = await workspace.draw(flattened, {
      size,
      placements: [{ from: whole(to), to }],
    });
    const { path, bytes } = await encodeOutput(
      { workspace, source },
      padded,
      'png',
    );
    entries.push({
      ...size,
      bitsPerPixel: 32,
      data: { path, offset: 0, length: bytes },
    });
  }
  const largest = Math.max(...icoSizes);
  return {
    ...(await workspace.assemble('ico', icoParts(entries))),
    format: 'ico',
    width: largest,
    height: largest,
  };
}

export async function convert(
  task: Task,
  options: ConvertOptions,
): Promise<ImageOutput> {
  const { format, quality, bgColor } = options;
  if (format === 'ico') {
    return convertToIco(task, options);
  }
  assertFitsFormat(task.source.info, format);
  const picture = await Picture.decode(task.workspace, task.source);
  const background =
    format === 'jpg' ? backgroundFor(format, bgColor) : TRANSPARENT;
  return encodeOutput(
    task,
    await picture.fitted(picture.size, 'stretch', background),
    format,
    quality,
  );
}

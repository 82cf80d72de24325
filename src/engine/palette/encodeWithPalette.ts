import { bigEndian, toBase64 } from '../containers/bytes';
import { indexedPngParts } from '../containers/png';
import type { Task } from '../output';
import { withKeptExif } from '../output';
import type { ImageOutput } from '../types';
import type { Bitmap } from '../Workspace';
import { choosePalette } from './choosePalette';
import { readHistogram } from './histogram';

export async function encodeWithPalette(
  task: Task,
  { handle, width, height }: Bitmap,
): Promise<ImageOutput> {
  const { workspace } = task;
  const palette = await choosePalette(
    await readHistogram(workspace.native, handle),
  );
  palette.sort((a, b) => (a & 0xff) - (b & 0xff) || a - b);
  const bitDepth = [1, 2, 4].find(bits => palette.length <= 2 ** bits) ?? 8;

  const path = workspace.newPath('idat');
  const colours = toBase64(palette.flatMap(colour => bigEndian(colour, 4)));
  const length = await workspace.native.encodeIndexed(
    handle,
    colours,
    bitDepth,
    path,
  );
  const parts = indexedPngParts({ width, height }, palette, bitDepth, {
    path,
    offset: 0,
    length,
  });
  return withKeptExif(task, {
    ...(await workspace.assemble('png', parts)),
    format: 'png',
    width,
    height,
  });
}

import { carriedExif, orientationOnly } from './containers/exif';
import { RangeReader } from './containers/RangeReader';
import { readContainer } from './containers/readContainer';
import { CodedError } from './errors';
import type { PictureFormat } from './formats';
import { DEFAULT_QUALITY, FORMATS, isLossy, isPictureFormat } from './formats';
import type { Size } from './geometry';
import { longEdge } from './geometry';
import { UPRIGHT, uprightSize } from './orientation';
import type { Source } from './source';
import type { ImageOutput } from './types';
import type { Bitmap, Workspace } from './Workspace';

/** One engine call on one source. */
export interface Task {
  workspace: Workspace;
  source: Source;
  keepExif?: boolean;
}

export const fitsFormat = (size: Size, format: PictureFormat) =>
  longEdge(size) <= FORMATS[format].maxSide;

export function assertFitsFormat(size: Size, format: PictureFormat): void {
  if (!fitsFormat(size, format)) {
    throw new CodedError(
      'TOO_LARGE_FOR_FORMAT',
      `A side of ${format} is at most ${FORMATS[format].maxSide} px, and ${longEdge(size)} came`,
    );
  }
}

export async function encodeOutput(
  task: Task,
  { handle, width, height }: Bitmap,
  format: PictureFormat,
  quality = DEFAULT_QUALITY,
): Promise<ImageOutput> {
  const path = task.workspace.newPath(format);
  const bytes = await task.workspace.native.encode(
    handle,
    format,
    quality,
    path,
  );
  return withKeptExif(task, {
    path,
    format,
    width,
    height,
    bytes,
    ...(isLossy(format) && { quality }),
  });
}

/** Encoders write nothing of the source's metadata, so stripping needs no step. */
export async function withKeptExif(
  { workspace, source, keepExif }: Task,
  output: ImageOutput,
): Promise<ImageOutput> {
  const exif =
    keepExif &&
    source.exif &&
    (await carriedExif(source.file, source.exif, {
      ...output,
      orientation: UPRIGHT,
      isSrgb: true,
    }));
  if (!exif) {
    return output;
  }
  const encoded = await readContainer(
    new RangeReader(workspace.native, output.path, output.bytes),
  );
  const parts = await encoded.rewrite?.(exif);
  return {
    ...output,
    ...(parts && (await workspace.assemble(output.format, parts))),
  };
}

/** The source's own compressed pixels, in a file that is safe to hand on. */
export async function cleanCopy({
  workspace,
  source,
  keepExif,
}: Task): Promise<ImageOutput | null> {
  const { file, exif, orientation, info } = source;
  const { format, width, height } = info;
  if (!source.rewrite || !isPictureFormat(format)) {
    return null;
  }
  const storedSize = uprightSize(info, orientation);
  const parts = await source.rewrite(
    keepExif && exif
      ? await carriedExif(file, exif, { ...storedSize, orientation })
      : orientationOnly(orientation),
  );
  return {
    ...(await workspace.assemble(format, parts)),
    format,
    width,
    height,
  };
}

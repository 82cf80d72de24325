import { backgroundFor } from '../colour';
import type { LossyFormat, PictureFormat } from '../formats';
import { isPictureFormat } from '../formats';
import type { Size } from '../geometry';
import { longEdge, shrunkTo } from '../geometry';
import type { Task } from '../output';
import {
  assertFitsFormat,
  cleanCopy,
  encodeOutput,
  fitsFormat,
} from '../output';
import { encodeWithPalette } from '../palette/encodeWithPalette';
import { Picture } from '../Picture';
import { sizeLadder } from '../search/ladder';
import { pictureEncoder } from '../search/pictureEncoder';
import { searchSize } from '../search/searchSize';
import type {
  CompressOptions,
  ImageInfo,
  ImageOutput,
  Outcome,
} from '../types';

const QUALITY_WITHOUT_TARGET = 80;

const keepsFormat = ({ keepFormat, format }: CompressOptions) =>
  keepFormat ?? !format;

/** Such a source is only cleaned, never decoded. */
export function isWithinTarget(
  info: ImageInfo,
  options: CompressOptions,
): boolean {
  return (
    keepsFormat(options) &&
    isPictureFormat(info.format) &&
    info.bytes <= (options.maxBytes ?? 0) &&
    longEdge(info) <= (options.maxLongEdge ?? Infinity)
  );
}

async function chooseFormat(
  info: ImageInfo,
  picture: Picture,
  options: CompressOptions,
): Promise<PictureFormat> {
  const wanted = keepsFormat(options) ? info.format : options.format;
  if (wanted && isPictureFormat(wanted)) {
    return wanted;
  }
  return (await picture.isOpaque()) ? 'jpg' : 'webp';
}

async function encodeLossy(
  task: Task,
  picture: Picture,
  size: Size,
  format: LossyFormat,
  { maxBytes, prefer = 'pixels' }: CompressOptions,
): Promise<ImageOutput> {
  if (!maxBytes) {
    assertFitsFormat(size, format);
    const drawing = await picture.fitted(
      size,
      'stretch',
      backgroundFor(format),
    );
    return encodeOutput(task, drawing, format, QUALITY_WITHOUT_TARGET);
  }
  // A source that cannot be handed on must be beaten, or there is nothing to send.
  const { info } = task.source;
  const target = isPictureFormat(info.format)
    ? maxBytes
    : Math.min(maxBytes, info.bytes);
  const ladder = sizeLadder(size, prefer).filter(rung =>
    fitsFormat(rung.size, format),
  );
  return searchSize(ladder, target, pictureEncoder(task, picture, format));
}

export async function compress(
  task: Task,
  options: CompressOptions,
): Promise<Outcome> {
  const { info } = task.source;
  const skip = async (): Promise<Outcome> => ({
    ...((await cleanCopy(task)) ?? { path: null }),
    skipped: true,
  });
  if (isWithinTarget(info, options)) {
    return skip();
  }

  const picture = await Picture.decode(task.workspace, task.source);
  const size = shrunkTo(picture.size, options.maxLongEdge ?? Infinity);
  const format = await chooseFormat(info, picture, options);
  const encoded =
    format === 'png'
      ? await encodeWithPalette(task, await picture.fitted(size, 'stretch'))
      : await encodeLossy(task, picture, size, format, options);

  const outcome = encoded.bytes > info.bytes ? await skip() : encoded;
  const { bytes } = outcome.path === null ? info : outcome;
  if (bytes <= (options.maxBytes ?? Infinity)) {
    return outcome;
  }
  return {
    ...outcome,
    warning: format === 'png' ? 'TRY_WEBP' : 'TARGET_MISSED',
  };
}

import { assertCachePath } from './cachePath';
import { damaged, RangeReader } from './containers/RangeReader';
import { readContainer } from './containers/readContainer';
import type { Container } from './containers/types';
import { CodedError } from './errors';
import { area } from './geometry';
import type { Orientation } from './orientation';
import { UPRIGHT, uprightSize } from './orientation';
import type { Primitives } from './primitives';
import type { ImageInfo } from './types';

export interface Source extends Pick<
  Container,
  'exif' | 'chosenPicture' | 'rewrite'
> {
  file: RangeReader;
  info: ImageInfo;
  orientation: Orientation;
}

/** A bitmap cannot pass 2 GiB, however much memory is free. */
const MAX_PIXELS = 2 ** 29;

export async function openSource(
  native: Primitives,
  path: string,
): Promise<Source> {
  assertCachePath(path);
  const file = new RangeReader(native, path, await native.fileSize(path));
  const {
    format,
    storedSize,
    orientation = UPRIGHT,
    animated = false,
    ...parts
  } = await readContainer(file);
  const header = storedSize
    ? { ...storedSize, oriented: false }
    : await native.inspect(path);
  const size = uprightSize(header, header.oriented ? UPRIGHT : orientation);

  const claim = `The header claims ${size.width}x${size.height} pixels`;
  if (!(area(size) > 0)) {
    throw damaged(claim);
  }
  if (area(size) > MAX_PIXELS) {
    throw new CodedError('OUT_OF_MEMORY', claim);
  }
  return {
    ...parts,
    file,
    orientation,
    info: { ...size, format, bytes: file.size, animated },
  };
}

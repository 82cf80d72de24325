import { readOrientation } from './exif';
import { readGif } from './gif';
import { readHeif } from './heif';
import { ICO_SIGNATURE, readIco } from './ico';
import { readJpeg } from './jpeg';
import { PNG_SIGNATURE, readPng } from './png';
import type { RangeReader } from './RangeReader';
import { damaged } from './RangeReader';
import type { Container } from './types';
import { readWebp } from './webp';

/** Some writers count padding at a BMP's end that they then leave out. */
const BMP_SLACK = 16;

/** Tells the format from the bytes, and refuses a file that is cut off. */
export async function readContainer(file: RangeReader): Promise<Container> {
  if (file.size === 0) {
    throw damaged('An empty file');
  }
  const head = await file.text(0, 48);
  if (head.startsWith('\xff\xd8\xff')) {
    return readJpeg(file);
  }
  if (head.startsWith(PNG_SIGNATURE)) {
    return readPng(file);
  }
  if (head.startsWith('RIFF') && head.startsWith('WEBP', 8)) {
    return readWebp(file);
  }
  if (head.startsWith('ftyp', 4) && /mif1|hei[cxms]|avif/.test(head)) {
    const container = await readHeif(
      file,
      /avi[fs]/.test(head) ? 'other' : 'heic',
    );
    return { ...container, animated: head.includes('msf1') };
  }
  if (head.startsWith(ICO_SIGNATURE)) {
    return readIco(file);
  }
  if (/^GIF8[79]a/.test(head)) {
    return readGif(file);
  }
  if (head.startsWith('BM') && head.startsWith('\0\0\0', 15)) {
    file.expectUpTo((await file.view(2, 4)).getUint32(0, true) - BMP_SLACK);
  }
  // TIFF and camera raw files are laid out as EXIF is.
  return {
    format: 'other',
    orientation: await readOrientation(file, { start: 0, end: file.size }),
  };
}

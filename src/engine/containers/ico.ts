import { area } from '../geometry';
import type { FilePart } from '../primitives';
import { ascii, literal, littleEndian } from './bytes';
import { PNG_SIGNATURE } from './png';
import type { RangeReader } from './RangeReader';
import { damaged } from './RangeReader';
import type { Container } from './types';

export interface IcoEntry {
  width: number;
  height: number;
  bitsPerPixel: number;
  data: Required<Omit<FilePart, 'base64'>>;
}

export const ICO_SIGNATURE = '\0\0\x01\0';

const HEADER_BYTES = 6;
const ROW_BYTES = 16;
const MAX_ENTRIES = 256;

export function icoParts(entries: IcoEntry[]): FilePart[] {
  let offset = HEADER_BYTES + entries.length * ROW_BYTES;
  const rows = entries.map(({ width, height, bitsPerPixel, data }) => {
    const planes = 1;
    const row = [
      // A side of 256 is written as 0.
      [width & 0xff, height & 0xff, 0, 0],
      littleEndian(planes, 2),
      littleEndian(bitsPerPixel, 2),
      littleEndian(data.length, 4),
      littleEndian(offset, 4),
    ];
    offset += data.length;
    return row.flat();
  });
  return [
    literal(ascii(ICO_SIGNATURE), littleEndian(entries.length, 2), ...rows),
    ...entries.map(({ data }) => data),
  ];
}

/** Reads the entry's own header, since the directory's sizes and depths are often wrong. */
async function readEntry(file: RangeReader, offset: number, length: number) {
  file.expectUpTo(offset + length);
  const data = { path: file.path, offset, length };
  const head = await file.view(offset, 24);
  if ((await file.text(offset, 8)) === PNG_SIGNATURE) {
    return {
      isPng: true,
      width: head.getUint32(16),
      height: head.getUint32(20),
      bitsPerPixel: 32,
      data,
    };
  }
  return {
    isPng: false,
    width: head.getUint32(4, true),
    // The transparency mask's rows are counted too.
    height: Math.abs(head.getInt32(8, true)) >>> 1,
    bitsPerPixel: head.getUint16(14, true),
    data,
  };
}

export async function readIco(file: RangeReader): Promise<Container> {
  const count = Math.min(
    (await file.view(4, 2)).getUint16(0, true),
    MAX_ENTRIES,
  );
  const rows = await file.view(HEADER_BYTES, count * ROW_BYTES);
  const entries = [];
  for (let row = 0; row < rows.byteLength; row += ROW_BYTES) {
    entries.push(
      await readEntry(
        file,
        rows.getUint32(row + 12, true),
        rows.getUint32(row + 8, true),
      ),
    );
  }
  const [best] = entries.sort(
    (a, b) => area(b) - area(a) || b.bitsPerPixel - a.bitsPerPixel,
  );
  if (!best) {
    throw damaged('An ICO without entries');
  }
  return {
    format: 'ico',
    storedSize: { width: best.width, height: best.height },
    chosenPicture: best.isPng ? [best.data] : icoParts([best]),
  };
}

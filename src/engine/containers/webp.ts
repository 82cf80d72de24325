import type { Size } from '../geometry';
import type { Bytes } from './bytes';
import { ascii, fourLettersAt, literal, littleEndian } from './bytes';
import { readOrientation } from './exif';
import type { Range, RangeReader } from './RangeReader';
import { damaged } from './RangeReader';
import type { Container } from './types';

interface Chunk extends Range {
  type: string;
}

const FLAG = { animation: 0x02, exif: 0x08, alpha: 0x10, profile: 0x20 };
const KEPT = ['ICCP', 'ALPH', 'VP8 ', 'VP8L', 'ANIM', 'ANMF'];
const KEPT_FLAGS = FLAG.animation | FLAG.alpha | FLAG.profile;
const FILE_HEADER = 12;
const CHUNK_HEADER = 8;
const MAX_CHUNKS = 20_000;

const padding = (length: number): Bytes => (length % 2 ? [0] : []);

const writeChunk = (type: string, data: Bytes): Bytes =>
  [
    ascii(type),
    littleEndian(data.length, 4),
    data,
    padding(data.length),
  ].flat();

/** Ranges leave out the padding, which some writers omit from the last chunk. */
async function readChunks(file: RangeReader): Promise<Chunk[]> {
  const fileEnd = CHUNK_HEADER + (await file.view(4, 4)).getUint32(0, true);
  const chunks: Chunk[] = [];
  for (let start = FILE_HEADER; start + CHUNK_HEADER <= fileEnd;) {
    if (chunks.length === MAX_CHUNKS) {
      throw damaged('A WebP without an end');
    }
    const head = await file.view(start, CHUNK_HEADER);
    const end = start + CHUNK_HEADER + head.getUint32(4, true);
    file.expectUpTo(end);
    chunks.push({ type: fourLettersAt(head, 0), start, end });
    start = end + (end % 2);
  }
  return chunks;
}

async function readHeader(
  file: RangeReader,
  first?: Chunk,
): Promise<Size & { flags: number }> {
  const data = (length: number) =>
    file.view(FILE_HEADER + CHUNK_HEADER, length);
  switch (first?.type) {
    case 'VP8X': {
      const header = await data(10);
      const sideEndingAt = (end: number) =>
        (header.getUint32(end - 4, true) >>> 8) + 1;
      return {
        width: sideEndingAt(7),
        height: sideEndingAt(10),
        flags: header.getUint8(0),
      };
    }
    case 'VP8L': {
      const bits = (await data(5)).getUint32(1, true);
      return {
        width: (bits & 0x3fff) + 1,
        height: ((bits >>> 14) & 0x3fff) + 1,
        flags: (bits >>> 28) & 1 ? FLAG.alpha : 0,
      };
    }
    case 'VP8 ': {
      const header = await data(10);
      const sideAt = (offset: number) =>
        header.getUint16(offset, true) & 0x3fff;
      return { width: sideAt(6), height: sideAt(8), flags: 0 };
    }
    default:
      throw damaged('A WebP without a header');
  }
}

export async function readWebp(file: RangeReader): Promise<Container> {
  const chunks = await readChunks(file);
  const { width, height, flags } = await readHeader(file, chunks[0]);
  const exifChunk = chunks.find(({ type }) => type === 'EXIF');
  const exif = exifChunk && {
    start: exifChunk.start + CHUNK_HEADER,
    end: exifChunk.end,
  };

  return {
    format: 'webp',
    storedSize: { width, height },
    orientation: await readOrientation(file, exif),
    animated: chunks.filter(({ type }) => type === 'ANMF').length > 1,
    exif,
    async rewrite(newExif) {
      const kept = chunks.filter(({ type }) => KEPT.includes(type));
      const trailer = newExif ? writeChunk('EXIF', newExif) : [];
      const header =
        newExif || kept.length > 1
          ? writeChunk('VP8X', [
              ...littleEndian(
                (flags & KEPT_FLAGS) | (newExif ? FLAG.exif : 0),
                4,
              ),
              ...littleEndian(width - 1, 3),
              ...littleEndian(height - 1, 3),
            ])
          : [];
      const keptBytes = kept.reduce(
        (sum, { start, end }) => sum + end - start + (end % 2),
        0,
      );
      const length = 'WEBP'.length + header.length + keptBytes + trailer.length;
      return [
        literal(ascii('RIFF'), littleEndian(length, 4), ascii('WEBP'), header),
        ...kept.flatMap(chunk => [
          file.part(chunk),
          literal(padding(chunk.end)),
        ]),
        literal(trailer),
      ];
    },
  };
}

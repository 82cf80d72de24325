import { buf as crc32 } from 'crc-32';
import type { Size } from '../geometry';
import type { FilePart } from '../primitives';
import type { Bytes } from './bytes';
import { ascii, bigEndian, fourLettersAt, literal } from './bytes';
import { readOrientation } from './exif';
import type { Range, RangeReader } from './RangeReader';
import { damaged } from './RangeReader';
import type { Container } from './types';

interface Chunk extends Range {
  type: string;
}

export const PNG_SIGNATURE = '\x89PNG\r\n\x1a\n';

const CHUNK_OVERHEAD = 12;
const MAX_CHUNKS = 20_000;
const INDEXED_COLOUR = 3;

const KEPT = [
  ...['IHDR', 'PLTE', 'tRNS', 'IDAT', 'IEND'],
  ...['iCCP', 'sRGB', 'gAMA', 'cHRM', 'cICP', 'sBIT'],
  ...['acTL', 'fcTL', 'fdAT'],
];

function writeChunk(type: string, data: Bytes): Bytes {
  const body = [...ascii(type), ...data];
  return [...bigEndian(data.length, 4), ...body, ...bigEndian(crc32(body), 4)];
}

/** Encoders cut pixels into thousands of equal chunks; bisection skips them. */
async function countEqualChunks(
  file: RangeReader,
  start: number,
  stride: number,
): Promise<number> {
  const head = await file.text(start, 8);
  let known = 1;
  let possible = Math.floor((file.size - start) / stride);
  // The second chunk goes first: where sizes vary, it settles the matter.
  for (
    let count = 2;
    known < possible;
    count = Math.ceil((known + possible) / 2)
  ) {
    if ((await file.text(start + (count - 1) * stride, 8)) === head) {
      known = count;
    } else {
      possible = count - 1;
    }
  }
  return known;
}

async function readChunks(file: RangeReader): Promise<Chunk[]> {
  const chunks: Chunk[] = [];
  for (let start = PNG_SIGNATURE.length; chunks.length < MAX_CHUNKS;) {
    const head = await file.view(start, CHUNK_OVERHEAD);
    const type = fourLettersAt(head, 4);
    const stride = head.getUint32(0) + CHUNK_OVERHEAD;
    const count =
      type === 'IDAT' ? await countEqualChunks(file, start, stride) : 1;
    const end = start + stride * count;
    chunks.push({ type, start, end });
    if (type === 'IEND') {
      return chunks;
    }
    start = end;
  }
  throw damaged('A PNG without an end');
}

export async function readPng(file: RangeReader): Promise<Container> {
  const chunks = await readChunks(file);
  const find = (wanted: string) => chunks.find(({ type }) => type === wanted);
  const headerChunk = find('IHDR');
  if (!headerChunk || !find('IDAT')) {
    throw damaged('A PNG without a header or pixels');
  }
  const header = await file.view(headerChunk.start + 8, 8);
  const exifChunk = find('eXIf');
  const exif = exifChunk && {
    start: exifChunk.start + 8,
    end: exifChunk.end - 4,
  };

  return {
    format: 'png',
    storedSize: { width: header.getUint32(0), height: header.getUint32(4) },
    orientation: await readOrientation(file, exif),
    animated: chunks.some(({ type }) => type === 'fdAT'),
    exif,
    async rewrite(newExif) {
      const parts = chunks
        .filter(({ type }) => KEPT.includes(type))
        .map(chunk => file.part(chunk));
      if (newExif) {
        parts.splice(1, 0, literal(writeChunk('eXIf', newExif)));
      }
      return [literal(ascii(PNG_SIGNATURE)), ...parts];
    },
  };
}

/** `palette` holds 0xRRGGBBAA colours, the translucent ones first. */
export function indexedPngParts(
  size: Size,
  palette: number[],
  bitDepth: number,
  pixelChunks: FilePart,
): FilePart[] {
  const header = [
    ...bigEndian(size.width, 4),
    ...bigEndian(size.height, 4),
    bitDepth,
    INDEXED_COLOUR,
    0,
    0,
    0,
  ];
  const colours = palette.flatMap(colour => bigEndian(colour >>> 8, 3));
  const alphas = palette
    .map(colour => colour & 0xff)
    .filter(alpha => alpha < 0xff);
  return [
    literal(
      ascii(PNG_SIGNATURE),
      writeChunk('IHDR', header),
      writeChunk('PLTE', colours),
      alphas.length > 0 ? writeChunk('tRNS', alphas) : [],
    ),
    pixelChunks,
    literal(writeChunk('IEND', [])),
  ];
}

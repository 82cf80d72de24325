import { ascii, bigEndian, literal } from './bytes';
import { readOrientation } from './exif';
import type { Range, RangeReader } from './RangeReader';
import { damaged } from './RangeReader';
import type { Container } from './types';

interface Segment extends Range {
  marker: number;
  /** How its data begins, which tells application segments apart. */
  label: string;
}

const START_OF_IMAGE = 0xd8;
const END_OF_IMAGE = 0xd9;
const START_OF_SCAN = 0xda;
const APP0 = 0xe0;
const APP1 = 0xe1;
const APP2 = 0xe2;
const APP14 = 0xee;
const COMMENT = 0xfe;
const METADATA_MARKERS = [
  ...Array.from({ length: 16 }, (_, n) => APP0 + n),
  COMMENT,
];
const COMMON_FRAMES = [0xc0, 0xc1, 0xc2];
/** Lossless and arithmetic coding, which few decoders read. */
const RARE_FRAMES = [0xc3, 0xc9, 0xca, 0xcb];
const JFIF_WITHOUT_THUMBNAIL = 18;
const MAX_SEGMENTS = 4096;

const isKept = ({ marker, label, start, end }: Segment) =>
  !METADATA_MARKERS.includes(marker) ||
  (marker === APP0 &&
    label.startsWith('JFIF') &&
    end - start === JFIF_WITHOUT_THUMBNAIL) ||
  (marker === APP2 && label.startsWith('ICC_PROFILE')) ||
  // Says whether the channels are RGB, CMYK or YCCK.
  (marker === APP14 && label.startsWith('Adobe'));

/** The segments up to and including the first scan's header. */
async function readSegments(
  file: RangeReader,
): Promise<{ segments: Segment[]; scanStart: number }> {
  const segments: Segment[] = [];
  for (let start = 2, step = 0; step < MAX_SEGMENTS; step++) {
    const head = await file.view(start, 4);
    const marker = head.getUint8(1);
    if (head.getUint8(0) !== 0xff || marker < 0xc0 || marker === 0xff) {
      // Decoders pass over stray bytes between segments.
      start = (await file.find([0xff], start + 1)) ?? file.size;
      continue;
    }
    const end = start + 2 + head.getUint16(2);
    segments.push({
      marker,
      start,
      end,
      label: await file.text(start + 4, 12),
    });
    if (marker === START_OF_SCAN) {
      return { segments, scanStart: end };
    }
    start = end;
  }
  throw damaged('A JPEG without a scan');
}

async function findEnd(file: RangeReader, start: number): Promise<number> {
  const marker = await file.find([0xff, END_OF_IMAGE], start);
  if (marker === null) {
    throw damaged('A JPEG cut off before its end marker');
  }
  return marker + 2;
}

/**
 * The first picture's scans, less any metadata between them. Compressed data
 * never holds a marker, so a search finds only real ones.
 */
async function readScans(
  file: RangeReader,
  scanStart: number,
): Promise<Range[]> {
  const scans: Range[] = [];
  for (let start = scanStart; scans.length < MAX_SEGMENTS;) {
    const end = await findEnd(file, start);
    const found = await Promise.all(
      METADATA_MARKERS.map(marker => file.find([0xff, marker], start)),
    );
    const metadata = Math.min(end, ...found.map(offset => offset ?? end));
    scans.push({ start, end: metadata });
    if (metadata === end) {
      return scans;
    }
    start = metadata + 2 + (await file.view(metadata + 2, 2)).getUint16(0);
  }
  throw damaged('A JPEG with more metadata than scans');
}

export async function readJpeg(file: RangeReader): Promise<Container> {
  const { segments, scanStart } = await readSegments(file);
  const frame = segments.find(({ marker }) =>
    [...COMMON_FRAMES, ...RARE_FRAMES].includes(marker),
  );
  if (!frame) {
    throw damaged('A JPEG without a frame header');
  }
  const header = await file.view(frame.start, 9);
  // Most files end with their picture, and need no search.
  if (
    (await file.view(file.size - 2, 2)).getUint16(0) !==
    0xff00 + END_OF_IMAGE
  ) {
    await findEnd(file, scanStart);
  }
  const app1 = segments.find(
    ({ marker, label }) => marker === APP1 && label.startsWith('Exif'),
  );
  const exif = app1 && { start: app1.start + 4, end: app1.end };

  return {
    format: COMMON_FRAMES.includes(frame.marker) ? 'jpg' : 'other',
    storedSize: { width: header.getUint16(7), height: header.getUint16(5) },
    orientation: await readOrientation(file, exif),
    exif,
    async rewrite(newExif) {
      const kept = segments.filter(isKept);
      const parts = [...kept, ...(await readScans(file, scanStart))].map(
        range => file.part(range),
      );
      if (newExif) {
        const data = [...ascii('Exif\0\0'), ...newExif];
        // JFIF must come first.
        const place = kept[0]?.marker === APP0 ? 1 : 0;
        parts.splice(
          place,
          0,
          literal([0xff, APP1], bigEndian(data.length + 2, 2), data),
        );
      }
      return [literal([0xff, START_OF_IMAGE]), ...parts];
    },
  };
}

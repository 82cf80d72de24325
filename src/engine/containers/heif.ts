import type { Size } from '../geometry';
import type { Orientation } from '../orientation';
import { followedBy, UPRIGHT } from '../orientation';
import type { Box } from './BoxCursor';
import { BoxCursor } from './BoxCursor';
import type { Range, RangeReader } from './RangeReader';
import { damaged } from './RangeReader';
import type { Container } from './types';

/** By anticlockwise quarter turns. */
const ROTATIONS: Orientation[] = [1, 8, 3, 6];
const TOP_TO_BOTTOM = 4;
const LEFT_TO_RIGHT = 2;

function bodyOf(boxes: Box[], wanted: string): BoxCursor {
  const box = boxes.find(({ type }) => type === wanted);
  if (!box) {
    throw damaged(`A HEIF without its ${wanted} box`);
  }
  return box.body;
}

/** Null for the compact layout, which has none. */
async function findMeta(file: RangeReader): Promise<Range | null> {
  for (let start = 0, boxes = 0; boxes < 64; boxes++) {
    const head = new BoxCursor(await file.view(start, 16));
    const shortLength = head.integer(4);
    const type = head.fourLetters();
    const length = shortLength === 1 ? head.integer(8) : shortLength;
    const end = length === 0 ? file.size : start + length;
    if (type === 'mini') {
      return null;
    }
    if (type === 'meta') {
      return { start: start + head.offset, end };
    }
    start = end;
  }
  throw damaged('A HEIF without its meta box');
}

function propertiesOf(item: number, itemProperties: BoxCursor): Box[] {
  const boxes = itemProperties.children();
  const all = bodyOf(boxes, 'ipco').children();
  const links = bodyOf(boxes, 'ipma');
  const { version, flags } = links.versionAndFlags();
  for (let left = links.integer(4); left > 0; left--) {
    const id = links.integer(version < 1 ? 2 : 4);
    // The top bit only says whether the property is essential.
    const places = Array.from({ length: links.integer(1) }, () =>
      flags & 1 ? links.integer(2) & 0x7fff : links.integer(1) & 0x7f,
    );
    if (id === item) {
      return [...new Set(places)].flatMap(place => all[place - 1] ?? []);
    }
  }
  return [];
}

/** HEIF orients by these properties alone. EXIF repeats them, and must not count twice. */
function readShape(properties: Box[]): {
  storedSize?: Size;
  orientation: Orientation;
} {
  let storedSize: Size | undefined;
  let orientation: Orientation = UPRIGHT;
  for (const { type, body } of properties) {
    if (type === 'ispe') {
      body.versionAndFlags();
      storedSize ??= { width: body.integer(4), height: body.integer(4) };
    } else if (type === 'clap') {
      const fraction = () => Math.round(body.integer(4) / body.integer(4));
      storedSize = { width: fraction(), height: fraction() };
    } else if (type === 'irot') {
      orientation = followedBy(
        orientation,
        ROTATIONS[body.integer(1) & 3] ?? UPRIGHT,
      );
    } else if (type === 'imir') {
      orientation = followedBy(
        orientation,
        body.integer(1) & 1 ? LEFT_TO_RIGHT : TOP_TO_BOTTOM,
      );
    }
  }
  return { storedSize, orientation };
}

function findExifItem(itemInfo: BoxCursor): number | undefined {
  itemInfo.skip(itemInfo.versionAndFlags().version === 0 ? 2 : 4);
  for (const { body } of itemInfo.children()) {
    const id = body.integer(body.versionAndFlags().version < 3 ? 2 : 4);
    body.skip(2);
    if (body.fourLetters() === 'Exif') {
      return id;
    }
  }
  return undefined;
}

/** `inlineStart` is where the items kept inside the meta box begin. */
function readExtents(
  locations: BoxCursor,
  inlineStart: number,
): (Range & { item: number })[] {
  const { version } = locations.versionAndFlags();
  const widths = locations.integer(2);
  const field = (nibble: number) =>
    locations.integer((widths >> (12 - 4 * nibble)) & 0xf);
  const [OFFSET, LENGTH, BASE, INDEX] = [0, 1, 2, 3];
  const idBytes = version < 2 ? 2 : 4;

  const extents = [];
  for (let items = locations.integer(idBytes); items > 0; items--) {
    const item = locations.integer(idBytes);
    const isInline = version > 0 && (locations.integer(2) & 0xf) === 1;
    locations.skip(2);
    const base = field(BASE) + (isInline ? inlineStart : 0);
    for (let left = locations.integer(2); left > 0; left--) {
      if (version > 0) {
        field(INDEX);
      }
      const start = base + field(OFFSET);
      const length = field(LENGTH);
      extents.push({ item, start, end: start + length });
      // No length means "all the rest", so no extent can follow.
      if (length === 0) {
        break;
      }
    }
  }
  return extents;
}

async function exifIn(
  file: RangeReader,
  { start, end }: Range,
): Promise<Range> {
  const headerOffset = (await file.view(start, 4)).getUint32(0);
  return { start: Math.min(start + 4 + headerOffset, end), end };
}

/** Reads HEIC, and AVIF, which shares its container. */
export async function readHeif(
  file: RangeReader,
  format: 'heic' | 'other',
): Promise<Container> {
  const range = await findMeta(file);
  if (!range) {
    return { format };
  }
  const { start, end } = range;
  const meta = new BoxCursor(await file.view(start, end - start));
  meta.versionAndFlags();
  const boxes = meta.children();

  const inline = boxes.find(({ type }) => type === 'idat');
  const extents = readExtents(
    bodyOf(boxes, 'iloc'),
    start + (inline?.body.offset ?? 0),
  );
  extents.forEach(extent => file.expectUpTo(extent.end));

  const primary = bodyOf(boxes, 'pitm');
  const primaryItem = primary.integer(
    primary.versionAndFlags().version === 0 ? 2 : 4,
  );
  const exifItem = findExifItem(bodyOf(boxes, 'iinf'));
  const exifExtent = extents.find(({ item }) => item === exifItem);
  return {
    format,
    ...readShape(propertiesOf(primaryItem, bodyOf(boxes, 'iprp'))),
    exif: exifExtent && (await exifIn(file, exifExtent)),
  };
}

import type { Size } from '../geometry';
import type { Orientation } from '../orientation';
import { asOrientation, UPRIGHT } from '../orientation';
import type { Bytes } from './bytes';
import type { Range, RangeReader } from './RangeReader';
import type { Directory } from './tiff';
import { TiffReader, writeTiff } from './tiff';

const TAG = {
  orientation: 0x0112,
  photoDirectory: 0x8769,
  gpsDirectory: 0x8825,
  pixelWidth: 0xa002,
  pixelHeight: 0xa003,
};

const COLOUR_SPACE = { tag: 0xa001, srgb: 1 };

const UNTRUE_OF_OUTPUT = {
  imageWidth: 0x0100,
  imageHeight: 0x0101,
  colourProfile: 0x8773,
  colourRules: 0xa005,
};

/** These can lead to a picture that shows what a crop removed. */
const EMBEDDED_PICTURES = {
  strips: 0x0111,
  stripLengths: 0x0117,
  subImages: 0x014a,
  thumbnail: 0x0201,
  thumbnailLength: 0x0202,
  makerNote: 0x927c,
  rawMakerNote: 0xc634,
};

const NOT_EXIF = {
  xmp: 0x02bc,
  iptc: 0x83bb,
  photoshop: 0x8649,
  padding: 0xea1c,
};

const NOT_COPIED = new Set(
  Object.values({
    ...TAG,
    ...UNTRUE_OF_OUTPUT,
    ...EMBEDDED_PICTURES,
    ...NOT_EXIF,
  }),
);

/** Three directories of this size still fit the one segment that JPEG allows. */
const MAX_DIRECTORY_BYTES = 20_000;

export async function readOrientation(
  file: RangeReader,
  exif?: Range,
): Promise<Orientation> {
  const tiff = exif && (await TiffReader.open(file, exif));
  const entries = await tiff?.entries();
  return asOrientation(entries?.get(TAG.orientation)?.number ?? UPRIGHT);
}

/** All the EXIF that a file with untouched pixels needs to be shown upright. */
export const orientationOnly = (orientation: Orientation): Bytes | undefined =>
  orientation === UPRIGHT
    ? undefined
    : writeTiff(new Map([[TAG.orientation, orientation]]), false);

/**
 * The source's EXIF, made true of the output's pixels. It is built anew from
 * the entries that are kept, so nothing lingers in unused bytes, and the
 * thumbnail's directory is never visited.
 */
export async function carriedExif(
  file: RangeReader,
  exif: Range,
  pixels: Size & { orientation: Orientation; isSrgb?: boolean },
): Promise<Bytes | undefined> {
  const tiff = await TiffReader.open(file, exif);
  if (!tiff) {
    return undefined;
  }
  const copy = async (offset?: number): Promise<Directory> => {
    const directory: Directory = new Map();
    let room = MAX_DIRECTORY_BYTES;
    for (const [tag, entry] of await tiff.entries(offset)) {
      if (!NOT_COPIED.has(tag) && entry.storedBytes <= room) {
        room -= entry.storedBytes;
        directory.set(tag, await entry.read());
      }
    }
    return directory;
  };

  const pointers = await tiff.entries();
  const main = await copy();
  const photo = await copy(pointers.get(TAG.photoDirectory)?.number ?? 0);
  const gps = await copy(pointers.get(TAG.gpsDirectory)?.number ?? 0);
  photo.set(TAG.pixelWidth, pixels.width).set(TAG.pixelHeight, pixels.height);
  if (pixels.isSrgb) {
    photo.set(COLOUR_SPACE.tag, COLOUR_SPACE.srgb);
  }
  main.set(TAG.orientation, pixels.orientation).set(TAG.photoDirectory, photo);
  if (gps.size > 0) {
    main.set(TAG.gpsDirectory, gps);
  }
  return writeTiff(main, tiff.isLittleEndian);
}

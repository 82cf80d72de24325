import type { Bytes } from './bytes';
import {
  ascii,
  bigEndian,
  bytesIn,
  fourLettersAt,
  littleEndian,
} from './bytes';
import type { Range, RangeReader } from './RangeReader';

interface Field {
  type: number;
  count: number;
  data: Bytes;
}

interface Entry {
  /** The value, if it is a single integer or an offset. */
  number: number;
  /** What the entry and its data take up in a file. */
  storedBytes: number;
  read(): Promise<Field>;
}

/** By tag: a copied field, an integer, or a directory to point at. */
export type Directory = Map<number, Field | number | Directory>;

const LITTLE_ENDIAN = 'II*\0';
const BIG_ENDIAN = 'MM\0*';
const HEADER_BYTES = 8;
const ENTRY_BYTES = 12;
const INLINE_BYTES = 4;
const MAX_ENTRIES = 512;
const SHORT = 3;
const LONG = 4;
const BYTES_BY_TYPE = [0, 1, 1, 2, 4, 8, 1, 1, 2, 4, 8, 4, 8, 4];

/**
 * Reads the directories that EXIF is stored in. Editors often leave them broken
 * in photos that are otherwise fine, so whatever is out of range is left out.
 */
export class TiffReader {
  private constructor(
    private readonly file: RangeReader,
    private readonly block: Range,
    readonly isLittleEndian: boolean,
    private readonly firstDirectory: number,
  ) {}

  static async open(
    file: RangeReader,
    { start, end }: Range,
  ): Promise<TiffReader | undefined> {
    // JPEG requires this prefix, and some writers put it in PNG and WebP too.
    const at = (await file.text(start, 4)) === 'Exif' ? start + 6 : start;
    if (at + HEADER_BYTES > end) {
      return undefined;
    }
    const header = await file.view(at, HEADER_BYTES);
    const order = fourLettersAt(header, 0);
    const little = order === LITTLE_ENDIAN;
    return little || order === BIG_ENDIAN
      ? new TiffReader(
          file,
          { start: at, end },
          little,
          header.getUint32(4, little),
        )
      : undefined;
  }

  async entries(offset = this.firstDirectory): Promise<Map<number, Entry>> {
    const { file, block, isLittleEndian: little } = this;
    const entries = new Map<number, Entry>();
    const first = block.start + offset + 2;
    if (offset < HEADER_BYTES || first > block.end) {
      return entries;
    }
    const declared = (await file.view(first - 2, 2)).getUint16(0, little);
    const present = Math.floor((block.end - first) / ENTRY_BYTES);
    const table = await file.view(
      first,
      ENTRY_BYTES * Math.min(declared, present, MAX_ENTRIES),
    );

    for (let at = 0; at < table.byteLength; at += ENTRY_BYTES) {
      const type = table.getUint16(at + 2, little);
      const count = table.getUint32(at + 4, little);
      const word = table.getUint32(at + 8, little);
      const length = count * (BYTES_BY_TYPE[type] ?? 0);
      const start = length > INLINE_BYTES ? block.start + word : first + at + 8;
      if (length > 0 && start + length <= block.end) {
        entries.set(table.getUint16(at, little), {
          number: type === SHORT ? table.getUint16(at + 8, little) : word,
          storedBytes: ENTRY_BYTES + length + (length % 2),
          read: async () => ({
            type,
            count,
            data: bytesIn(await file.view(start, length)),
          }),
        });
      }
    }
    return entries;
  }
}

export function writeTiff(root: Directory, isLittleEndian: boolean): Bytes {
  const integer = isLittleEndian ? littleEndian : bigEndian;
  const single = (type: number, value: number): Field => ({
    type,
    count: 1,
    data: integer(value, type === SHORT ? 2 : 4),
  });

  function writeDirectory(directory: Directory, offset: number): Bytes {
    const heapOffset = offset + 2 + directory.size * ENTRY_BYTES + 4;
    let heap: Bytes = [];
    const store = (write: (at: number) => Bytes): number => {
      const at = heapOffset + heap.length;
      const data = write(at);
      heap = heap.concat(data, data.length % 2 ? [0] : []);
      return at;
    };
    const fieldOf = (value: Field | number | Directory): Field => {
      if (value instanceof Map) {
        return single(
          LONG,
          store(at => writeDirectory(value, at)),
        );
      }
      return typeof value === 'number'
        ? single(value > 0xffff ? LONG : SHORT, value)
        : value;
    };

    const table = [...directory]
      .sort(([a], [b]) => a - b)
      .flatMap(([tag, value]) => {
        const { type, count, data } = fieldOf(value);
        const slot =
          data.length > INLINE_BYTES
            ? integer(
                store(() => data),
                4,
              )
            : [...data, 0, 0, 0].slice(0, INLINE_BYTES);
        return [
          integer(tag, 2),
          integer(type, 2),
          integer(count, 4),
          slot,
        ].flat();
      });
    const noNextDirectory = integer(0, 4);
    return [integer(directory.size, 2), table, noNextDirectory, heap].flat();
  }

  return [
    ascii(isLittleEndian ? LITTLE_ENDIAN : BIG_ENDIAN),
    integer(HEADER_BYTES, 4),
    writeDirectory(root, HEADER_BYTES),
  ].flat();
}

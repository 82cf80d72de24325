import type { SourceFormat } from '../formats';
import type { Size } from '../geometry';
import type { Orientation } from '../orientation';
import type { FilePart } from '../primitives';
import type { Bytes } from './bytes';
import type { Range } from './RangeReader';

/** What a file's structure says, without its pixels. */
export interface Container {
  format: SourceFormat;
  /** Before orientation. Absent when only the platform can tell. */
  storedSize?: Size;
  orientation?: Orientation;
  animated?: boolean;
  exif?: Range;
  /** The file to decode instead, when this one holds several pictures. */
  chosenPicture?: FilePart[];
  /** The same compressed pixels and colour profile, with no other metadata than `exif`. */
  rewrite?(exif?: Bytes): Promise<FilePart[]>;
}

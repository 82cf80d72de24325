import type { FitMode } from './fit';
import type {
  LossyFormat,
  OutputFormat,
  PictureFormat,
  SourceFormat,
} from './formats';
import type { Rect, Size } from './geometry';

/** Sizes are upright, as the picture is meant to be seen. */
export interface ImageInfo extends Size {
  format: SourceFormat;
  bytes: number;
  /** Only an animation's first frame is used. */
  animated: boolean;
}

export interface Preview extends Size {
  path: string;
  opaque: boolean;
}

export const WARNING_CODES = ['TARGET_MISSED', 'TRY_WEBP'] as const;
export type WarningCode = (typeof WARNING_CODES)[number];

export interface ImageOutput extends Size {
  path: string;
  format: OutputFormat;
  bytes: number;
  /** Set when the pixels went through a lossy encoder. */
  quality?: number;
  /** The file is over the byte target. */
  warning?: WarningCode;
  /** Already optimised: the file holds the source's own compressed pixels. */
  skipped?: boolean;
}

/** Already optimised, in a container that cannot be cleaned and so is not handed on. */
export interface SkipWithoutFile extends Pick<ImageOutput, 'warning'> {
  path: null;
  skipped: true;
}

export type Outcome = ImageOutput | SkipWithoutFile;

export interface ConvertOptions {
  format: OutputFormat;
  /** 1 to 100, for JPG and WebP. Default 85. */
  quality?: number;
  /** Default 16, 32 and 48. */
  icoSizes?: readonly number[];
  /** Behind transparent pixels, in JPG and ICO only. Default white. */
  bgColor?: string;
  keepExif?: boolean;
}

export interface ResizeOptions extends Size {
  fit: FitMode;
  format: PictureFormat;
  /** 1 to 100, for JPG and WebP. Default 85. */
  quality?: number;
  /** Behind the picture and its padding. Default transparent; white in JPG. */
  bgColor?: string;
  keepExif?: boolean;
}

export const PREFERENCES = ['pixels', 'look'] as const;
export type Preference = (typeof PREFERENCES)[number];

export interface CompressOptions {
  /** Without a target the picture is encoded once, at quality 80. */
  maxBytes?: number | null;
  maxLongEdge?: number | null;
  /** Default true, unless `format` is given. */
  keepFormat?: boolean;
  format?: LossyFormat;
  /** What a tight target should spare. Default pixels. */
  prefer?: Preference;
  keepExif?: boolean;
}

/**
 * Takes and returns paths in the cache. A returned file is temporary, and the
 * caller's to move or remove. Rejections carry an `ErrorCode`. Calls may overlap:
 * each waits until there is memory for it.
 */
export interface ImageEngine {
  probe(path: string): Promise<ImageInfo>;
  /**
   * An upright picture to show, without metadata. With a `region` (in upright
   * pixels) it shows only that part, losslessly, from a full decode.
   */
  previewDecode(path: string, maxEdge: number, region?: Rect): Promise<Preview>;
  convert(path: string, options: ConvertOptions): Promise<ImageOutput>;
  resize(path: string, options: ResizeOptions): Promise<ImageOutput>;
  compress(path: string, options: CompressOptions): Promise<Outcome>;
}

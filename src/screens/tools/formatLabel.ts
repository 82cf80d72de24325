import type { OutputFormat } from '../../engine/formats';
import { FORMATS } from '../../engine/formats';

/** Resize and Compress name the format in full; Convert names the file type. */
export const formatLabel = (format: OutputFormat) =>
  format === 'jpg' ? 'JPEG' : FORMATS[format].label;

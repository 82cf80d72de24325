export const OUTPUT_FORMATS = ['jpg', 'png', 'webp', 'ico'] as const;
export const SOURCE_FORMATS = ['heic', ...OUTPUT_FORMATS, 'other'] as const;

/** Also the file's extension. */
export type OutputFormat = (typeof OUTPUT_FORMATS)[number];
export type SourceFormat = (typeof SOURCE_FORMATS)[number];
export type PictureFormat = Exclude<OutputFormat, 'ico'>;
export type LossyFormat = Exclude<PictureFormat, 'png'>;

interface FormatFacts {
  label: string;
  mimeType: string;
  maxSide: number;
}

export const FORMATS: Record<OutputFormat, FormatFacts> = {
  jpg: { label: 'JPG', mimeType: 'image/jpeg', maxSide: 65_500 },
  png: { label: 'PNG', mimeType: 'image/png', maxSide: 2 ** 31 - 1 },
  webp: { label: 'WebP', mimeType: 'image/webp', maxSide: 16_383 },
  ico: { label: 'ICO', mimeType: 'image/x-icon', maxSide: 256 },
};

export const DEFAULT_QUALITY = 85;
export const ICO_SIZES = [16, 32, 48, 64, 128, 256];
export const DEFAULT_ICO_SIZES = [16, 32, 48];

export const isLossy = (format: SourceFormat): format is LossyFormat =>
  format === 'jpg' || format === 'webp';

export const isPictureFormat = (
  format: SourceFormat,
): format is PictureFormat => isLossy(format) || format === 'png';

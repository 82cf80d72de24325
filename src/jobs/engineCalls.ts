import type { Size } from '../engine/geometry';
import type { CompressOptions, ImageEngine, Outcome } from '../engine/types';
import type {
  CompressSettings,
  JobItem,
  JobRequest,
  ResizeSettings,
} from './model';
import { COMPRESS_PRESETS, RESIZE_PRESETS } from './presets';

export const THUMBNAIL_EDGE = 320;
/** Fills a phone's width at its full density. */
export const PREVIEW_EDGE = 1500;

export const resizeTarget = ({
  presetId,
  customWidth,
  customHeight,
}: ResizeSettings): Size =>
  presetId
    ? RESIZE_PRESETS[presetId]
    : { width: customWidth ?? 1, height: customHeight ?? 1 };

export const compressOptions = (
  settings: CompressSettings,
): CompressOptions => ({
  maxBytes: settings.targetBytes,
  maxLongEdge: COMPRESS_PRESETS[settings.presetId].maxLongEdge,
  keepFormat: !settings.targetFormat,
  format: settings.targetFormat ?? undefined,
  prefer: settings.prefer,
  keepExif: settings.keepExif,
});

export function processItem(
  engine: ImageEngine,
  { tool, settings }: JobRequest,
  item: JobItem,
): Promise<Outcome> {
  const { sourceUri, iconSize, asWebp } = item;
  switch (tool) {
    case 'convert': {
      const { targetFormat: format, ...options } = settings;
      return engine.convert(sourceUri, { format, ...options });
    }
    case 'resize': {
      const {
        targetFormat: format,
        fitMode: fit,
        quality,
        bgColor,
        keepExif,
      } = settings;
      const { width, height } = iconSize
        ? { width: iconSize, height: iconSize }
        : resizeTarget(settings);
      return engine.resize(sourceUri, {
        width,
        height,
        fit,
        format,
        quality,
        bgColor,
        keepExif,
      });
    }
    case 'compress':
      return engine.compress(
        sourceUri,
        compressOptions(
          asWebp ? { ...settings, targetFormat: 'webp' } : settings,
        ),
      );
  }
}

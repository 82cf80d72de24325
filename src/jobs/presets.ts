import type { Size } from '../engine/geometry';
import type { CompressOptions } from '../engine/types';

export const KILOBYTE = 1024;
export const MAX_IMAGES = 50;
export const MAX_CUSTOM_SIDE = 8192;

export const PRESET_GROUPS = ['video', 'social', 'web'] as const;
export type PresetGroup = (typeof PRESET_GROUPS)[number];

export interface ResizePreset extends Size {
  group: PresetGroup;
  isIcon?: boolean;
  /** Square sizes, each of which becomes an item. */
  multiSizes?: number[];
  /** The platform shows transparent pixels as black. */
  opaque?: boolean;
}

/** The keys are stored with jobs, and name the labels in `resize.json`. */
const resizePresets = {
  'video-thumb': { group: 'video', width: 1280, height: 720 },
  'video-thumb-4k': { group: 'video', width: 3840, height: 2160 },
  'video-banner': { group: 'video', width: 2560, height: 1440 },
  'video-short': { group: 'video', width: 1080, height: 1920 },
  'ig-post': { group: 'social', width: 1080, height: 1350 },
  'ig-story': { group: 'social', width: 1080, height: 1920 },
  'ig-square': { group: 'social', width: 1080, height: 1080 },
  tiktok: { group: 'social', width: 1080, height: 1920 },
  'x-post': { group: 'social', width: 1600, height: 900 },
  'x-header': { group: 'social', width: 1500, height: 500 },
  'fb-post': { group: 'social', width: 1200, height: 630 },
  'fb-cover': { group: 'social', width: 851, height: 315 },
  'linkedin-post': { group: 'social', width: 1200, height: 627 },
  'linkedin-banner': { group: 'social', width: 1584, height: 396 },
  pinterest: { group: 'social', width: 1000, height: 1500 },
  'fb-story': { group: 'social', width: 1080, height: 1920 },
  'ig-tall': { group: 'social', width: 1080, height: 1440 },
  'ig-landscape': { group: 'social', width: 1080, height: 566 },
  og: { group: 'web', width: 1200, height: 630 },
  favicon: {
    group: 'web',
    width: 48,
    height: 48,
    isIcon: true,
    multiSizes: [16, 32, 48],
  },
  pwa: {
    group: 'web',
    width: 512,
    height: 512,
    isIcon: true,
    multiSizes: [192, 512],
  },
  'apple-touch': {
    group: 'web',
    width: 180,
    height: 180,
    isIcon: true,
    opaque: true,
  },
} satisfies Record<string, ResizePreset>;

export type ResizePresetId = keyof typeof resizePresets;
export const RESIZE_PRESETS: Record<ResizePresetId, ResizePreset> =
  resizePresets;
export const RESIZE_PRESET_IDS = Object.keys(resizePresets) as ResizePresetId[];

export const COMPRESS_PRESET_IDS = [
  'email',
  'messaging',
  'web',
  'custom',
] as const;
export type CompressPresetId = (typeof COMPRESS_PRESET_IDS)[number];

export const COMPRESS_PRESETS = {
  email: { maxBytes: 500 * KILOBYTE, maxLongEdge: null },
  messaging: { maxBytes: 200 * KILOBYTE, maxLongEdge: null },
  web: { maxBytes: null, maxLongEdge: 2048 },
  custom: { maxBytes: null, maxLongEdge: null },
} satisfies Record<CompressPresetId, CompressOptions>;

import * as v from 'valibot';
import { ERROR_CODES } from '../engine/errors';
import { FIT_MODES } from '../engine/fit';
import { OUTPUT_FORMATS, SOURCE_FORMATS } from '../engine/formats';
import { PREFERENCES, WARNING_CODES } from '../engine/types';
import { COMPRESS_PRESET_IDS, RESIZE_PRESET_IDS } from './presets';

// These schemas are the stored format: a change must keep reading test/fixtures/stored.

export const Quality = v.pipe(
  v.number(),
  v.integer(),
  v.minValue(1),
  v.maxValue(100),
);

const ConvertRequest = v.object({
  tool: v.literal('convert'),
  settings: v.object({
    targetFormat: v.picklist(OUTPUT_FORMATS),
    quality: Quality,
    icoSizes: v.array(v.number()),
    bgColor: v.string(),
    keepExif: v.boolean(),
  }),
});

const ResizeRequest = v.object({
  tool: v.literal('resize'),
  settings: v.object({
    presetId: v.nullable(v.picklist(RESIZE_PRESET_IDS)),
    customWidth: v.nullable(v.number()),
    customHeight: v.nullable(v.number()),
    fitMode: v.picklist(FIT_MODES),
    bgColor: v.string(),
    targetFormat: v.picklist(['jpg', 'png', 'webp']),
    quality: Quality,
    keepExif: v.boolean(),
  }),
});

const CompressRequest = v.object({
  tool: v.literal('compress'),
  settings: v.object({
    presetId: v.picklist(COMPRESS_PRESET_IDS),
    targetBytes: v.nullable(v.number()),
    /** Null keeps the format. */
    targetFormat: v.nullable(v.picklist(['jpg', 'webp'])),
    prefer: v.picklist(PREFERENCES),
    keepExif: v.boolean(),
  }),
});

const jobFields = {
  id: v.string(),
  createdAt: v.pipe(v.string(), v.isoTimestamp()),
  status: v.picklist([
    'pending',
    'running',
    'done',
    'partial',
    'failed',
    'cancelled',
  ]),
  itemIds: v.array(v.string()),
};

export const JobSchema = v.variant('tool', [
  v.object({ ...jobFields, ...ConvertRequest.entries }),
  v.object({ ...jobFields, ...ResizeRequest.entries }),
  v.object({ ...jobFields, ...CompressRequest.entries }),
]);

/** Every `Uri` is a path in the cache, whose own place can change with an update. */
export const JobItemSchema = v.object({
  id: v.string(),
  jobId: v.string(),
  sourceUri: v.string(),
  /** The source's copy has given way to a preview of it. */
  sourceIsPreview: v.boolean(),
  sourceName: v.string(),
  sourceFormat: v.picklist(SOURCE_FORMATS),
  sourceWidth: v.number(),
  sourceHeight: v.number(),
  sourceBytes: v.number(),
  animated: v.boolean(),
  thumbnailUri: v.nullable(v.string()),
  /** This item's size, out of a preset's several. */
  iconSize: v.nullable(v.number()),
  /** The user took the suggestion of WebP for this item. */
  asWebp: v.boolean(),
  status: v.picklist(['queued', 'processing', 'done', 'failed', 'skipped']),
  skipReason: v.nullable(v.picklist(['optimised', 'cancelled'])),
  errorCode: v.nullable(v.picklist(ERROR_CODES)),
  warning: v.nullable(v.picklist(WARNING_CODES)),
  outputUri: v.nullable(v.string()),
  outputFormat: v.nullable(v.picklist(OUTPUT_FORMATS)),
  outputWidth: v.nullable(v.number()),
  outputHeight: v.nullable(v.number()),
  outputBytes: v.nullable(v.number()),
  savedToGallery: v.boolean(),
  /** Saved anywhere, or shared. */
  exported: v.boolean(),
});

export type ResizeSettings = v.InferOutput<typeof ResizeRequest>['settings'];
export type CompressSettings = v.InferOutput<
  typeof CompressRequest
>['settings'];
export type JobRequest = v.InferOutput<
  typeof ConvertRequest | typeof ResizeRequest | typeof CompressRequest
>;
export type Tool = JobRequest['tool'];
export type StoredJob = v.InferOutput<typeof JobSchema>;
export type JobStatus = StoredJob['status'];
export type JobItem = v.InferOutput<typeof JobItemSchema>;

/** In memory a job holds its items; storage keeps the two apart. */
export type Job = JobRequest &
  Pick<StoredJob, 'id' | 'createdAt' | 'status'> & { items: JobItem[] };

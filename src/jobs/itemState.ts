import type { ErrorCode } from '../engine/errors';
import type { ImageInfo, ImageOutput, Outcome } from '../engine/types';
import type { JobItem } from './model';

export const QUEUED = {
  status: 'queued',
  skipReason: null,
  errorCode: null,
  warning: null,
  outputUri: null,
  outputFormat: null,
  outputWidth: null,
  outputHeight: null,
  outputBytes: null,
  savedToGallery: false,
  exported: false,
} satisfies Partial<JobItem>;

export const CANCELLED = {
  status: 'skipped',
  skipReason: 'cancelled',
} satisfies Partial<JobItem>;

export const failedWith = (errorCode: ErrorCode): Partial<JobItem> => ({
  status: 'failed',
  errorCode,
});

export const finishedWith = (outcome: Outcome): Partial<JobItem> => ({
  status: outcome.skipped ? 'skipped' : 'done',
  skipReason: outcome.skipped ? 'optimised' : null,
  warning: outcome.warning ?? null,
  ...(outcome.path !== null && {
    outputUri: outcome.path,
    outputFormat: outcome.format,
    outputWidth: outcome.width,
    outputHeight: outcome.height,
    outputBytes: outcome.bytes,
  }),
});

export const sourceFields = (info: ImageInfo) => ({
  sourceFormat: info.format,
  sourceWidth: info.width,
  sourceHeight: info.height,
  sourceBytes: info.bytes,
  animated: info.animated,
});

export const isUnfinished = ({ status }: JobItem) =>
  status === 'queued' || status === 'processing';

export const hasSucceeded = (item: JobItem) =>
  item.status === 'done' || item.skipReason === 'optimised';

/** These come of the file itself, and would only happen again. */
const FINAL_ERRORS: (ErrorCode | null)[] = [
  'DAMAGED_SOURCE',
  'TOO_LARGE_FOR_FORMAT',
];

export const canRetry = (item: JobItem) =>
  item.status === 'failed'
    ? !FINAL_ERRORS.includes(item.errorCode)
    : item.skipReason === 'cancelled';

export function outputOf(item: JobItem): ImageOutput | null {
  const {
    outputUri: path,
    outputFormat: format,
    outputWidth: width,
    outputHeight: height,
    outputBytes: bytes,
  } = item;
  return path && format && width && height && bytes
    ? { path, format, width, height, bytes }
    : null;
}

import * as v from 'valibot';

export const ERROR_CODES = [
  'UNSUPPORTED_SOURCE',
  'DAMAGED_SOURCE',
  'SOURCE_MISSING',
  'OUT_OF_MEMORY',
  'TOO_LARGE_FOR_FORMAT',
  'STORAGE_FULL',
  'INTERRUPTED',
  'PERMISSION_DENIED',
  'GALLERY_REFUSED',
  'UNEXPECTED',
] as const;

export type ErrorCode = (typeof ERROR_CODES)[number];

/** Shaped like the native module's rejections. The message is for developers. */
export class CodedError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
  ) {
    super(message);
  }
}

const Coded = v.object({ code: v.picklist(ERROR_CODES) });

export function errorCodeOf(error: unknown): ErrorCode {
  return v.is(Coded, error) ? error.code : 'UNEXPECTED';
}

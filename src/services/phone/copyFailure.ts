import { CodedError } from '../../engine/errors';

/** The picker libraries pass on only the system's own words for a failed copy. */
export const copyFailure = (message: string) =>
  new CodedError(
    message.includes('ENOSPC') ? 'STORAGE_FULL' : 'SOURCE_MISSING',
    message,
  );

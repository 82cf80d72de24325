import { CodedError } from './errors';

/** Where the engine writes. Whoever keeps a result moves it out. */
export const TEMPORARY_FOLDER = 'tmp';

/** Refuses addresses, absolute paths and anything that climbs out of the cache. */
export function assertCachePath(path: string): void {
  const strays = path.split('/').some(part => /^\.{0,2}$/.test(part));
  if (strays || /[:\\]/.test(path)) {
    throw new CodedError('SOURCE_MISSING', `Not a path in the cache: ${path}`);
  }
}

export const fileNameOf = (path: string) =>
  path.slice(path.lastIndexOf('/') + 1);

export const extensionOf = (path: string) =>
  path.slice(path.lastIndexOf('.') + 1);

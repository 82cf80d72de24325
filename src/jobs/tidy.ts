import type { FileService } from '../services/types';

/** Removes files that are no longer wanted. One that stays costs only space, until a sweep or Clear all. */
export async function tidy(
  files: FileService,
  ...paths: (string | null | undefined)[]
): Promise<void> {
  await Promise.allSettled(paths.map(path => path && files.remove(path)));
}

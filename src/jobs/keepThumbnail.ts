import { extensionOf } from '../engine/cachePath';
import type { Preview } from '../engine/types';
import type { FileService } from '../services/types';
import { tidy } from './tidy';

/** Moves a thumbnail to `stem` and returns its path, or null: no job fails for want of one. */
export async function keepThumbnail(
  files: FileService,
  preview: Preview | Promise<Preview>,
  stem: string,
): Promise<string | null> {
  let temporary: string | undefined;
  try {
    temporary = (await preview).path;
    const kept = `${stem}.${extensionOf(temporary)}`;
    await files.move(temporary, kept);
    return kept;
  } catch {
    await tidy(files, temporary);
    return null;
  }
}

import type { Services } from '../services/types';
import { PREVIEW_EDGE } from './engineCalls';
import { SOURCES_FOLDER } from './folders';
import { hasSucceeded } from './itemState';
import type { Job } from './model';
import { tidy } from './tidy';

/** The source copies that no retry will need. */
export function spentSources({ items }: Job): string[] {
  const copies = items.filter(item => !item.sourceIsPreview);
  const needed = new Set(
    copies.filter(item => !hasSucceeded(item)).map(item => item.sourceUri),
  );
  return [...new Set(copies.map(item => item.sourceUri))].filter(
    source => !needed.has(source),
  );
}

/** The copies that were still waiting for their previews when the app last closed. */
export async function overdueSources(
  { files }: Services,
  jobs: Job[],
): Promise<string[]> {
  const released = jobs
    .flatMap(job => job.items)
    .filter(item => item.sourceIsPreview);
  const originalBytes = new Map(
    released.map(item => [item.sourceUri, item.sourceBytes]),
  );
  const present = await files.list(SOURCES_FOLDER).catch(() => []);
  return present
    .filter(({ path, bytes }) => originalBytes.get(path) === bytes)
    .map(({ path }) => path);
}

/** Overwrites each copy with a preview that has no metadata, or failing that deletes it. */
export async function replaceWithPreviews(
  { engine, files }: Services,
  sources: string[],
  isWanted: (source: string) => boolean,
): Promise<void> {
  for (const source of sources) {
    let preview: string | undefined;
    try {
      preview = (await engine.previewDecode(source, PREVIEW_EDGE)).path;
      await files.move(preview, source);
    } catch {
      await tidy(files, source, preview);
    }
    // Its job may have been deleted meanwhile.
    if (!isWanted(source)) {
      await tidy(files, source);
    }
  }
}

import { fileNameOf } from '../engine/cachePath';
import type { OutputFormat } from '../engine/formats';
import { isPictureFormat } from '../engine/formats';
import type { Job, JobItem } from './model';

/** Well inside a file system's 255, and small enough for a full History to be stored. */
const MAX_STEM_BYTES = 120;
const EXTENSION = /\.[a-z][a-z0-9]{1,4}$/i;
/** Illegal in a name on some system, invisible, or able to reverse how one reads. */
// eslint-disable-next-line no-control-regex
const UNSAFE = /[/\\:*?"<>|\u0000-\u001f\u007f\u202a-\u202e\u2066-\u2069]/g;

// Hermes has it, but React Native's types leave it out.
declare const TextEncoder: new () => { encode(text: string): Uint8Array };

function shortStem(name: string): string {
  const encoder = new TextEncoder();
  let bytes = 0;
  return Array.from(name.normalize().replace(EXTENSION, ''))
    .filter(
      letter => (bytes += encoder.encode(letter).length) <= MAX_STEM_BYTES,
    )
    .join('');
}

/** The name to store and show: the same, unless it is very long. */
export const shortName = (name: string): string =>
  shortStem(name) + (EXTENSION.exec(name)?.[0] ?? '');

/** A leading dot would hide the file. */
const safeStem = (name: string): string =>
  shortStem(name)
    .replace(UNSAFE, '_')
    .replace(/^[.\s]+/, '')
    .trimEnd() || 'image';

function possibleFormats({ settings }: Job, item: JobItem): OutputFormat[] {
  const format = item.asWebp ? 'webp' : settings.targetFormat;
  if (format) {
    return [format];
  }
  return isPictureFormat(item.sourceFormat)
    ? [item.sourceFormat]
    : ['jpg', 'webp'];
}

/**
 * Names the queued items' outputs, less their extensions. They are chosen before
 * any work, so that they follow the user's order and not who finishes first.
 */
export function nameQueuedItems(job: Job): { item: JobItem; stem: string }[] {
  // Phones and most computers do not tell names apart by case.
  const taken = new Set(
    job.items.map(item => fileNameOf(item.outputUri ?? '').toLowerCase()),
  );
  return job.items
    .filter(item => item.status === 'queued')
    .map(item => {
      const base = `${safeStem(item.sourceName)}-${job.tool}`;
      const namesFor = (stem: string) =>
        possibleFormats(job, item).map(format =>
          `${stem}.${format}`.toLowerCase(),
        );
      let stem = base;
      for (let copy = 2; namesFor(stem).some(name => taken.has(name)); copy++) {
        stem = `${base}-${copy}`;
      }
      namesFor(stem).forEach(name => taken.add(name));
      return { item, stem };
    });
}

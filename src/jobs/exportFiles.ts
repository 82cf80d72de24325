import { fileNameOf } from '../engine/cachePath';
import type { ErrorCode } from '../engine/errors';
import { errorCodeOf } from '../engine/errors';
import type { SaveService } from '../services/types';

export const DESTINATIONS = ['gallery', 'files', 'share'] as const;
export type Destination = (typeof DESTINATIONS)[number];

/** Nothing exported and no error means that the dialog was dismissed. */
export interface ExportReport {
  exported: string[];
  errorCode?: ErrorCode;
}

async function saveToGallery(
  saver: SaveService,
  paths: string[],
): Promise<ExportReport> {
  const report: ExportReport = { exported: [] };
  // One at a time, so that the gallery shows them in order.
  for (const path of paths) {
    try {
      await saver.saveToGallery(path);
      report.exported.push(path);
    } catch (error) {
      report.errorCode = errorCodeOf(error);
      if (report.errorCode === 'PERMISSION_DENIED') {
        break;
      }
    }
  }
  return report;
}

function saveToFiles(saver: SaveService, paths: string[]): Promise<boolean> {
  const [only, second] = paths;
  return only && !second
    ? saver.saveToFiles(only, fileNameOf(only))
    : saver.saveToFolder(paths);
}

export async function exportFiles(
  saver: SaveService,
  destination: Destination,
  paths: string[],
): Promise<ExportReport> {
  if (destination === 'gallery') {
    return saveToGallery(saver, paths);
  }
  try {
    const completed = await (destination === 'files'
      ? saveToFiles(saver, paths)
      : saver.share(paths));
    return { exported: completed ? paths : [] };
  } catch (error) {
    return { exported: [], errorCode: errorCodeOf(error) };
  }
}

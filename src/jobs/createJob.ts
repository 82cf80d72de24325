import type { ImageInfo, Preview } from '../engine/types';
import type { Services } from '../services/types';
import { sourcesFolder } from './folders';
import { QUEUED, sourceFields } from './itemState';
import { keepPreview } from './keepPreview';
import type { Job, JobRequest } from './model';
import { shortName } from './names';
import { RESIZE_PRESETS } from './presets';
import { tidy } from './tidy';

/** A picked copy in the staging folder. It has no `info` if it could not be read. */
export interface StagedImage {
  path: string;
  name: string;
  info?: ImageInfo;
  thumbnail?: Preview;
}

const UNREAD: ImageInfo = {
  format: 'other',
  width: 0,
  height: 0,
  bytes: 0,
  animated: false,
};

/** One entry for each item that an image becomes. */
export function iconSizesOf({ tool, settings }: JobRequest): (number | null)[] {
  return (
    (tool === 'resize' &&
      settings.presetId &&
      RESIZE_PRESETS[settings.presetId].multiSizes) || [null]
  );
}

/** Moves the staged copies into a new job's folder. */
export async function createJob(
  { files, device }: Services,
  request: JobRequest,
  images: StagedImage[],
): Promise<Job> {
  const id = device.randomId();
  const sources = await Promise.all(
    images.map(async ({ path, name, info = UNREAD, thumbnail }, index) => {
      const sourceUri = `${sourcesFolder(id)}/${index}`;
      // A copy that cannot be moved fails its own item later, and no other.
      await files.move(path, sourceUri).catch(() => tidy(files, path));
      const thumbnailUri = thumbnail
        ? await keepPreview(files, thumbnail, `${sourceUri}.thumb`)
        : null;
      return {
        sourceUri,
        thumbnailUri,
        sourceName: shortName(name),
        ...sourceFields(info),
      };
    }),
  );
  const items = sources.flatMap(source =>
    iconSizesOf(request).map(iconSize => ({
      id: device.randomId(),
      jobId: id,
      ...source,
      sourceIsPreview: false,
      iconSize,
      asWebp: false,
      ...QUEUED,
    })),
  );
  return {
    id,
    ...request,
    createdAt: new Date().toISOString(),
    status: 'pending',
    items,
  };
}

import type { ErrorCode } from '../engine/errors';
import { errorCodeOf } from '../engine/errors';
import type { ImageInfo, Preview } from '../engine/types';
import type { Services } from '../services/types';
import { sourcesFolder } from './folders';
import { failedWith, QUEUED, sourceFields } from './itemState';
import { keepThumbnail } from './keepThumbnail';
import type { Job, JobRequest } from './model';
import { shortName } from './names';
import { RESIZE_PRESETS } from './presets';

/** A picked copy in the staging folder. It has no `info` if it could not be read. */
export interface StagedImage {
  path: string;
  name: string;
  info?: ImageInfo;
  thumbnail?: Preview;
  errorCode?: ErrorCode;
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
    images.map(async ({ path, name, info, thumbnail, errorCode }, index) => {
      const sourceUri = `${sourcesFolder(id)}/${index}`;
      const state = await files.move(path, sourceUri).then(
        () => QUEUED,
        // A copy that the picker failed to make is missing for that reason.
        error => ({
          ...QUEUED,
          ...failedWith(errorCode ?? errorCodeOf(error)),
        }),
      );
      const thumbnailUri = thumbnail
        ? await keepThumbnail(files, thumbnail, `${sourceUri}.thumb`)
        : null;
      return {
        sourceUri,
        thumbnailUri,
        sourceName: shortName(name),
        ...sourceFields(info ?? UNREAD),
        ...state,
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

import type { FitMode } from '../../engine/fit';
import { fitPlacement } from '../../engine/fit';
import type { Rect, Size } from '../../engine/geometry';
import { projected, whole } from '../../engine/geometry';
import { outputOf } from '../../jobs/itemState';
import type { Job, JobItem } from '../../jobs/model';

export interface Side extends Size {
  path: string;
  bytes: number;
  /** Where this whole picture lies, in the output's pixels. */
  place: Rect;
  /** The file is a smaller stand-in, with no more detail to give. */
  isPreview: boolean;
}

export interface Comparison {
  before: Side;
  after: Side;
}

export function comparisonOf(job: Job, item: JobItem): Comparison | null {
  const output = outputOf(item);
  if (!output) {
    return null;
  }
  const source = { width: item.sourceWidth, height: item.sourceHeight };
  const ownFit: FitMode = output.format === 'ico' ? 'contain' : 'stretch';
  const placement = fitPlacement(
    source,
    output,
    job.tool === 'resize' ? job.settings.fitMode : ownFit,
  );
  return {
    before: {
      ...source,
      path: item.sourceUri,
      bytes: item.sourceBytes,
      place: projected(whole(source), placement),
      isPreview: item.sourceIsPreview,
    },
    after: { ...output, place: whole(output), isPreview: false },
  };
}

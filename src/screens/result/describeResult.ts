import type { TFunction } from 'i18next';
import { FORMATS } from '../../engine/formats';
import type { Formats } from '../../i18n/formats';
import { dimensions, dotted } from '../../i18n/formats';
import { resizeTarget } from '../../jobs/engineCalls';
import { hasSucceeded } from '../../jobs/itemState';
import { byteTotals } from '../../jobs/jobState';
import type { Job } from '../../jobs/model';

export function headlineOf(job: Job, t: TFunction, formats: Formats): string {
  if (job.status === 'cancelled' || job.status === 'failed') {
    return t(
      job.status === 'failed' ? 'result.headline.failed' : 'common.cancelled',
    );
  }
  const done = job.items.filter(item => item.status === 'done');
  switch (job.tool) {
    case 'convert':
      return t('result.headline.converted', {
        format: FORMATS[job.settings.targetFormat].label,
      });
    case 'resize':
      return done.some(item => item.iconSize)
        ? t('result.headline.icons', { count: done.length })
        : t('result.headline.resized', {
            size: dimensions(resizeTarget(job.settings)),
          });
    case 'compress':
      return done.length > 0
        ? formats.saving(byteTotals(job).saved)
        : t('common.alreadyOptimised');
  }
}

export function summaryOf(job: Job, t: TFunction, formats: Formats): string {
  const total = job.items.length;
  const done = job.items.filter(hasSucceeded).length;
  const count =
    done === total
      ? t('common.images', { count: total })
      : t('common.doneOf', { done, total });
  const { before, after } = byteTotals(job);
  return job.items.some(item => item.status === 'done')
    ? dotted(
        count,
        formats.beforeAndAfter(before, after),
        formats.ratio(before, after),
      )
    : count;
}

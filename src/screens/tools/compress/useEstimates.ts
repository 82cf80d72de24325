import pLimit from 'p-limit';
import { useEffect, useState } from 'react';
import type { ErrorCode } from '../../../engine/errors';
import { errorCodeOf } from '../../../engine/errors';
import type { Outcome, Preference } from '../../../engine/types';
import { useServices } from '../../../hooks/appContext';
import { Estimates } from '../../../jobs/Estimates';
import type { CompressSettings } from '../../../jobs/model';

export type Estimate = Partial<Record<Preference, Outcome>> & {
  errorCode?: ErrorCode;
};

/** Long enough to skip the digits of a number being typed. */
const SETTLE_MS = 400;

/**
 * Really compresses the image both ways. The estimate is empty until there is one
 * for these very settings, which must keep their identity between renders.
 */
export function useEstimates(
  path: string | undefined,
  settings: Omit<CompressSettings, 'prefer'>,
) {
  const services = useServices();
  const [estimates] = useState(() => new Estimates(services));
  // One at a time, so that settings passed over on the way are never measured.
  const [inTurn] = useState(() => pLimit(1));
  const [latest, setLatest] = useState<{
    path: string;
    settings: typeof settings;
    estimate: Estimate;
  }>();

  useEffect(
    () => () => {
      void estimates.clear();
    },
    [estimates],
  );

  useEffect(() => {
    if (!path) {
      return undefined;
    }
    let isCurrent = true;
    const show = (estimate: Estimate) =>
      isCurrent && setLatest({ path, settings, estimate });
    const measure = async () => {
      if (!isCurrent) {
        return;
      }
      const pixels = await estimates.get(path, {
        ...settings,
        prefer: 'pixels',
      });
      show({ pixels });
      if (isCurrent) {
        show({
          pixels,
          look: await estimates.get(path, { ...settings, prefer: 'look' }),
        });
      }
    };
    const timer = setTimeout(
      () =>
        inTurn(measure).catch(error => show({ errorCode: errorCodeOf(error) })),
      settings.presetId === 'custom' ? SETTLE_MS : 0,
    );
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [estimates, inTurn, path, settings]);

  const isFresh =
    latest && latest.path === path && latest.settings === settings;
  return { estimates, estimate: isFresh ? latest.estimate : {} };
}

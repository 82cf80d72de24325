import pLimit from 'p-limit';
import { useEffect, useState } from 'react';
import type { Rect } from '../engine/geometry';
import type { Preview } from '../engine/types';
import { tidy } from '../jobs/tidy';
import { useServices } from './appContext';

/** Requests wait here, so that one that is no longer wanted is never decoded. */
const inTurn = pLimit(2);

/**
 * A picture to show, once it is ready; never that of earlier arguments. Its file
 * lives as long as it is shown. `region` must keep its identity between renders.
 */
export function usePreview(
  path: string | null | undefined,
  maxEdge: number,
  region?: Rect,
): Preview | undefined {
  const { engine, files } = useServices();
  const [ready, setReady] = useState<{
    path: string;
    region?: Rect;
    preview: Preview;
  }>();

  useEffect(() => {
    if (!path) {
      return undefined;
    }
    let isWanted = true;
    const decoding = inTurn(async () => {
      // The placeholder stays where there is no preview; the reason is shown elsewhere.
      const preview = isWanted
        ? await engine.previewDecode(path, maxEdge, region).catch(() => null)
        : null;
      if (preview && isWanted) {
        setReady({ path, region, preview });
      }
      return preview;
    });
    return () => {
      isWanted = false;
      setReady(undefined);
      void decoding.then(preview => tidy(files, preview?.path));
    };
  }, [engine, files, path, maxEdge, region]);

  return ready && ready.path === path && ready.region === region
    ? ready.preview
    : undefined;
}

import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import type { JobItem } from '../jobs/model';
import { useServices } from './appContext';

/** The sizes of the files really in a cache folder, by path. */
export function useCachedFiles(
  folder: string,
): Map<string, number> | undefined {
  const { files } = useServices();
  const [sizes, setSizes] = useState<Map<string, number>>();
  useFocusEffect(
    useCallback(() => {
      files.list(folder).then(
        found =>
          setSizes(
            new Map(found.map(({ path, bytes }) => [path.normalize(), bytes])),
          ),
        () => setSizes(undefined),
      );
    }, [files, folder]),
  );
  return sizes;
}

/** Returns a test for outputs in this folder that the system has purged from the cache. */
export function useIsOutputGone(folder: string) {
  const present = useCachedFiles(folder);
  return useCallback(
    ({ outputUri }: JobItem) =>
      Boolean(present && outputUri && !present.has(outputUri)),
    [present],
  );
}

import { useRef, useState } from 'react';

/** Returns whether work is under way, and a runner that ignores further work until it ends. */
export function useOneAtATime() {
  const [isBusy, setBusy] = useState(false);
  // State would be a render too late for the second of two quick taps.
  const isRunning = useRef(false);

  async function run(work: () => Promise<void>) {
    if (isRunning.current) {
      return;
    }
    isRunning.current = true;
    setBusy(true);
    try {
      await work();
    } finally {
      isRunning.current = false;
      setBusy(false);
    }
  }

  return [isBusy, run] as const;
}

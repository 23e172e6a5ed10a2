import { startTransition, useEffect, useState } from 'react';
import { scheduleBackgroundTask } from '../utils/scheduleBackgroundTask';

const PRELOAD_INTERVAL_MS = 100;

/** Counts from 1 to `itemCount`, one step per interval, each in an interruptible render. */
export const usePreloadedCount = (itemCount) => {
  const [preloadedCount, setPreloadedCount] = useState(1);

  useEffect(() => {
    if (preloadedCount === itemCount) return undefined;
    return scheduleBackgroundTask(
      () => startTransition(() => setPreloadedCount(preloadedCount + 1)),
      PRELOAD_INTERVAL_MS,
    );
  }, [preloadedCount, itemCount]);

  return preloadedCount;
};

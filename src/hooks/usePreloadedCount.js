import { startTransition, useEffect, useState } from 'react';

const PRELOAD_INTERVAL_MS = 400;

/** Counts from 1 to `itemCount`, one step per interval, each in an interruptible render. */
export const usePreloadedCount = (itemCount) => {
  const [preloadedCount, setPreloadedCount] = useState(1);

  useEffect(() => {
    if (preloadedCount === itemCount) return undefined;
    const timeoutId = setTimeout(
      () => startTransition(() => setPreloadedCount(preloadedCount + 1)),
      PRELOAD_INTERVAL_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [preloadedCount, itemCount]);

  return preloadedCount;
};

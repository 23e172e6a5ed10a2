import { startTransition, useEffect, useState } from 'react';

const PRELOAD_INTERVAL_MS = 400;

/**
 * Returns the route keys to mount, given the tab navigator's `state`. A tab mounts when it is first
 * focused, or earlier in an interruptible render, so that a tap on it only has to reveal it.
 */
export const useMountedTabKeys = ({ routes, index: focusedIndex }) => {
  const [visitedIndexes, setVisitedIndexes] = useState([focusedIndex]);
  const [preloadedCount, setPreloadedCount] = useState(1);

  if (!visitedIndexes.includes(focusedIndex)) setVisitedIndexes([...visitedIndexes, focusedIndex]);

  useEffect(() => {
    if (preloadedCount === routes.length) return undefined;
    const timeoutId = setTimeout(
      () => startTransition(() => setPreloadedCount(preloadedCount + 1)),
      PRELOAD_INTERVAL_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [preloadedCount, routes.length]);

  return routes
    .filter((_, index) => index < preloadedCount || visitedIndexes.includes(index))
    .map(({ key }) => key);
};

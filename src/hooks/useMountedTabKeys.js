import { useState } from 'react';
import { usePreloadedCount } from './usePreloadedCount';

/**
 * Returns the route keys to mount, given the tab navigator's `state`. A tab mounts when it is first
 * focused, or earlier in an interruptible render, so that a tap on it only has to reveal it.
 */
export const useMountedTabKeys = ({ routes, index: focusedIndex }) => {
  const [visitedIndexes, setVisitedIndexes] = useState([focusedIndex]);
  const preloadedCount = usePreloadedCount(routes.length);

  const isMounted = (index) => index < preloadedCount || visitedIndexes.includes(index);

  if (!isMounted(focusedIndex)) setVisitedIndexes([...visitedIndexes, focusedIndex]);

  return routes.filter((_, index) => isMounted(index)).map(({ key }) => key);
};

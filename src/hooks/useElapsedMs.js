import { useEffect, useState } from 'react';

/**
 * Returns the time since `startMs`, a `performance.now()` value, truncated to `resolutionMs`. The
 * caller re-renders on each frame in which that value changes.
 */
export const useElapsedMs = (startMs, resolutionMs) => {
  const [elapsedMs, setElapsedMs] = useState(0);

  useEffect(() => {
    let frameId;
    const handleFrame = () => {
      setElapsedMs(Math.floor((performance.now() - startMs) / resolutionMs) * resolutionMs);
      frameId = requestAnimationFrame(handleFrame);
    };
    frameId = requestAnimationFrame(handleFrame);
    return () => cancelAnimationFrame(frameId);
  }, [startMs, resolutionMs]);

  return elapsedMs;
};

import { useEffect, useEffectEvent, useState } from 'react';
import { useReducedMotion } from './useReducedMotion';

const applyEasing = (fraction) => fraction * fraction * (3 - 2 * fraction);

/**
 * Runs the frame loop of `turn`, if there is one, and returns its eased progress, from 0 to 1. With
 * reduced motion the progress is 1 from the start, and only auto play waits for the duration.
 */
export const useTurnProgress = (turn) => {
  const turnId = turn?.id;
  const isMotionReduced = useReducedMotion();
  const [frame, setFrame] = useState(null);

  /** Returns the new elapsed time at speed 1, or null once the turn has ended. */
  const advanceTurn = useEffectEvent((frameTurnId, previousElapsedMs, frameDurationMs) => {
    // A frame can arrive between a commit and the cleanup of the superseded effect.
    if (frameTurnId !== turnId) return null;
    const { durationMs, pauseMs, rate, isPlaying, onFinish } = turn;
    const elapsedMs = previousElapsedMs + frameDurationMs * rate;
    if (elapsedMs >= durationMs + pauseMs || (isMotionReduced && !isPlaying)) {
      onFinish();
      return null;
    }
    if (previousElapsedMs < durationMs) {
      setFrame({ turnId, progress: applyEasing(Math.min(1, elapsedMs / durationMs)) });
    }
    return elapsedMs;
  });

  useEffect(() => {
    if (turnId === undefined) return undefined;
    let elapsedMs = 0;
    let previousTimeMs = null;
    let requestId;
    const handleFrame = (timeMs) => {
      elapsedMs = advanceTurn(turnId, elapsedMs, timeMs - (previousTimeMs ?? timeMs));
      previousTimeMs = timeMs;
      if (elapsedMs !== null) requestId = requestAnimationFrame(handleFrame);
    };
    requestId = requestAnimationFrame(handleFrame);
    return () => {
      cancelAnimationFrame(requestId);
      setFrame(null);
    };
  }, [turnId]);

  if (isMotionReduced) return 1;
  return frame && frame.turnId === turnId ? frame.progress : 0;
};

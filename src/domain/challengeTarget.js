import { isPlausibleSolve } from './plausibleSolve';
import { getEffectiveTimeMs } from './solveTime';

const SECOND_MS = 1000;
const DEFAULT_TARGET_MS = 600 * SECOND_MS;
const SAMPLE_SOLVE_COUNT = 12;
const TARGET_PERCENTAGE = 110;

/**
 * Returns 110% of the median of the newest 12 finished solves, rounded up to a second, or 10
 * minutes when there are none. `solves` are oldest first.
 */
export const computeChallengeTargetMs = (solves) => {
  const timesMs = solves
    .filter(isPlausibleSolve)
    .map(getEffectiveTimeMs)
    .filter(Number.isFinite)
    .slice(-SAMPLE_SOLVE_COUNT)
    .sort((firstMs, secondMs) => firstMs - secondMs);
  if (timesMs.length === 0) return DEFAULT_TARGET_MS;

  const medianMs = timesMs[Math.floor(timesMs.length / 2)];
  return Math.ceil((medianMs * TARGET_PERCENTAGE) / 100 / SECOND_MS) * SECOND_MS;
};

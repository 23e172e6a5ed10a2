import { computeAverage } from './averages';
import { getEffectiveTimeMs } from './solveTime';

const TREND_SOLVE_COUNT = 50;
const AVERAGE_WINDOW_SIZE = 5;
const TARGET_INTERVAL_COUNT = 3;
const TICK_STEPS_MS = [1, 2, 5, 10, 15, 30].map((seconds) => seconds * 1000);
const AXIS_PADDING_MS = 100;
const MINUTE_MS = 60_000;

/**
 * Returns `{ solveNumber, timeMs, averageMs }` for the newest 50 of `recentSolves`, which are the
 * last of a session of `solveCount` solves, oldest first.
 */
export const getTrendPoints = (recentSolves, solveCount) =>
  recentSolves.slice(-TREND_SOLVE_COUNT).map((solve, index, plottedSolves) => {
    const newerSolveCount = plottedSolves.length - 1 - index;
    const solvesSoFar = recentSolves.slice(0, recentSolves.length - newerSolveCount);
    return {
      solveNumber: solveCount - newerSolveCount,
      timeMs: getEffectiveTimeMs(solve),
      averageMs: computeAverage(solvesSoFar, AVERAGE_WINDOW_SIZE),
    };
  });

/** Returns 2 to 5 round, ascending times that enclose every finite value; none if there is none. */
export const getTimeTicksMs = (points) => {
  const valuesMs = points
    .flatMap(({ timeMs, averageMs }) => [timeMs, averageMs])
    .filter(Number.isFinite);
  if (valuesMs.length === 0) return [];

  const minMs = Math.max(0, Math.min(...valuesMs) - AXIS_PADDING_MS);
  const maxMs = Math.max(...valuesMs) + AXIS_PADDING_MS;
  const minStepMs = (maxMs - minMs) / TARGET_INTERVAL_COUNT;
  const stepMs =
    TICK_STEPS_MS.find((tickStepMs) => tickStepMs >= minStepMs) ??
    Math.ceil(minStepMs / MINUTE_MS) * MINUTE_MS;
  const firstStep = Math.floor(minMs / stepMs);
  const intervalCount = Math.ceil(maxMs / stepMs) - firstStep;
  return Array.from({ length: intervalCount + 1 }, (_, index) => (firstStep + index) * stepMs);
};

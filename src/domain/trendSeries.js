import { computeRollingAverages } from './rollingAverages';
import { getEffectiveTimeMs } from './solveTime';

const TREND_SOLVE_COUNT = 50;
const AVERAGE_WINDOW_SIZE = 5;
const TARGET_INTERVAL_COUNT = 3;
const TICK_STEPS_MS = [1, 2, 5, 10, 15, 30].map((seconds) => seconds * 1000);
const AXIS_PADDING_MS = 100;
const MINUTE_MS = 60_000;

/** Returns `{ solveNumber, timeMs, averageMs }` for the newest 50 of `solves` (oldest first). */
export const getTrendPoints = (solves) => {
  // The first plotted Ao5 needs the 4 solves before it.
  const timesMs = solves
    .slice(-(TREND_SOLVE_COUNT + AVERAGE_WINDOW_SIZE - 1))
    .map(getEffectiveTimeMs);
  const firstSolveNumber = solves.length - timesMs.length + 1;

  return computeRollingAverages(timesMs, AVERAGE_WINDOW_SIZE)
    .map((averageMs, index) => ({
      solveNumber: firstSolveNumber + index,
      timeMs: timesMs[index],
      averageMs,
    }))
    .slice(-TREND_SOLVE_COUNT);
};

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

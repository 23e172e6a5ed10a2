// `solves` are oldest first, and `timesMs` are effective times. Results are milliseconds: Infinity
// for a DNF, null when there are too few solves.
import { computeLowestAverage, getTrimCount } from './rollingAverages';
import { getEffectiveTimeMs, roundToCentisecond } from './solveTime';
import { trimExtremes } from './trimExtremes';

const sumValues = (values) => values.reduce((sum, value) => sum + value, 0);

/** Returns the lower of two times; null counts as no time. */
export const getLowerTime = (firstMs, secondMs) =>
  firstMs === null || (secondMs !== null && secondMs < firstMs) ? secondMs : firstMs;

export const computeBestTime = (solves) =>
  solves.map(getEffectiveTimeMs).reduce(getLowerTime, null);

/** Returns the lowest trimmed average of `windowSize` consecutive solves. */
export const computeBestAverage = (solves, windowSize) =>
  computeLowestAverage(solves.map(getEffectiveTimeMs), windowSize);

/** Returns the trimmed average of the newest `windowSize` solves. */
export const computeAverage = (solves, windowSize) =>
  computeBestAverage(solves.slice(-windowSize), windowSize);

/** Returns the untrimmed mean of the times that are not DNF. */
export const computeMean = (timesMs) => {
  const finiteTimesMs = timesMs.filter(Number.isFinite);
  if (finiteTimesMs.length === 0) return null;
  return roundToCentisecond(sumValues(finiteTimesMs) / finiteTimesMs.length);
};

/** Returns the sample standard deviation of the non-DNF times that remain after trimming. */
export const computeStandardDeviation = (timesMs) => {
  const keptTimesMs = trimExtremes(timesMs, getTrimCount(timesMs.length)).filter(Number.isFinite);
  if (keptTimesMs.length < 2) return null;

  const meanMs = sumValues(keptTimesMs) / keptTimesMs.length;
  const squaredErrorSum = keptTimesMs.reduce(
    (sum, timeMs) => sum + (timeMs - meanMs) * (timeMs - meanMs),
    0,
  );
  return roundToCentisecond(Math.sqrt(squaredErrorSum / (keptTimesMs.length - 1)));
};

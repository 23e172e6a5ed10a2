// Every function takes solves oldest first and returns milliseconds: Infinity for a DNF result,
// null when there are too few solves.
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

/** Returns the untrimmed mean of the solves that are not DNF. */
export const computeMean = (solves) => {
  const timesMs = solves.map(getEffectiveTimeMs).filter(Number.isFinite);
  return timesMs.length === 0 ? null : roundToCentisecond(sumValues(timesMs) / timesMs.length);
};

/** Returns the sample standard deviation of the non-DNF solves that remain after trimming. */
export const computeStandardDeviation = (solves) => {
  const trimCount = getTrimCount(solves.length);
  const timesMs = trimExtremes(solves.map(getEffectiveTimeMs), trimCount).filter(Number.isFinite);
  if (timesMs.length < 2) return null;

  const meanMs = sumValues(timesMs) / timesMs.length;
  const squaredErrorSum = timesMs.reduce((sum, timeMs) => sum + (timeMs - meanMs) ** 2, 0);
  return roundToCentisecond(Math.sqrt(squaredErrorSum / (timesMs.length - 1)));
};

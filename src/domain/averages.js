// Every function takes solves oldest first and returns milliseconds: Infinity for a DNF result,
// null when there are too few solves.
import { computeRollingAverages, getTrimCount } from './rollingAverages';
import { getEffectiveTimeMs, roundToCentisecond } from './solveTime';

const sumValues = (values) => values.reduce((sum, value) => sum + value, 0);

/** Returns the lower of two times; null counts as no time. */
export const getLowerTime = (firstMs, secondMs) =>
  firstMs === null || (secondMs !== null && secondMs < firstMs) ? secondMs : firstMs;

export const computeBestTime = (solves) =>
  solves.map(getEffectiveTimeMs).reduce(getLowerTime, null);

/** Returns the lowest trimmed average of `windowSize` consecutive solves. */
export const computeBestAverage = (solves, windowSize) =>
  computeRollingAverages(solves.map(getEffectiveTimeMs), windowSize).reduce(getLowerTime, null);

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
  const timesMs = solves
    .map(getEffectiveTimeMs)
    .filter(Number.isFinite)
    .sort((firstMs, secondMs) => firstMs - secondMs)
    .slice(trimCount, solves.length - trimCount);
  if (timesMs.length < 2) return null;

  const meanMs = sumValues(timesMs) / timesMs.length;
  const squaredErrorSum = sumValues(timesMs.map((timeMs) => (timeMs - meanMs) ** 2));
  return roundToCentisecond(Math.sqrt(squaredErrorSum / (timesMs.length - 1)));
};

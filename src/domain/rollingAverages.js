import { roundToCentisecond } from './solveTime';
import { replaceSortedValue } from './sortedWindow';

// Stands for a DNF inside sums, where Infinity could not be subtracted again. It exceeds the sum of
// any window of real times, and a window of 9,000 DNFs still sums to a safe integer.
const DNF_SENTINEL_MS = 1e12;

/** Returns how many results an average of `solveCount` drops on each side: 5%, rounded up. */
export const getTrimCount = (solveCount) => Math.ceil(solveCount / 20);

/** Sums `timesMs` from `startIndex` to before `endIndex`, without the best and the worst. */
const sumShortWindow = (timesMs, startIndex, endIndex) => {
  let sumMs = 0;
  let bestMs = DNF_SENTINEL_MS;
  let worstMs = 0;
  for (let index = startIndex; index < endIndex; index += 1) {
    const timeMs = timesMs[index] < DNF_SENTINEL_MS ? timesMs[index] : DNF_SENTINEL_MS;
    sumMs += timeMs;
    if (timeMs < bestMs) bestMs = timeMs;
    if (timeMs > worstMs) worstMs = timeMs;
  }
  return sumMs - bestMs - worstMs;
};

/**
 * For a trim count of 1. Sliding the window lowers its trimmed sum by at most `removedMs - addedMs`,
 * so a window is summed only when that bound allows it to be the lowest.
 */
const findLowestShortSum = (timesMs, windowSize) => {
  let lowestSumMs = sumShortWindow(timesMs, 0, windowSize);
  let lowerBoundMs = lowestSumMs;

  for (let index = windowSize; index < timesMs.length; index += 1) {
    const removedMs = timesMs[index - windowSize];
    const addedMs = timesMs[index];
    if (addedMs < removedMs) lowerBoundMs -= removedMs - addedMs;
    if (lowerBoundMs < lowestSumMs) {
      lowerBoundMs = sumShortWindow(timesMs, index + 1 - windowSize, index + 1);
      if (lowerBoundMs < lowestSumMs) lowestSumMs = lowerBoundMs;
    }
  }
  return lowestSumMs;
};

/** For any trim count. The window is kept sorted, so the trimmed times are at its two ends. */
const findLowestLongSum = (timesMs, windowSize) => {
  const trimCount = getTrimCount(windowSize);
  const finiteTimesMs = timesMs.map((timeMs) =>
    timeMs < DNF_SENTINEL_MS ? timeMs : DNF_SENTINEL_MS,
  );
  // The window starts as zeros, which the first `windowSize` times replace.
  const sortedWindow = new Float64Array(windowSize);
  let sumMs = 0;
  let lowestSumMs = Infinity;

  for (let index = 0; index < finiteTimesMs.length; index += 1) {
    const removedMs = index < windowSize ? 0 : finiteTimesMs[index - windowSize];
    const addedMs = finiteTimesMs[index];
    replaceSortedValue(sortedWindow, windowSize, removedMs, addedMs);
    sumMs += addedMs - removedMs;

    const canBeLowest = index === windowSize - 1 || addedMs < removedMs;
    if (canBeLowest) {
      let trimmedSumMs = sumMs;
      for (let offset = 0; offset < trimCount; offset += 1) {
        trimmedSumMs -= sortedWindow[offset] + sortedWindow[windowSize - 1 - offset];
      }
      if (trimmedSumMs < lowestSumMs) lowestSumMs = trimmedSumMs;
    }
  }
  return lowestSumMs;
};

/**
 * Returns the lowest trimmed average of `windowSize` consecutive effective times: Infinity when
 * every such average is DNF, null when `timesMs` has too few.
 */
export const computeLowestAverage = (timesMs, windowSize) => {
  if (!Number.isInteger(windowSize) || windowSize < 3) {
    throw new RangeError(`windowSize must be an integer of at least 3, got ${windowSize}`);
  }
  if (timesMs.length < windowSize) return null;

  const trimCount = getTrimCount(windowSize);
  const findLowestSum = trimCount === 1 ? findLowestShortSum : findLowestLongSum;
  const sumMs = findLowestSum(timesMs, windowSize);
  if (sumMs >= DNF_SENTINEL_MS) return Infinity;
  return roundToCentisecond(sumMs / (windowSize - 2 * trimCount));
};

import { roundToCentisecond } from './solveTime';
import { replaceSortedValue } from './sortedWindow';

// Stands for a DNF inside sums, where Infinity could not be subtracted again. It exceeds the sum of
// any window of real times, and a window of 9,000 DNFs still sums to a safe integer.
const DNF_SENTINEL_MS = 1e12;

/** Returns how many results an average of `solveCount` drops on each side: 5%, rounded up. */
export const getTrimCount = (solveCount) => Math.ceil(solveCount / 20);

/** Drops only the best and the worst time; for so few, a scan is faster than a sorted window. */
const forEachShortWindow = (timesMs, windowSize, onWindow) => {
  for (let lastIndex = windowSize - 1; lastIndex < timesMs.length; lastIndex += 1) {
    let sumMs = 0;
    let bestMs = DNF_SENTINEL_MS;
    let worstMs = 0;
    for (let index = lastIndex - windowSize + 1; index <= lastIndex; index += 1) {
      const timeMs = timesMs[index];
      sumMs += timeMs;
      if (timeMs < bestMs) bestMs = timeMs;
      if (timeMs > worstMs) worstMs = timeMs;
    }
    onWindow(sumMs - bestMs - worstMs, lastIndex);
  }
};

const forEachLongWindow = (timesMs, windowSize, onWindow) => {
  const trimCount = getTrimCount(windowSize);
  // The window starts as zeros, which the first `windowSize` times replace.
  const sortedWindow = new Float64Array(windowSize);
  let sumMs = 0;

  for (let index = 0; index < timesMs.length; index += 1) {
    const removedMs = index < windowSize ? 0 : timesMs[index - windowSize];
    replaceSortedValue(sortedWindow, windowSize, removedMs, timesMs[index]);
    sumMs += timesMs[index] - removedMs;

    if (index >= windowSize - 1) {
      let trimmedSumMs = sumMs;
      for (let offset = 0; offset < trimCount; offset += 1) {
        trimmedSumMs -= sortedWindow[offset] + sortedWindow[windowSize - 1 - offset];
      }
      onWindow(trimmedSumMs, index);
    }
  }
};

/** Calls `onWindow(trimmedSumMs, lastIndex)` for every `windowSize` consecutive `timesMs`. */
const forEachWindow = (timesMs, windowSize, onWindow) => {
  if (!Number.isInteger(windowSize) || windowSize < 3) {
    throw new RangeError(`windowSize must be an integer of at least 3, got ${windowSize}`);
  }
  const finiteTimesMs = timesMs.map((timeMs) =>
    timeMs < DNF_SENTINEL_MS ? timeMs : DNF_SENTINEL_MS,
  );
  if (getTrimCount(windowSize) === 1) forEachShortWindow(finiteTimesMs, windowSize, onWindow);
  else forEachLongWindow(finiteTimesMs, windowSize, onWindow);
};

const convertSumToAverage = (trimmedSumMs, windowSize) =>
  trimmedSumMs >= DNF_SENTINEL_MS
    ? Infinity
    : roundToCentisecond(trimmedSumMs / (windowSize - 2 * getTrimCount(windowSize)));

/**
 * Returns, for each index of the effective times `timesMs`, the trimmed average of the
 * `windowSize` times that end there: null until the window is full, Infinity for a DNF average.
 */
export const computeRollingAverages = (timesMs, windowSize) => {
  const averagesMs = timesMs.map(() => null);
  forEachWindow(timesMs, windowSize, (trimmedSumMs, lastIndex) => {
    averagesMs[lastIndex] = convertSumToAverage(trimmedSumMs, windowSize);
  });
  return averagesMs;
};

/** Returns the lowest rolling average of `timesMs`; null when there are too few times. */
export const computeLowestAverage = (timesMs, windowSize) => {
  let lowestSumMs = Infinity;
  forEachWindow(timesMs, windowSize, (trimmedSumMs) => {
    if (trimmedSumMs < lowestSumMs) lowestSumMs = trimmedSumMs;
  });
  return timesMs.length < windowSize ? null : convertSumToAverage(lowestSumMs, windowSize);
};

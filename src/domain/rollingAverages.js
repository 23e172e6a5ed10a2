import { roundToCentisecond } from './solveTime';

// Stands for a DNF inside sums, where Infinity could not be subtracted again. It exceeds the sum of
// any window of real times, and a window of 9,000 DNFs still sums to a safe integer.
const DNF_SENTINEL_MS = 1e12;

/** Returns how many results an average of `solveCount` drops on each side: 5%, rounded up. */
export const getTrimCount = (solveCount) => Math.ceil(solveCount / 20);

const findSortedIndex = (sortedValues, value) => {
  let lowIndex = 0;
  let highIndex = sortedValues.length - 1;
  while (lowIndex < highIndex) {
    const middleIndex = (lowIndex + highIndex) >> 1;
    if (sortedValues[middleIndex] < value) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return lowIndex;
};

/** Replaces `oldValue` with `newValue` in place, keeping `sortedValues` in ascending order. */
const replaceSortedValue = (sortedValues, oldValue, newValue) => {
  const lastIndex = sortedValues.length - 1;
  let index = findSortedIndex(sortedValues, oldValue);
  for (; index < lastIndex && sortedValues[index + 1] < newValue; index += 1) {
    sortedValues[index] = sortedValues[index + 1];
  }
  for (; index > 0 && sortedValues[index - 1] > newValue; index -= 1) {
    sortedValues[index] = sortedValues[index - 1];
  }
  sortedValues[index] = newValue;
};

/**
 * Returns, for each index of the effective times `timesMs`, the trimmed average of the
 * `windowSize` times that end there: null until the window is full, Infinity for a DNF average.
 */
export const computeRollingAverages = (timesMs, windowSize) => {
  if (!Number.isInteger(windowSize) || windowSize < 3) {
    throw new RangeError(`windowSize must be an integer of at least 3, got ${windowSize}`);
  }
  const trimCount = getTrimCount(windowSize);
  const ringBuffer = new Array(windowSize).fill(0);
  const sortedWindow = new Array(windowSize).fill(0);
  let windowSumMs = 0;

  return timesMs.map((timeMs, index) => {
    const addedMs = timeMs === Infinity ? DNF_SENTINEL_MS : timeMs;
    const removedMs = ringBuffer[index % windowSize];
    ringBuffer[index % windowSize] = addedMs;
    replaceSortedValue(sortedWindow, removedMs, addedMs);
    windowSumMs += addedMs - removedMs;
    if (index < windowSize - 1) return null;

    let trimmedSumMs = windowSumMs;
    for (let offset = 0; offset < trimCount; offset += 1) {
      trimmedSumMs -= sortedWindow[offset] + sortedWindow[windowSize - 1 - offset];
    }
    if (trimmedSumMs >= DNF_SENTINEL_MS) return Infinity;
    return roundToCentisecond(trimmedSumMs / (windowSize - 2 * trimCount));
  });
};

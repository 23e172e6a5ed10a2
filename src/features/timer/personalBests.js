/**
 * Returns the labels of the `statistics` whose current value beats the best of `previousStatistics`.
 * A tie is not a personal best, and neither is a first result, which has nothing to beat.
 */
export const findPersonalBests = (previousStatistics, statistics) =>
  Object.entries(statistics)
    .filter(([key, { currentMs }]) => {
      const { bestMs } = previousStatistics[key];
      return currentMs !== null && bestMs !== null && currentMs < bestMs;
    })
    .map(([, { label }]) => label);

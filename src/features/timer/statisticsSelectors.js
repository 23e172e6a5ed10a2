import { createSelector, weakMapMemoize } from 'reselect';
import {
  computeAverage,
  computeBestAverage,
  computeMean,
  computeStandardDeviation,
  getLowerTime,
} from '../../domain/averages';
import { getEffectiveTimeMs } from '../../domain/solveTime';
import { getNewestItems } from '../../store/chunkedList';
import {
  selectActiveChunks,
  selectBestTimeMs,
  selectRecentSolves,
  selectVisibleSolves,
} from '../../store/solveSelectors';

/** Returns the fewest chunks before `chunkIndex` that hold `solveCount` solves, or all of them. */
const getPrecedingChunks = (chunks, chunkIndex, solveCount) => {
  let startIndex = chunkIndex;
  for (let count = 0; startIndex > 0 && count < solveCount; count += chunks[startIndex].length) {
    startIndex -= 1;
  }
  return chunks.slice(startIndex, chunkIndex);
};

// Cached by chunk identity, so a change recomputes only the windows that overlap its chunk.
const computeChunkBestAverage = weakMapMemoize((windowSize, chunk, ...precedingChunks) =>
  computeBestAverage(getNewestItems(precedingChunks, windowSize - 1).concat(chunk), windowSize),
);

const computeSessionBestAverage = (chunks, windowSize) =>
  chunks
    .map((chunk, chunkIndex) =>
      computeChunkBestAverage(
        windowSize,
        chunk,
        ...getPrecedingChunks(chunks, chunkIndex, windowSize - 1),
      ),
    )
    .reduce(getLowerTime, null);

const computeAverageStatistic = (chunks, windowSize) => ({
  label: `Ao${windowSize}`,
  currentMs: computeAverage(getNewestItems(chunks, windowSize), windowSize),
  bestMs: computeSessionBestAverage(chunks, windowSize),
});

/** Returns the active session's newest solve, or null. */
export const selectNewestSolve = createSelector(
  [selectRecentSolves],
  (solves) => solves[solves.length - 1] ?? null,
);

/** Returns `{ single, ao5, ao12 }` of the active session, each `{ label, currentMs, bestMs }`. */
export const selectBasicStatistics = createSelector(
  [selectActiveChunks, selectNewestSolve, selectBestTimeMs],
  (chunks, newestSolve, bestMs) => ({
    single: { label: 'Single', currentMs: newestSolve && getEffectiveTimeMs(newestSolve), bestMs },
    ao5: computeAverageStatistic(chunks, 5),
    ao12: computeAverageStatistic(chunks, 12),
  }),
);

/** Returns the premium statistics of the active session. */
export const selectExtendedStatistics = createSelector(
  [selectActiveChunks, selectVisibleSolves],
  (chunks, solves) => ({
    ao50: computeAverageStatistic(chunks, 50),
    ao100: computeAverageStatistic(chunks, 100),
    meanMs: computeMean(solves),
    standardDeviationMs: computeStandardDeviation(solves),
  }),
);

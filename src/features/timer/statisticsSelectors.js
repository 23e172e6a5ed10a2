import { createSelector, weakMapMemoize } from 'reselect';
import { computeMean, computeStandardDeviation, getLowerTime } from '../../domain/averages';
import { computeLowestAverage } from '../../domain/rollingAverages';
import { getEffectiveTimeMs } from '../../domain/solveTime';
import { getNewestItems, joinChunks } from '../../store/chunkedList';
import {
  selectActiveChunks,
  selectBestTimeMs,
  selectRecentSolves,
} from '../../store/solveSelectors';

const getChunkTimesMs = weakMapMemoize((chunk) => chunk.map(getEffectiveTimeMs));

/** Returns the active session as a chunked list of effective times. */
const selectTimeChunks = createSelector([selectActiveChunks], (chunks) =>
  chunks.map((chunk) => getChunkTimesMs(chunk)),
);

/** Returns the fewest chunks before `chunkIndex` that hold `timeCount` times, or all of them. */
const getPrecedingChunks = (chunks, chunkIndex, timeCount) => {
  let startIndex = chunkIndex;
  for (let count = 0; startIndex > 0 && count < timeCount; count += chunks[startIndex].length) {
    startIndex -= 1;
  }
  return chunks.slice(startIndex, chunkIndex);
};

// Cached by chunk identity, so a change recomputes only the windows that overlap its chunk.
const computeChunkBestAverage = weakMapMemoize((windowSize, chunk, ...precedingChunks) =>
  computeLowestAverage(getNewestItems(precedingChunks, windowSize - 1).concat(chunk), windowSize),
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
  currentMs: computeLowestAverage(getNewestItems(chunks, windowSize), windowSize),
  bestMs: computeSessionBestAverage(chunks, windowSize),
});

/** Returns the active session's newest solve, or null. */
export const selectNewestSolve = createSelector(
  [selectRecentSolves],
  (solves) => solves[solves.length - 1] ?? null,
);

/** Returns `{ single, ao5, ao12 }` of the active session, each `{ label, currentMs, bestMs }`. */
export const selectBasicStatistics = createSelector(
  [selectTimeChunks, selectNewestSolve, selectBestTimeMs],
  (chunks, newestSolve, bestMs) => ({
    single: { label: 'Single', currentMs: newestSolve && getEffectiveTimeMs(newestSolve), bestMs },
    ao5: computeAverageStatistic(chunks, 5),
    ao12: computeAverageStatistic(chunks, 12),
  }),
);

/** Returns the premium statistics of the active session. */
export const selectExtendedStatistics = createSelector([selectTimeChunks], (chunks) => {
  const timesMs = joinChunks(chunks);
  return {
    ao50: computeAverageStatistic(chunks, 50),
    ao100: computeAverageStatistic(chunks, 100),
    meanMs: computeMean(timesMs),
    standardDeviationMs: computeStandardDeviation(timesMs),
  };
});

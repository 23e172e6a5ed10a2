import { createSelector, weakMapMemoize } from 'reselect';
import { getStoredSolveLimit } from '../domain/freeTier';
import { getEffectiveTimeMs } from '../domain/solveTime';
import { countItems, getNewestItems } from './chunkedList';
import { selectIsPremium } from './selectors';
import { countStoredSolves, locateSolve } from './slices/solves';
import { getTimerSession } from './slices/timerSessions';

export { selectIsPruningEnabled } from './slices/solves';

const RECENT_SOLVE_COUNT = 100;

const selectTimer = (state) => state.timer;

const selectChunksBySession = (state) => state.solves;

export const selectActiveChunks = (state) => state.solves[state.timer.activeSessionId];

export const selectActiveSession = ({ timer }) => getTimerSession(timer, timer.activeSessionId);

export const selectStoredSolveCount = createSelector([selectChunksBySession], countStoredSolves);

/** Returns `[{ id, name, solveCount }]` in creation order. */
export const selectSessionSummaries = createSelector(
  [selectTimer, selectChunksBySession],
  ({ sessions }, solves) =>
    sessions.map(({ id, name }) => ({ id, name, solveCount: countItems(solves[id]) })),
);

/** Returns the active session's newest 100 solves, oldest first, without reading the others. */
export const selectRecentSolves = createSelector([selectActiveChunks], (chunks) =>
  getNewestItems(chunks, RECENT_SOLVE_COUNT),
);

/** Returns the active session's solves, oldest first: all with premium, else the newest 100. */
export const selectVisibleSolves = createSelector(
  [selectActiveChunks, selectIsPremium],
  (chunks, isPremium) => getNewestItems(chunks, getStoredSolveLimit(isPremium)),
);

/** Takes `(state, solveId)` and returns the solve, or null. */
export const selectSolveById = createSelector(
  [selectTimer, selectChunksBySession, (state, solveId) => solveId],
  (timer, solves, solveId) => locateSolve({ timer, solves }, solveId)?.item ?? null,
);

const getChunkBestMs = weakMapMemoize((chunk) =>
  chunk.reduce((bestMs, solve) => Math.min(bestMs, getEffectiveTimeMs(solve)), Infinity),
);

/** Returns the active session's best time, pruned solves included; null when none is finite. */
export const selectBestTimeMs = createSelector(
  [selectActiveChunks, selectActiveSession],
  (chunks, { prunedBestMs }) => {
    const chunkBestsMs = chunks.map((chunk) => getChunkBestMs(chunk));
    const bestMs = Math.min(prunedBestMs ?? Infinity, ...chunkBestsMs);
    return bestMs === Infinity ? null : bestMs;
  },
);

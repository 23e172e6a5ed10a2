import { FREE_STORED_SOLVE_COUNT } from '../../domain/freeTier';
import { getEffectiveTimeMs } from '../../domain/solveTime';
import {
  appendItem,
  countItems,
  findNewestItem,
  findOldestItem,
  prependItem,
  replaceItem,
} from '../chunkedList';
import { getTimerSession, updateTimerSession } from './timerSessions';

export const createSolveRecord = ({ id, timeMs, penalty, scramble = '', source, timestamp }) => ({
  id,
  timeMs: Math.floor(timeMs),
  penalty,
  scramble,
  createdAt: timestamp,
  source,
});

export const countStoredSolves = (solves) =>
  Object.values(solves).reduce((count, chunks) => count + countItems(chunks), 0);

/** Returns `{ sessionId, item, chunkIndex, itemIndex }`, or null for an unknown `solveId`. */
export const locateSolve = ({ solves, timer: { activeSessionId } }, solveId) => {
  const otherSessionIds = Object.keys(solves).filter((id) => id !== activeSessionId);
  for (const sessionId of [activeSessionId, ...otherSessionIds]) {
    const position = findNewestItem(solves[sessionId], (solve) => solve.id === solveId);
    if (position) return { sessionId, ...position };
  }
  return null;
};

const locateOldestSolve = (solves) =>
  Object.entries(solves)
    .map(([sessionId, chunks]) => ({ sessionId, ...findOldestItem(chunks) }))
    .filter((location) => location.item)
    .reduce((oldest, next) => (next.item.createdAt < oldest.item.createdAt ? next : oldest));

const replaceSolve = (solves, location, replacements) => ({
  ...solves,
  [location.sessionId]: replaceItem(solves[location.sessionId], location, replacements),
});

export const selectIsPruningEnabled = ({ entitlement, timer }) =>
  !entitlement.hasHeldPremium && !timer.isPruningDisabled;

/** Disables pruning when `state` holds more solves than the free limit. */
export const protectLargeHistory = (state) => {
  const isPruningDisabled = countStoredSolves(state.solves) > FREE_STORED_SOLVE_COUNT;
  if (isPruningDisabled === state.timer.isPruningDisabled) return state;
  return { ...state, timer: { ...state.timer, isPruningDisabled } };
};

const isAtPruningLimit = (state) =>
  selectIsPruningEnabled(state) && countStoredSolves(state.solves) >= FREE_STORED_SOLVE_COUNT;

const pruneOldestSolve = ({ solves, timer }) => {
  const location = locateOldestSolve(solves);
  const { prunedBestMs } = getTimerSession(timer, location.sessionId);
  const timeMs = getEffectiveTimeMs(location.item);
  const isBest = timeMs < (prunedBestMs ?? Infinity);
  return {
    solves: replaceSolve(solves, location, []),
    timer: isBest ? updateTimerSession(timer, location.sessionId, { prunedBestMs: timeMs }) : timer,
  };
};

/** Appends `solve` to the active session. At the free limit it replaces the oldest stored solve. */
export const addTimedSolve = (state, solve) => {
  const { solves, timer } = isAtPruningLimit(state) ? pruneOldestSolve(state) : state;
  const sessionId = timer.activeSessionId;
  return { timer, solves: { ...solves, [sessionId]: appendItem(solves[sessionId], solve) } };
};

const insertByDate = (chunks, solve) => {
  const previous = findNewestItem(chunks, ({ createdAt }) => createdAt <= solve.createdAt);
  return previous
    ? replaceItem(chunks, previous, [previous.item, solve])
    : prependItem(chunks, solve);
};

export const SOLVE_REDUCERS = {
  solveRecorded: (state, action) => {
    const solve = createSolveRecord(action);
    if (solve.source !== 'drill') return addTimedSolve(state, solve);
    const drillSolve = { ...solve, algorithmId: action.algorithmId };
    return { drillSolves: appendItem(state.drillSolves, drillSolve) };
  },

  solvePenaltyChanged: (state, { solveId, penalty }) => {
    const location = locateSolve(state, solveId);
    if (!location) return {};
    return { solves: replaceSolve(state.solves, location, [{ ...location.item, penalty }]) };
  },

  solveDeleted: (state, { solveId }) => {
    const location = locateSolve(state, solveId);
    if (location) return { solves: replaceSolve(state.solves, location, []) };

    const drillPosition = findNewestItem(state.drillSolves, ({ id }) => id === solveId);
    return drillPosition ? { drillSolves: replaceItem(state.drillSolves, drillPosition, []) } : {};
  },

  solveRestored: (state, { solve, sessionId = state.timer.activeSessionId }) => {
    const chunks = state.solves[sessionId];
    if (!chunks || locateSolve(state, solve.id)) return {};
    return { solves: { ...state.solves, [sessionId]: insertByDate(chunks, solve) } };
  },
};

import { parseSequence } from '../notation';
import { runInSlices } from './runInSlices';
import { searchSolution } from './search';
import { SolverError } from './SolverError';

const SEARCH_TIMEOUT_MS = 1950;
const MAX_OPTIMAL_LENGTH = 6;

// Deadlines count from the call to solveCube. The first attempt that finds a solution is the last.
const FIRST_SOLUTION_ATTEMPTS = [
  { maxLength: 21, deadlineMs: 500 },
  { maxLength: 22, deadlineMs: 900 },
  { maxLength: 25, deadlineMs: SEARCH_TIMEOUT_MS },
];
const IMPROVEMENT_ATTEMPT = { maxLength: 20, deadlineMs: 300 };

const countMoves = (solution) => parseSequence(solution).length;

/** Returns a solution of at most `maxLength` moves, or null if none is found by `deadlineMs`. */
function* attemptSearch({ facelets, tables, getElapsedMs }, { maxLength, deadlineMs }) {
  const search = searchSolution(facelets, tables, maxLength);
  while (getElapsedMs() < deadlineMs) {
    const { done, value } = search.next();
    if (done) return value;
    yield;
  }
  return null;
}

/** Returns the shortest solution of at most `maxLength` moves, or null. */
function* findOptimalSolution(problem, maxLength) {
  const solution = yield* attemptSearch(problem, { maxLength, deadlineMs: SEARCH_TIMEOUT_MS });
  if (solution === null) return null;
  return (yield* findOptimalSolution(problem, countMoves(solution) - 1)) ?? solution;
}

function* findFirstSolution(problem) {
  for (const attempt of FIRST_SOLUTION_ATTEMPTS) {
    const solution = yield* attemptSearch(problem, attempt);
    if (solution !== null) return solution;
  }
  throw new SolverError('timeout', `no solution found within ${SEARCH_TIMEOUT_MS} ms`);
}

function* findBestSolution(problem) {
  const solution =
    (yield* findOptimalSolution(problem, MAX_OPTIMAL_LENGTH)) ??
    (yield* findFirstSolution(problem));
  if (countMoves(solution) <= IMPROVEMENT_ATTEMPT.maxLength) return solution;
  return (yield* attemptSearch(problem, IMPROVEMENT_ATTEMPT)) ?? solution;
}

/**
 * Resolves to notation text of at most 25 face moves, which is empty for a solved cube. Rejects
 * with a SolverError on timeout or cancellation, and with a RangeError for unsolvable `facelets`.
 * `scheduleTask(callback)` runs the next slice of the search; `signal` is optional.
 */
export const solveCube = (facelets, tables, { scheduleTask, getTimeMs, signal }) => {
  const startMs = getTimeMs();
  const problem = { facelets, tables, getElapsedMs: () => getTimeMs() - startMs };
  return runInSlices(findBestSolution(problem), { scheduleTask, getTimeMs, signal });
};

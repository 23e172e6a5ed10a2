import { parseSequence } from '../notation';
import { runInSlices } from './runInSlices';
import { searchSolution } from './search';
import { SolverError } from './SolverError';

// Leaves time to report the timeout within the limit of 2 s.
const SEARCH_TIMEOUT_MS = 1950;

// Deadlines count from the call to solveCube. The first attempt that finds a solution is the last.
const ATTEMPTS = [
  { maxLength: 6, deadlineMs: SEARCH_TIMEOUT_MS, isMinimized: true },
  { maxLength: 10, deadlineMs: 50, isMinimized: true },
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
    // Yields after the last batch too, or consecutive short searches would share one step.
    yield;
    if (done) return value;
  }
  return null;
}

/** Returns the shortest solution found by `deadlineMs`, starting from `solution`. */
function* minimizeSolution(problem, solution, deadlineMs) {
  const maxLength = countMoves(solution) - 1;
  const shorterSolution = yield* attemptSearch(problem, { maxLength, deadlineMs });
  if (shorterSolution === null) return solution;
  return yield* minimizeSolution(problem, shorterSolution, deadlineMs);
}

function* improveSolution(problem, solution) {
  if (countMoves(solution) <= IMPROVEMENT_ATTEMPT.maxLength) return solution;
  return (yield* attemptSearch(problem, IMPROVEMENT_ATTEMPT)) ?? solution;
}

function* findSolution(problem) {
  for (const attempt of ATTEMPTS) {
    const solution = yield* attemptSearch(problem, attempt);
    if (solution === null) continue;
    if (attempt.isMinimized) return yield* minimizeSolution(problem, solution, attempt.deadlineMs);
    return yield* improveSolution(problem, solution);
  }
  throw new SolverError('timeout', `no solution found within ${SEARCH_TIMEOUT_MS} ms`);
}

/**
 * Resolves to notation text of at most 25 face moves, which is empty for a solved cube. Rejects
 * with a SolverError on timeout or cancellation, and with a RangeError for unsolvable `facelets`.
 * `scheduleTask(callback)` runs the next slice of the search; `signal` is optional.
 */
export const solveCube = (facelets, tables, { scheduleTask, getTimeMs, signal }) => {
  const startMs = getTimeMs();
  const problem = { facelets, tables, getElapsedMs: () => getTimeMs() - startMs };
  return runInSlices(findSolution(problem), { scheduleTask, getTimeMs, signal });
};

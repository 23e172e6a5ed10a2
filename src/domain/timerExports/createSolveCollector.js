import { formatCount } from '../../utils/formatCount';
import { ImportError, RowError } from './errors';
import { MAX_IMPORTED_SESSION_COUNT, MAX_STORED_SOLVE_COUNT } from './limits';

const MAX_LISTED_ROW_COUNT = 100;

const createLimitError = (limit, noun) =>
  new ImportError(
    `This file is over the limit of ${formatCount(limit, noun)}. Export fewer sessions at a time.`,
  );

/** Groups a file's solves by session, counts what is skipped, and enforces the storage limits. */
export const createSolveCollector = () => {
  const sessionByKey = new Map();
  const skippedCountByName = new Map();
  const unreadableRows = [];
  let unreadableRowCount = 0;
  let totalSolveCount = 0;

  return {
    addSolve: (solve, sessionName, sessionKey = sessionName) => {
      if (!sessionByKey.has(sessionKey)) {
        if (sessionByKey.size === MAX_IMPORTED_SESSION_COUNT) {
          throw createLimitError(MAX_IMPORTED_SESSION_COUNT, 'session');
        }
        sessionByKey.set(sessionKey, { name: sessionName, solves: [] });
      }
      if (totalSolveCount === MAX_STORED_SOLVE_COUNT) {
        throw createLimitError(MAX_STORED_SOLVE_COUNT, 'solve');
      }
      totalSolveCount += 1;
      sessionByKey.get(sessionKey).solves.push(solve);
    },

    skipOtherPuzzle: (sessionName, solveCount) => {
      skippedCountByName.set(sessionName, (skippedCountByName.get(sessionName) ?? 0) + solveCount);
    },

    /** Rethrows an `error` that is not a RowError. */
    skipUnreadableRow: (location, error) => {
      if (!(error instanceof RowError)) throw error;
      unreadableRowCount += 1;
      if (unreadableRowCount <= MAX_LISTED_ROW_COUNT) {
        unreadableRows.push({ location, reason: error.message });
      }
    },

    getResult: () => ({
      sessions: [...sessionByKey.values()],
      otherPuzzles: [...skippedCountByName].map(([name, solveCount]) => ({ name, solveCount })),
      unreadableRows,
      unreadableRowCount,
    }),
  };
};

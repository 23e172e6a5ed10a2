import { CENTISECOND_MS, PLUS_TWO_MS } from '../solveTime';

const SECOND_PRECISION_LENGTH = 'YYYY-MM-DDTHH:mm:ss'.length;

const formatKey = ({ createdAt, scramble }, timeMs) => {
  const centiseconds = Math.floor(timeMs / CENTISECOND_MS);
  return `${createdAt.slice(0, SECOND_PRECISION_LENGTH)} ${centiseconds} ${scramble}`;
};

/**
 * Two solves are the same when they share a key: the date to the second, the time to the centisecond
 * and the scramble. The penalty is left out, since the user can change it after an import. A +2 has
 * a second key for its total, which is all that Twisty Timer's external format records.
 */
const listKeys = (solve) =>
  solve.penalty === 'plus2'
    ? [formatKey(solve, solve.timeMs), formatKey(solve, solve.timeMs + PLUS_TWO_MS)]
    : [formatKey(solve, solve.timeMs)];

/** Returns a Map from each key of each solve to the session that holds it. */
export const indexSessionsBySolve = (sessions) => {
  const sessionByKey = new Map();
  for (const session of sessions) {
    for (const solve of session.solves) {
      for (const key of listKeys(solve)) sessionByKey.set(key, session);
    }
  }
  return sessionByKey;
};

/**
 * Returns `newSolves`, which leaves out stored solves and repeated rows, and `overlappingSession`,
 * the stored session that holds the newest stored one of `solves`, if any.
 */
export const removeDuplicates = (solves, storedSessionByKey) => {
  const isStored = (key) => storedSessionByKey.has(key);
  const newSolveByKey = new Map();
  let overlappingSession;

  for (const solve of solves) {
    const keys = listKeys(solve);
    const storedKey = keys.find(isStored);
    if (storedKey) overlappingSession = storedSessionByKey.get(storedKey);
    else newSolveByKey.set(keys[0], solve);
  }
  return { newSolves: Array.from(newSolveByKey.values()), overlappingSession };
};

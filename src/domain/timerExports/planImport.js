import { getStoredSolveLimit } from '../freeTier';
import { indexSessionsBySolve, removeDuplicates } from './duplicates';
import { MAX_STORED_SOLVE_COUNT } from './limits';
import { sortByDate } from './sortByDate';

const ID_COUNTER_LENGTH = 6;

/** Returns `name`, or `name (2)` and so on if it is in use, and adds it to `lowercaseNames`. */
const reserveUniqueName = (name, lowercaseNames) => {
  let candidateName = name;
  for (let suffix = 2; lowercaseNames.has(candidateName.toLowerCase()); suffix += 1) {
    candidateName = `${name} (${suffix})`;
  }
  lowercaseNames.add(candidateName.toLowerCase());
  return candidateName;
};

/**
 * Returns one plan `{ name, target: { id?, name }, newSolves, duplicateCount }` for each of a file's
 * `sessions`. `storedSessions` is `[{ id, name, solves }]`. The target is the stored session that
 * already holds some of the solves, else the one of the same name, else a new one, which has no id.
 */
export const planImport = (sessions, storedSessions) => {
  const storedSessionByKey = indexSessionsBySolve(storedSessions);
  const unclaimedSessionByName = new Map(
    storedSessions.map((session) => [session.name.toLowerCase(), session]),
  );
  const lowercaseNames = new Set(unclaimedSessionByName.keys());

  return sessions.map(({ name, isUnnamed, solves }) => {
    const { newSolves, overlappingSession } = removeDuplicates(solves, storedSessionByKey);
    const sameNameSession = isUnnamed ? undefined : unclaimedSessionByName.get(name.toLowerCase());
    const storedSession = overlappingSession ?? sameNameSession;
    // csTimer allows two sessions of one name, and they must stay apart.
    unclaimedSessionByName.delete(storedSession?.name.toLowerCase());

    const target = storedSession
      ? { id: storedSession.id, name: storedSession.name }
      : { name: reserveUniqueName(name, lowercaseNames) };
    return { name, target, newSolves, duplicateCount: solves.length - newSolves.length };
  });
};

export const countNewSolves = (plans) =>
  plans.reduce((count, { newSolves }) => count + newSolves.length, 0);

/** Returns how many more solves fit, under both the tier's limit and the storage limit. */
export const getImportCapacity = (storedSolveCount, isPremium) =>
  Math.max(0, Math.min(getStoredSolveLimit(isPremium), MAX_STORED_SOLVE_COUNT) - storedSolveCount);

/** Reduces `plans` to the newest `capacity` of their solves, across sessions. */
export const keepNewestSolves = (plans, capacity) => {
  if (countNewSolves(plans) <= capacity) return plans;

  const takeNewest = (solves) => solves.slice(Math.max(0, solves.length - capacity));
  const candidates = plans.flatMap(({ newSolves }) => takeNewest(newSolves));
  const keptSolves = new Set(takeNewest(sortByDate(candidates)));
  return plans.map((plan) => ({
    ...plan,
    newSolves: plan.newSolves.filter((solve) => keptSolves.has(solve)),
  }));
};

// The ids differ in their last hexadecimal digits, which saves a native call for each solve.
const createSolveRecords = (solves, uuid) => {
  const idPrefix = uuid.slice(0, -ID_COUNTER_LENGTH);
  return solves.map(({ timeMs, penalty, scramble, createdAt }, index) => {
    const id = idPrefix + index.toString(16).padStart(ID_COUNTER_LENGTH, '0');
    return { id, timeMs, penalty, scramble, createdAt, source: 'timer' };
  });
};

/** Returns the `sessions` of a `solvesImported` action. `createId` returns a random UUID. */
export const createImportedSessions = (plans, createId) =>
  plans
    .filter(({ newSolves }) => newSolves.length > 0)
    .map(({ target, newSolves }) => ({
      id: target.id ?? createId(),
      name: target.name,
      solves: createSolveRecords(newSolves, createId()),
    }));

import { subDays } from 'date-fns/subDays';
import { applyOwnership } from '../src/domain/entitlement';

export const getTimestampDaysAgo = (dayCount) => subDays(new Date(), dayCount).toISOString();

export const createPremiumAction = () => ({
  type: 'entitlementChanged',
  entitlement: applyOwnership(
    {},
    'account',
    { premium: true, orderRef: 'order-1' },
    new Date().toISOString(),
  ),
});

export const createSolveAction = (timeMs, fields = {}) => ({
  type: 'solveRecorded',
  timeMs,
  penalty: 'none',
  scramble: "D2 F' R U2 L' B D' R2 F U' L2 B' D R' F2 U L' D2 B R",
  source: 'timer',
  ...fields,
});

/** Returns one solve a day for `dayCount` days, the last of them yesterday. */
export const createStreakActions = (dayCount) =>
  Array.from({ length: dayCount }, (_, index) =>
    createSolveAction(150_000, { timestamp: getTimestampDaysAgo(dayCount - index) }),
  );

export const createSolveActions = (solveCount, timeMs = 20_000) =>
  Array.from({ length: solveCount }, () => createSolveAction(timeMs));

/** Imports `solveCount` solves of 20 s, dated before any action that has a default timestamp. */
export const createImportAction = (solveCount, sessionId = 'main') => {
  const solves = Array.from({ length: solveCount }, (_, index) => ({
    id: `${sessionId}-${index}`,
    timeMs: 20_000,
    penalty: 'none',
    scramble: "R U R' U'",
    createdAt: new Date(Date.UTC(2020, 0, 1, 0, index)).toISOString(),
    source: 'timer',
  }));
  return { type: 'solvesImported', sessions: [{ id: sessionId, name: 'Imported', solves }] };
};

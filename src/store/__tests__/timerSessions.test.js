import { createImportAction, createSolveAction } from '../../../test/actions';
import { buildState } from '../../../test/buildState';
import {
  selectActiveSession,
  selectBestTimeMs,
  selectSessionSummaries,
  selectStoredSolveCount,
  selectVisibleSolves,
} from '../solveSelectors';

const twoSessionState = buildState([
  createSolveAction(10_000),
  { type: 'timerSessionCreated', id: 'one-handed', name: 'One-handed' },
  createSolveAction(30_000),
]);

it('records into a session once it is created', () => {
  expect(selectSessionSummaries(twoSessionState)).toEqual([
    { id: 'main', name: 'Main', solveCount: 1 },
    { id: 'one-handed', name: 'One-handed', solveCount: 1 },
  ]);
});

it.each([
  ['main', 10_000],
  ['one-handed', 30_000],
])('takes the best time from session %s when it is selected', (sessionId, expectedBestMs) => {
  const state = buildState([{ type: 'timerSessionSelected', sessionId }], twoSessionState);
  expect(selectBestTimeMs(state)).toBe(expectedBestMs);
});

it('renames a session', () => {
  const renaming = { type: 'timerSessionRenamed', sessionId: 'one-handed', name: 'OH' };
  expect(selectActiveSession(buildState([renaming], twoSessionState)).name).toBe('OH');
});

describe('deleting the active session', () => {
  const state = buildState(
    [{ type: 'timerSessionDeleted', sessionId: 'one-handed' }],
    twoSessionState,
  );

  it('activates another', () => {
    expect(selectActiveSession(state).id).toBe('main');
  });

  it('deletes its solves', () => {
    expect(selectStoredSolveCount(state)).toBe(1);
  });
});

it('keeps the only session', () => {
  const state = buildState([{ type: 'timerSessionDeleted', sessionId: 'main' }]);
  expect(selectActiveSession(state).id).toBe('main');
});

it('restores a solve to its own session after another is selected', () => {
  const [solve] = selectVisibleSolves(twoSessionState);
  const actions = [
    { type: 'solveDeleted', solveId: solve.id },
    { type: 'timerSessionSelected', sessionId: 'main' },
    { type: 'solveRestored', solve, sessionId: 'one-handed' },
  ];
  expect(buildState(actions, twoSessionState).solves).toEqual(twoSessionState.solves);
});

it('imports into a new session', () => {
  const summaries = selectSessionSummaries(buildState([createImportAction(3, 'cstimer')]));
  expect(summaries).toContainEqual({ id: 'cstimer', name: 'Imported', solveCount: 3 });
});

it('merges imported solves into a session by date', () => {
  const storedSolve = createSolveAction(9000, { id: 'stored', timestamp: '2020-01-01T00:00:30Z' });
  const solves = selectVisibleSolves(buildState([storedSolve, createImportAction(2)]));
  expect(solves.map(({ id }) => id)).toEqual(['main-0', 'stored', 'main-1']);
});

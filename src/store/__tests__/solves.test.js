import {
  createImportAction,
  createPremiumAction,
  createSolveAction,
  createSolveActions,
} from '../../../test/actions';
import { buildState } from '../../../test/buildState';
import { CHUNK_LENGTH } from '../chunkedList';
import { selectDrillSolves } from '../selectors';
import {
  selectBestTimeMs,
  selectRecentSolves,
  selectStoredSolveCount,
  selectVisibleSolves,
} from '../solveSelectors';

const PREMIUM_ENDED = { type: 'entitlementChanged', entitlement: { premium: false } };
const DRILL_SOLVE = createSolveAction(900, { id: 'drill', source: 'drill', algorithmId: 'pll-t' });

describe('an accidental stop', () => {
  const state = buildState([createSolveAction(200, { id: 'accident' }), createSolveAction(15_000)]);
  const deletion = { type: 'solveDeleted', solveId: 'accident' };
  const restoration = { type: 'solveRestored', solve: selectVisibleSolves(state)[0] };

  it('leaves the best time when it is deleted', () => {
    expect(selectBestTimeMs(buildState([deletion], state))).toBe(15_000);
  });

  it('leaves the best time when it is marked DNF', () => {
    const penaltyChange = { type: 'solvePenaltyChanged', solveId: 'accident', penalty: 'dnf' };
    expect(selectBestTimeMs(buildState([penaltyChange], state))).toBe(15_000);
  });

  it('earns nothing more when it is restored', () => {
    const { profile, counters } = state;
    expect(buildState([deletion, restoration], state)).toMatchObject({ profile, counters });
  });

  it('is restored once by a repeated undo', () => {
    expect(buildState([deletion, restoration, restoration], state).solves).toEqual(state.solves);
  });
});

describe('a session of several chunks', () => {
  const state = buildState([createPremiumAction(), createImportAction(2 * CHUNK_LENGTH + 10)]);
  const solves = selectVisibleSolves(state);

  it.each([0, CHUNK_LENGTH - 1, CHUNK_LENGTH, solves.length - 1])(
    'restores a solve to index %i',
    (index) => {
      const solve = solves[index];
      const actions = [
        { type: 'solveDeleted', solveId: solve.id },
        { type: 'solveRestored', solve },
      ];
      expect(selectVisibleSolves(buildState(actions, state))).toEqual(solves);
    },
  );

  it('selects the newest 100 across a chunk boundary', () => {
    expect(selectRecentSolves(state)).toEqual(solves.slice(-100));
  });
});

describe('the free limit', () => {
  const fullState = buildState([createSolveAction(9000), ...createSolveActions(99)]);

  it('replaces the oldest solve with the 101st', () => {
    const state = buildState([createSolveAction(30_000)], fullState);
    const timesMs = selectVisibleSolves(state).map(({ timeMs }) => timeMs);
    expect(timesMs).toEqual([...Array(99).fill(20_000), 30_000]);
  });

  it('keeps a pruned solve as the best time', () => {
    expect(selectBestTimeMs(buildState(createSolveActions(2), fullState))).toBe(9000);
  });

  it('has no best time when every pruned and stored solve is a DNF', () => {
    const actions = Array(101).fill(createSolveAction(9000, { penalty: 'dnf' }));
    expect(selectBestTimeMs(buildState(actions))).toBeNull();
  });

  it('counts pruned solves in the lifetime total', () => {
    expect(buildState(createSolveActions(2), fullState).counters.timedSolveCount).toBe(102);
  });

  it('counts across sessions', () => {
    const actions = [{ type: 'timerSessionCreated', name: 'One-handed' }, ...createSolveActions(2)];
    expect(buildState(actions, fullState).solves.main.flat()).toHaveLength(98);
  });

  it('prunes one solve at most for each new one', () => {
    const state = buildState([createImportAction(150), createSolveAction(30_000)]);
    expect(selectStoredSolveCount(state)).toBe(150);
  });

  it('prunes nothing for a drill time', () => {
    expect(buildState([DRILL_SOLVE], fullState).solves).toBe(fullState.solves);
  });
});

describe('after premium has ended', () => {
  const state = buildState([createPremiumAction(), PREMIUM_ENDED, ...createSolveActions(105)]);

  it('stores every solve', () => {
    expect(selectStoredSolveCount(state)).toBe(105);
  });

  it('shows the newest 100', () => {
    expect(selectVisibleSolves(state)).toEqual(state.solves.main.flat().slice(5));
  });
});

it('excludes a drill time from the best time', () => {
  expect(selectBestTimeMs(buildState([DRILL_SOLVE]))).toBeNull();
});

it('deletes a drill time', () => {
  const state = buildState([DRILL_SOLVE, { type: 'solveDeleted', solveId: 'drill' }]);
  expect(selectDrillSolves(state)).toEqual([]);
});

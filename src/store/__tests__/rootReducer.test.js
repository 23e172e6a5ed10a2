import { createPremiumAction, getTimestampDaysAgo } from '../../../test/actions';
import { buildState } from '../../../test/buildState';
import { SOLVED_FACELETS } from '../../cube/facelets';
import { selectFavoriteIds, selectIsPremium, selectTodaySolverRunCount } from '../selectors';
import { selectVisibleSolves } from '../solveSelectors';

const SOLVER_RUN = {
  type: 'solverRunRecorded',
  start: SOLVED_FACELETS,
  solution: 'R',
  moveCount: 1,
};

it('names an unknown action type in its error', () => {
  expect(() => buildState([{ type: 'solveRecroded' }])).toThrow('"solveRecroded"');
});

it('removes a favorite on its second toggle', () => {
  const actions = ['pll-t', 'oll-27', 'pll-t'].map((algorithmId) => ({
    type: 'favoriteToggled',
    algorithmId,
  }));
  expect(selectFavoriteIds(buildState(actions))).toEqual(['oll-27']);
});

it('counts only the solver runs of the local date', () => {
  const state = buildState([{ ...SOLVER_RUN, timestamp: getTimestampDaysAgo(1) }, SOLVER_RUN]);
  expect(selectTodaySolverRunCount(state)).toBe(1);
});

it('starts a new solution at step 0', () => {
  const state = buildState([SOLVER_RUN, { type: 'solutionStepChanged', stepIndex: 7 }, SOLVER_RUN]);
  expect(state.solver.stepIndex).toBe(0);
});

it('ends an unverified premium entitlement after 30 days', () => {
  const laterTick = { type: 'clockTicked', timestamp: getTimestampDaysAgo(-31) };
  expect(selectIsPremium(buildState([createPremiumAction(), laterTick]))).toBe(false);
});

describe('a timed challenge', () => {
  const date = '2027-01-08';

  const createOpenAction = (targetMs) => ({
    type: 'challengeOpened',
    challenge: { date, type: 'timed_solve', payload: { scramble: 'R U', targetMs } },
  });

  const createAttemptAction = (timeMs) => ({
    type: 'challengeAttempted',
    date,
    isGoalMet: timeMs < 60_000,
    solve: { timeMs, penalty: 'none', scramble: 'R U' },
  });

  const openedState = buildState([createOpenAction(60_000)]);

  it('keeps the target that it was first opened with', () => {
    const state = buildState([createOpenAction(30_000)], openedState);
    expect(state.dailyChallenges[date].payload.targetMs).toBe(60_000);
  });

  it('records only its first attempt as a solve', () => {
    const state = buildState([70_000, 50_000].map(createAttemptAction), openedState);
    expect(selectVisibleSolves(state)).toMatchObject([{ timeMs: 70_000, source: 'challenge' }]);
  });

  it('keeps a met goal after a slower attempt', () => {
    const state = buildState([50_000, 70_000].map(createAttemptAction), openedState);
    expect(state.dailyChallenges[date].isGoalMet).toBe(true);
  });
});

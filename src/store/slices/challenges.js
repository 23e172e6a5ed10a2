import { addTimedSolve, createSolveRecord } from './solves';

const updateChallenge = ({ dailyChallenges }, date, fields) => ({
  dailyChallenges: { ...dailyChallenges, [date]: { ...dailyChallenges[date], ...fields } },
});

/** A retry repeats a known scramble, so only the first attempt is recorded as a solve. */
export const isFirstChallengeSolve = (state, { date, solve }) =>
  Boolean(solve) && state.dailyChallenges[date]?.attemptCount === 0;

export const canCompleteChallenge = (state, { date }) => {
  const challenge = state.dailyChallenges[date];
  return Boolean(challenge?.isGoalMet) && challenge.completedAt === null;
};

export const CHALLENGE_REDUCERS = {
  challengeOpened: (state, { challenge: { date, type, payload } }) => {
    if (state.dailyChallenges[date]) return {};
    const status = { attemptCount: 0, isGoalMet: false, completedAt: null };
    return updateChallenge(state, date, { date, type, payload, ...status });
  },

  challengeAttempted: (state, action) => {
    const challenge = state.dailyChallenges[action.date];
    if (!challenge) return {};

    const changes = updateChallenge(state, action.date, {
      attemptCount: challenge.attemptCount + 1,
      isGoalMet: challenge.isGoalMet || action.isGoalMet,
    });
    if (!isFirstChallengeSolve(state, action)) return changes;

    const solve = createSolveRecord({ ...action.solve, ...action, source: 'challenge' });
    return { ...changes, ...addTimedSolve(state, solve) };
  },

  challengeCompleted: (state, action) =>
    canCompleteChallenge(state, action)
      ? updateChallenge(state, action.date, { completedAt: action.timestamp })
      : {},
};

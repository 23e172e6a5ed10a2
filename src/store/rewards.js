import { updateAchievementProgress } from '../domain/achievements';
import { isPlausibleSolve } from '../domain/plausibleSolve';
import { getEffectiveTimeMs } from '../domain/solveTime';
import { advanceStreak } from '../domain/streak';
import { getLevel, LESSON_QUIZ_MAX_SCORE, LESSON_QUIZ_PASS_SCORE, XP_REWARDS } from '../domain/xp';
import { selectCompletedLessonCount } from './selectors';
import { canCompleteChallenge, isFirstChallengeSolve } from './slices/challenges';
import { getLessonProgress, isSubstepCompleted } from './slices/lessons';

const NO_REWARD = {};

const getSolveReward = (solve) => {
  // An unlock is permanent, so an accidental stop must not earn a speed achievement.
  const isUnder = (limitMs) => isPlausibleSolve(solve) && getEffectiveTimeMs(solve) < limitMs;
  return {
    xp: XP_REWARDS.timedSolve,
    isActivity: true,
    increments: {
      timedSolveCount: true,
      sub120SolveCount: isUnder(120_000),
      sub60SolveCount: isUnder(60_000),
      sub30SolveCount: isUnder(30_000),
    },
  };
};

const isTodaysChallenge = ({ date, localDate }) => date === localDate;

/**
 * Each rule maps the state before the action to `{ xp, isActivity, increments }`. An activity
 * advances the streak, and each counter that is true in `increments` rises by 1.
 */
const REWARD_RULES = {
  solveRecorded: (state, action) =>
    action.source === 'drill' ? NO_REWARD : getSolveReward(action),

  drillFinished: () => ({ increments: { drillCount: true } }),

  solverRunRecorded: () => ({ increments: { solverRunCount: true } }),

  substepCompleted: (state, action) =>
    isSubstepCompleted(state, action)
      ? NO_REWARD
      : { xp: XP_REWARDS.substep, increments: { completedSubstepCount: true } },

  lessonQuizFinished: (state, { lessonId, correctCount }) => {
    const wasPassed = getLessonProgress(state, lessonId).quizBest >= LESSON_QUIZ_PASS_SCORE;
    const isFirstPass = !wasPassed && correctCount >= LESSON_QUIZ_PASS_SCORE;
    return { xp: isFirstPass ? XP_REWARDS.lessonQuiz : 0, isActivity: true };
  },

  // A lesson quiz earns its XP as a whole, so an answer with a `lessonId` earns none.
  quizAnswered: (state, { correct, lessonId }) => ({
    xp: correct && lessonId === undefined ? XP_REWARDS.correctAnswer : 0,
    increments: { answerCount: true, correctAnswerCount: correct },
  }),

  quizSessionFinished: (state, { correctCount, questionCount }) => ({
    isActivity: true,
    increments: { quizSessionCount: true, perfectQuizSessionCount: correctCount === questionCount },
  }),

  challengeAttempted: (state, action) =>
    isFirstChallengeSolve(state, action)
      ? { ...getSolveReward(action.solve), isActivity: isTodaysChallenge(action) }
      : NO_REWARD,

  challengeCompleted: (state, action) => {
    if (!canCompleteChallenge(state, action)) return NO_REWARD;
    return {
      xp: XP_REWARDS.challenge,
      isActivity: isTodaysChallenge(action),
      increments: { completedChallengeCount: true },
    };
  },
};

const updateProfile = (profile, { xp = 0, isActivity = false }, localDate) => {
  if (xp === 0 && !isActivity) return profile;
  const totalXp = profile.xp + xp;
  const streakFields = isActivity ? advanceStreak(profile, localDate) : {};
  return { ...profile, ...streakFields, xp: totalXp, level: getLevel(totalXp) };
};

const incrementCounters = (counters, { increments = {} }) =>
  Object.keys(increments)
    .filter((name) => increments[name])
    .reduce((result, name) => ({ ...result, [name]: result[name] + 1 }), counters);

/** Returns the value of every `metric` in content/achievements.json. */
const computeMetrics = (state) => ({
  ...state.counters,
  completedLessonCount: selectCompletedLessonCount(state),
  perfectLessonQuizCount: Object.values(state.lessonProgress).filter(
    ({ quizBest }) => quizBest === LESSON_QUIZ_MAX_SCORE,
  ).length,
  favoriteCount: state.favorites.length,
  quizCategoryCount: state.finishedQuizCategories.length,
  longestStreak: state.profile.longestStreak,
  xp: state.profile.xp,
});

/** Applies the XP, streak, counters and achievements that `action` earns to `state`. */
export const applyRewards = (previousState, state, action) => {
  const reward = REWARD_RULES[action.type]?.(previousState, action) ?? NO_REWARD;
  const rewardedState = {
    ...state,
    profile: updateProfile(state.profile, reward, action.localDate),
    counters: incrementCounters(state.counters, reward),
  };
  const achievementProgress = updateAchievementProgress(
    state.achievementProgress,
    computeMetrics(rewardedState),
    action.timestamp,
  );
  return { ...rewardedState, achievementProgress };
};

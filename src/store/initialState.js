import { FREE_THEME_ID } from '../domain/freeTier';

export const DEFAULT_SESSION_ID = 'main';

/** `prunedBestMs` is the best effective time among the session's pruned solves. */
export const createTimerSession = (id, name) => ({ id, name, prunedBestMs: null });

export const INITIAL_STATE = {
  // The time of the latest action. It is the only slice that is not persisted.
  clock: { timestamp: null, localDate: null },
  profile: {
    xp: 0,
    level: 1,
    streak: 0,
    longestStreak: 0,
    lastActiveDate: null,
    theme: FREE_THEME_ID,
    haptics: true,
    inspection: false,
    speed: 1,
    randomStateScrambles: false,
  },
  entitlement: {
    premium: false,
    userId: null,
    verifiedAt: null,
    orderRef: null,
    email: null,
    grants: { store: null, account: null },
    submittedOrderRef: null,
    hasHeldPremium: false,
  },
  // Lifetime totals: pruning and deletion never lower them.
  counters: {
    timedSolveCount: 0,
    sub120SolveCount: 0,
    sub60SolveCount: 0,
    sub30SolveCount: 0,
    solverRunCount: 0,
    drillCount: 0,
    completedSubstepCount: 0,
    completedChallengeCount: 0,
    answerCount: 0,
    correctAnswerCount: 0,
    quizSessionCount: 0,
    perfectQuizSessionCount: 0,
  },
  solver: { draft: null, methodId: null, stepIndex: 0 },
  timer: {
    sessions: [createTimerSession(DEFAULT_SESSION_ID, 'Main')],
    activeSessionId: DEFAULT_SESSION_ID,
    isPruningDisabled: false,
  },
  favorites: [],
  finishedQuizCategories: [],

  // Keyed by lesson id, date and achievement id.
  lessonProgress: {},
  dailyChallenges: {},
  achievementProgress: {},

  // Chunked lists; `solves` has one per timer session id.
  solves: { [DEFAULT_SESSION_ID]: [] },
  drillSolves: [],
  solverRuns: [],
  quizAttempts: [],
};

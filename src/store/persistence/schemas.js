import { z } from 'zod';
import { INITIAL_STATE } from '../initialState';

const count = z.int().nonnegative();
const timestamp = z.iso.datetime();
const facelets = z.string().length(54);

const timer = z
  .object({
    sessions: z.array(
      z.object({ id: z.string().min(1), name: z.string(), prunedBestMs: count.nullable() }),
    ),
    activeSessionId: z.string(),
    isPruningDisabled: z.boolean(),
  })
  .refine(({ sessions, activeSessionId }) => sessions.some(({ id }) => id === activeSessionId));

const grant = z.object({ orderRef: z.string().nullish(), verifiedAt: timestamp });

const PAYLOAD_FIELDS_BY_TYPE = {
  timed_solve: { scramble: z.string(), targetMs: z.number().positive() },
  quiz: { questionIds: z.array(z.string()) },
  identify: {
    cases: z.array(z.object({ algorithmId: z.string(), distractorIds: z.array(z.string()) })),
  },
};

const challenge = z.discriminatedUnion(
  'type',
  Object.entries(PAYLOAD_FIELDS_BY_TYPE).map(([type, payloadFields]) =>
    z.object({
      date: z.iso.date(),
      type: z.literal(type),
      payload: z.object(payloadFields),
      attemptCount: count,
      isGoalMet: z.boolean(),
      completedAt: timestamp.nullable(),
    }),
  ),
);

/** The slices that are stored whole. */
export const SLICE_SCHEMAS = {
  profile: z.object({
    xp: count,
    level: count,
    streak: count,
    longestStreak: count,
    lastActiveDate: z.iso.date().nullable(),
    theme: z.string(),
    haptics: z.boolean(),
    inspection: z.boolean(),
    speed: z.number().positive(),
    randomStateScrambles: z.boolean(),
  }),
  entitlement: z.object({
    premium: z.boolean(),
    verifiedAt: timestamp.nullable(),
    grants: z.object({ store: grant.nullish(), account: grant.nullish() }),
    hasHeldPremium: z.boolean(),
    userId: z.string().nullish(),
    email: z.string().nullish(),
    orderRef: z.string().nullish(),
    submittedOrderRef: z.string().nullish(),
  }),
  counters: z.record(z.enum(Object.keys(INITIAL_STATE.counters)), count),
  solver: z.object({
    draft: z.object({ facelets, scramble: z.string().nullable() }).nullable(),
    methodId: z.string().nullable(),
    stepIndex: count,
  }),
  timer,
  favorites: z.array(z.object({ algorithmId: z.string(), createdAt: timestamp })),
  finishedQuizCategories: z.array(z.string()),
  lessonProgress: z.record(
    z.string(),
    z.object({
      lessonId: count,
      substepIndex: count,
      completedSubstepIds: z.array(z.string()),
      openedAt: timestamp.nullable(),
      completedAt: timestamp.nullable(),
      quizBest: count,
    }),
  ),
  dailyChallenges: z.record(z.iso.date(), challenge),
  achievementProgress: z.record(
    z.string(),
    z.object({ achievementId: z.string(), value: count, unlockedAt: timestamp.nullable() }),
  ),
};

const solve = z.object({
  id: z.string(),
  timeMs: count,
  penalty: z.enum(['none', 'plus2', 'dnf']),
  scramble: z.string(),
  createdAt: timestamp,
  source: z.enum(['timer', 'challenge']),
});

/** The items of the slices that are stored in chunks. */
export const ITEM_SCHEMAS = {
  solves: solve,
  drillSolves: solve.extend({ source: z.literal('drill'), algorithmId: z.string() }),
  solverRuns: z.object({
    id: z.string(),
    start: facelets,
    solution: z.string(),
    moveCount: count,
    createdAt: timestamp,
  }),
  quizAttempts: z.object({
    id: z.string(),
    questionId: z.string(),
    category: z.string(),
    correct: z.boolean(),
    answeredAt: timestamp,
  }),
};

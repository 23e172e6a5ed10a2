// A date is a local calendar date, as `YYYY-MM-DD`.
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import { subDays } from 'date-fns/subDays';
import { createSeededRandom, shuffleArray } from '../cube/random';
import { generateMoveScramble } from '../cube/scramble';
import { computeChallengeTargetMs } from './challengeTarget';
import {
  IDENTIFY_CASE_COUNT,
  createIdentifyQuestion,
  isCaseBundled,
  pickIdentifyCases,
} from './identifyCases';
import { formatLocalDate } from './localDate';
import { QUESTIONS_BY_CATEGORY, QUIZ_QUESTIONS } from './quizQuestions';
import { getEffectiveTimeMs } from './solveTime';

const CHALLENGE_TYPES = ['timed_solve', 'quiz', 'identify'];
const EPOCH_DATE = '1970-01-01';

export const QUIZ_SET_QUESTION_COUNT = 5;
export const REQUIRED_CORRECT_COUNT_BY_TYPE = { quiz: 4, identify: IDENTIFY_CASE_COUNT };

/** Each cycle of three days has all three types, in a seeded order. */
export const getChallengeType = (date) => {
  const dayIndex = differenceInCalendarDays(parseISO(date), parseISO(EPOCH_DATE));
  const cycleIndex = Math.floor(dayIndex / CHALLENGE_TYPES.length);
  const cycleTypes = shuffleArray(CHALLENGE_TYPES, createSeededRandom(cycleIndex));
  return cycleTypes[dayIndex - cycleIndex * CHALLENGE_TYPES.length];
};

export const getDailyScramble = (date) => generateMoveScramble(createSeededRandom(date));

const pickQuizSetIds = (random) =>
  shuffleArray(Object.values(QUESTIONS_BY_CATEGORY), random)
    .slice(0, QUIZ_SET_QUESTION_COUNT)
    .map((questions) => shuffleArray(questions, random)[0].id);

const PAYLOAD_FACTORY_BY_TYPE = {
  timed_solve: (date, recentSolves) => ({
    scramble: getDailyScramble(date),
    targetMs: computeChallengeTargetMs(recentSolves),
  }),
  quiz: (date) => ({ questionIds: pickQuizSetIds(createSeededRandom(date)) }),
  identify: (date) => ({ cases: pickIdentifyCases(createSeededRandom(date)) }),
};

/** The result depends on `date` alone, except `targetMs`, which follows `recentSolves`. */
export const createDailyChallenge = (date, recentSolves) => {
  const type = getChallengeType(date);
  const payload = PAYLOAD_FACTORY_BY_TYPE[type](date, recentSolves);
  return { date, type, payload };
};

const isQuestionBundled = (questionId) => QUIZ_QUESTIONS.some(({ id }) => id === questionId);

/** False when a content update has removed a question or an algorithm that `payload` refers to. */
export const isChallengeBundled = ({ payload: { questionIds = [], cases = [] } }) =>
  questionIds.every(isQuestionBundled) && cases.every(isCaseBundled);

/** Returns the questions of a `quiz` or `identify` challenge. */
export const getChallengeQuestions = ({ type, payload }) =>
  type === 'identify'
    ? payload.cases.map(createIdentifyQuestion)
    : QUIZ_QUESTIONS.filter(({ id }) => payload.questionIds.includes(id));

export const isUnderTarget = (solve, targetMs) => getEffectiveTimeMs(solve) < targetMs;

/** `record` is the stored challenge, or undefined for one that was never opened. */
export const getChallengeStatus = (record) => {
  if (record?.completedAt) return 'completed';
  if (record?.isGoalMet) return 'goalMet';
  return record?.attemptCount > 0 ? 'attempted' : 'new';
};

/** Returns the `dayCount` dates before `date`, newest first. */
export const listPreviousDates = (date, dayCount) =>
  Array.from({ length: dayCount }, (_, index) =>
    formatLocalDate(subDays(parseISO(date), index + 1)),
  );

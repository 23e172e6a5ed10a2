// Each activity takes its repetition index and returns the actions that the screens dispatch for
// one repetition on the free tier.
import { addDays } from 'date-fns/addDays';
import { createSolveAction } from '../../../test/actions';
import algorithms from '../../content/algorithms.json';
import { SOLVED_FACELETS, applyNotation } from '../../cube/facelets';
import { createDailyChallenge } from '../../domain/dailyChallenge';
import { canDrillAlgorithm, canOpenAlgorithm } from '../../domain/freeTier';
import { LESSONS } from '../../domain/lessons';
import { formatLocalDate } from '../../domain/localDate';
import { QUESTIONS_BY_CATEGORY } from '../../domain/quizQuestions';
import { SESSION_QUESTION_COUNT } from '../../domain/quizSession';

const FIRST_DAY = new Date('2027-01-08T12:00');
const DRILL_REPETITION_COUNT = 5;
const QUIZ_CATEGORIES = Object.keys(QUESTIONS_BY_CATEGORY);
const FREE_ALGORITHMS = algorithms.filter((algorithm) => canOpenAlgorithm(algorithm, false));
const FREE_DRILL_ALGORITHM = algorithms.find((algorithm) => canDrillAlgorithm(algorithm, false));

const createAnswerActions = (questions, lessonId) =>
  questions.map(({ id, category }) => ({
    type: 'quizAnswered',
    questionId: id,
    category,
    correct: true,
    lessonId,
  }));

const createSubstepActions = ({ id: lessonId, substeps }) =>
  substeps.map(({ id }) => ({ type: 'substepCompleted', lessonId, substepId: id }));

export const completeSubstep = (index) => [LESSONS.flatMap(createSubstepActions)[index]];

export const completeLesson = (index) => {
  const lesson = LESSONS[index];
  return [
    ...createSubstepActions(lesson),
    ...createAnswerActions(lesson.quiz, lesson.id),
    { type: 'lessonQuizFinished', lessonId: lesson.id, correctCount: lesson.quiz.length },
  ];
};

export const runSolver = () => [
  {
    type: 'solverRunRecorded',
    start: applyNotation(SOLVED_FACELETS, 'R U'),
    solution: "U' R'",
    moveCount: 2,
  },
];

export const createSolveActivity = (timeMs) => () => [createSolveAction(timeMs)];

export const solveOnDay = (dayIndex) => [
  createSolveAction(150_000, { timestamp: addDays(FIRST_DAY, dayIndex) }),
];

export const finishDrill = () => {
  const algorithmId = FREE_DRILL_ALGORITHM.id;
  return [
    ...Array(DRILL_REPETITION_COUNT).fill(createSolveAction(900, { source: 'drill', algorithmId })),
    { type: 'drillFinished', algorithmId },
  ];
};

export const favoriteFreeAlgorithm = (index) => [
  { type: 'favoriteToggled', algorithmId: FREE_ALGORITHMS[index].id },
];

export const finishPerfectQuiz = (index) => {
  const category = QUIZ_CATEGORIES[index % QUIZ_CATEGORIES.length];
  const questions = QUESTIONS_BY_CATEGORY[category].slice(0, SESSION_QUESTION_COUNT);
  const score = { correctCount: questions.length, questionCount: questions.length };
  return [...createAnswerActions(questions), { type: 'quizSessionFinished', category, ...score }];
};

export const completeChallenge = (dayIndex) => {
  const timestamp = addDays(FIRST_DAY, dayIndex);
  const date = formatLocalDate(timestamp);
  return [
    { type: 'challengeOpened', challenge: createDailyChallenge(date, []), timestamp },
    { type: 'challengeAttempted', date, isGoalMet: true, timestamp },
    { type: 'challengeCompleted', date, timestamp },
  ];
};

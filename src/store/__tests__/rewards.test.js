import {
  createImportAction,
  createSolveAction,
  createStreakActions,
  getTimestampDaysAgo,
} from '../../../test/actions';
import { buildState } from '../../../test/buildState';
import { formatLocalDate } from '../../domain/localDate';

const SUBSTEP = { type: 'substepCompleted', lessonId: 1, substepId: 'centers' };
const QUIZ_SESSION = {
  type: 'quizSessionFinished',
  category: 'notation',
  correctCount: 7,
  questionCount: 10,
};
const DRILL_SOLVE = createSolveAction(4000, { source: 'drill', algorithmId: 'right-trigger' });

const createLessonQuizAction = (correctCount) => ({
  type: 'lessonQuizFinished',
  lessonId: 1,
  correctCount,
});

const createAnswerAction = (fields) => ({
  type: 'quizAnswered',
  questionId: 'notation-1',
  category: 'notation',
  ...fields,
});

const createChallengeActions = ({ dayCountAgo = 0, isGoalMet = true } = {}) => {
  const date = formatLocalDate(getTimestampDaysAgo(dayCountAgo));
  const payload = { scramble: 'R U', targetMs: 60_000 };
  const solve = { timeMs: 50_000, penalty: 'none', scramble: payload.scramble };
  return [
    { type: 'challengeOpened', challenge: { date, type: 'timed_solve', payload } },
    { type: 'challengeAttempted', date, isGoalMet, solve },
    { type: 'challengeCompleted', date },
  ];
};

describe('XP', () => {
  it.each([
    [10, 'a sub-step, however often it is completed', [SUBSTEP, SUBSTEP]],
    [0, 'a lesson quiz with 3 correct', [createLessonQuizAction(3)]],
    [50, 'a lesson quiz passed on a retry', [3, 4].map(createLessonQuizAction)],
    [50, 'a lesson quiz, however often it is passed', [4, 2, 5].map(createLessonQuizAction)],
    [5, 'a correct answer', [createAnswerAction({ correct: true })]],
    [0, 'a wrong answer', [createAnswerAction({ correct: false })]],
    [0, 'an answer in a lesson quiz', [createAnswerAction({ correct: true, lessonId: 1 })]],
    [2, 'a timed solve', [createSolveAction(20_000)]],
    [0, 'a drill time', [DRILL_SOLVE]],
    [0, 'imported solves', [createImportAction(3)]],
    [
      42,
      'a timed challenge and its solve, however often',
      [...createChallengeActions(), ...createChallengeActions()],
    ],
    [42, 'a past timed challenge and its solve', createChallengeActions({ dayCountAgo: 3 })],
    [2, 'a timed challenge whose goal is missed', createChallengeActions({ isGoalMet: false })],
  ])('awards %i for %s', (expectedXp, _, actions) => {
    expect(buildState(actions).profile.xp).toBe(expectedXp);
  });

  it('raises the stored level with the XP', () => {
    const answers = Array(20).fill(createAnswerAction({ correct: true }));
    expect(buildState(answers).profile).toMatchObject({ xp: 100, level: 2 });
  });
});

describe('a streak of 4 that was last active yesterday', () => {
  const getStreakAfter = (actions) =>
    buildState([...createStreakActions(4), ...actions]).profile.streak;

  it.each([
    ['a timed solve', [createSolveAction(20_000)]],
    ['a quiz session', [QUIZ_SESSION]],
    ['a failed lesson quiz', [createLessonQuizAction(1)]],
    ['the challenge of today', createChallengeActions()],
    ['several activities', [QUIZ_SESSION, createSolveAction(20_000)]],
  ])('becomes 5 after %s', (_, actions) => {
    expect(getStreakAfter(actions)).toBe(5);
  });

  it.each([
    ['a past challenge and its solve', createChallengeActions({ dayCountAgo: 3 })],
    ['a single answer', [createAnswerAction({ correct: true })]],
    ['a drill', [DRILL_SOLVE, { type: 'drillFinished', algorithmId: 'right-trigger' }]],
    ['an import', [createImportAction(3)]],
  ])('stays 4 after %s', (_, actions) => {
    expect(getStreakAfter(actions)).toBe(4);
  });
});

describe('the sub-60 achievement', () => {
  const getProgressAfter = (action) => buildState([action]).achievementProgress['sub-60'];

  it('is unlocked by 59.997 s', () => {
    expect(getProgressAfter(createSolveAction(59_997)).unlockedAt).not.toBeNull();
  });

  it.each([
    ['exactly 60 s', createSolveAction(60_000)],
    ['59 s with a +2', createSolveAction(59_000, { penalty: 'plus2' })],
    ['a DNF', createSolveAction(20_000, { penalty: 'dnf' })],
    ['an accidental stop', createSolveAction(200)],
    ['a drill time', DRILL_SOLVE],
    ['an imported solve', createImportAction(1)],
  ])('ignores %s', (_, action) => {
    expect(getProgressAfter(action)).toBeUndefined();
  });
});

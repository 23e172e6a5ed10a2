import { buildState } from '../../../test/buildState';
import achievements from '../../content/achievements.json';
import { findNewUnlocks } from '../../domain/achievements';
import {
  favoriteFreeAlgorithm,
  completeChallenge,
  completeLesson,
  completeSubstep,
  createSolveActivity,
  finishDrill,
  finishPerfectQuiz,
  runSolver,
  solveOnDay,
} from './userActivities';

// [achievementId, repetitionCount, activity]
const SCENARIOS = [
  ['first-lesson', 1, completeLesson],
  ['fifteen-substeps', 15, completeSubstep],
  ['five-lessons', 5, completeLesson],
  ['perfect-lesson-quizzes', 3, completeLesson],
  ['all-lessons', 10, completeLesson],
  ['first-solver-run', 1, runSolver],
  ['first-solve', 1, createSolveActivity(150_000)],
  ['hundred-solves', 100, createSolveActivity(150_000)],
  ['sub-120', 1, createSolveActivity(119_990)],
  ['sub-60', 1, createSolveActivity(59_990)],
  ['sub-30', 1, createSolveActivity(29_990)],
  ['first-drill', 1, finishDrill],
  ['ten-drills', 10, finishDrill],
  ['fifty-drills', 50, finishDrill],
  ['five-favorites', 5, favoriteFreeAlgorithm],
  ['first-challenge', 1, completeChallenge],
  ['first-quiz', 1, finishPerfectQuiz],
  ['perfect-quiz', 1, finishPerfectQuiz],
  ['all-quiz-categories', 7, finishPerfectQuiz],
  ['fifty-correct', 5, finishPerfectQuiz],
  ['two-fifty-correct', 25, finishPerfectQuiz],
  ['streak-3', 3, solveOnDay],
  ['streak-7', 7, solveOnDay],
  ['streak-30', 30, solveOnDay],
  ['streak-100', 100, solveOnDay],
  ['level-5', 20, finishPerfectQuiz],
  ['thirty-challenges', 30, completeChallenge],
  ['thousand-solves', 1000, createSolveActivity(150_000)],
  ['level-20', 380, finishPerfectQuiz],
];

describe('achievements on the free tier', () => {
  it('has one scenario per achievement', () => {
    expect(SCENARIOS.map(([id]) => id)).toEqual(achievements.map(({ id }) => id));
  });

  it.each(SCENARIOS)(
    'unlocks %s at repetition %i',
    (achievementId, repetitionCount, createActions) => {
      const repetitions = Array.from({ length: repetitionCount }, (_, index) =>
        createActions(index),
      );
      const previousState = buildState(repetitions.slice(0, -1).flat());

      const state = buildState(repetitions.at(-1), previousState);

      const unlocks = findNewUnlocks(previousState.achievementProgress, state.achievementProgress);
      expect(unlocks.map(({ id }) => id)).toContain(achievementId);
    },
  );
});

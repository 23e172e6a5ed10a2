import { applyNotation, YELLOW_TOP_FACELETS } from '../../cube/facelets';
import { LESSONS } from '../../domain/lessons';
import { QUESTIONS_BY_CATEGORY, QUIZ_QUESTIONS } from '../../domain/quizQuestions';
import { STAGE_GOALS } from '../../domain/stageGoals';
import { LESSON_QUIZ_MAX_SCORE, LESSON_QUIZ_PASS_SCORE } from '../../domain/xp';
import { listNotations } from './quizText';

const QUESTIONS = LESSONS.flatMap((lesson) => lesson.quiz);

describe.each(LESSONS)('the quiz of lesson $order', ({ quiz }) => {
  it(`has ${LESSON_QUIZ_MAX_SCORE} questions`, () => {
    expect(quiz).toHaveLength(LESSON_QUIZ_MAX_SCORE);
  });

  it.each([
    ['longest', Math.max],
    ['shortest', Math.min],
  ])('cannot be passed by picking the %s choice, even when every tie is won', (_, getExtreme) => {
    const guessedQuestions = quiz.filter(({ choices, answerIndex }) => {
      const lengths = choices.map((choice) => choice.length);
      return lengths[answerIndex] === getExtreme(...lengths);
    });
    expect(guessedQuestions.length).toBeLessThan(LESSON_QUIZ_PASS_SCORE);
  });
});

describe('lesson questions', () => {
  it('have ids that no other question has', () => {
    const ids = [...QUESTIONS, ...QUIZ_QUESTIONS].map(({ id }) => id);
    expect(new Set(ids).size).toBe(ids.length);
  });

  it('belong to a quiz category', () => {
    expect(QUESTIONS.filter(({ category }) => !QUESTIONS_BY_CATEGORY[category])).toEqual([]);
  });

  it('have 4 distinct choices', () => {
    expect(QUESTIONS.filter(({ choices }) => new Set(choices).size !== 4)).toEqual([]);
  });

  it.each(QUESTIONS.filter(({ figure }) => figure))(
    '$id has exactly one choice that reaches the goal of its figure',
    ({ figure, choices, choiceMoves = choices.flatMap(listNotations), answerIndex }) => {
      const correctMoves = choiceMoves.filter((moves) =>
        STAGE_GOALS[figure.stageId](applyNotation(YELLOW_TOP_FACELETS, `${figure.setup} ${moves}`)),
      );
      expect(correctMoves).toEqual([choiceMoves[answerIndex]]);
    },
  );
});

import { SOLVED_FACELETS } from '../../cube/facelets';
import { parseSequence } from '../../cube/notation';
import { EDGE_FACELET_INDEXES } from '../../cube/pieces';
import { QUESTIONS_BY_CATEGORY, QUIZ_QUESTIONS } from '../../domain/quizQuestions';
import { STAGE_GOALS, STAGE_IDS, WHITE } from '../../domain/stageGoals';
import { PROOF_BY_TOPIC, applyAll } from './quizProofs';
import { listNotations } from './quizText';

const VISIBLE_FACES_BY_VIEW = { corner: 'UFR', below: 'DFR' };

const getTopic = ({ id }) => id.replace(/-\d+$/, '');

/** Returns the expected score of picking at random among the choices of the extreme length. */
const computeGuessingScore = (questions, getExtreme) => {
  const scores = questions.map(({ choices, answerIndex }) => {
    const extremeLength = getExtreme(...choices.map((choice) => choice.length));
    const guesses = choices.filter((choice) => choice.length === extremeLength);
    return guesses.includes(choices[answerIndex]) ? 1 / guesses.length : 0;
  });
  return scores.reduce((sum, score) => sum + score) / questions.length;
};

describe.each(Object.entries(QUESTIONS_BY_CATEGORY))('category %s', (category, questions) => {
  it('has at least 30 questions', () => {
    expect(questions.length).toBeGreaterThanOrEqual(30);
  });

  it('holds only its own questions', () => {
    expect(questions.filter((question) => question.category !== category)).toEqual([]);
  });

  it.each([
    ['longest', Math.max],
    ['shortest', Math.min],
  ])('scores within 15 points of chance when the %s choice is picked', (_, getExtreme) => {
    expect(Math.abs(computeGuessingScore(questions, getExtreme) - 0.25)).toBeLessThan(0.15);
  });
});

describe('all questions', () => {
  it.each(['id', 'prompt', 'explanation'])('have a distinct %s', (field) => {
    const values = QUIZ_QUESTIONS.map((question) => question[field]);
    expect(values.filter((value, index) => values.indexOf(value) !== index)).toEqual([]);
  });

  it('have 4 distinct choices', () => {
    expect(QUIZ_QUESTIONS.filter(({ choices }) => new Set(choices).size !== 4)).toEqual([]);
  });

  it('have an answerIndex within their choices', () => {
    expect(QUIZ_QUESTIONS.filter(({ choices, answerIndex }) => !choices[answerIndex])).toEqual([]);
  });

  it('have only valid notation between backticks', () => {
    const notations = QUIZ_QUESTIONS.flatMap(({ prompt, choices, explanation }) =>
      [prompt, ...choices, explanation].flatMap(listNotations),
    );
    expect(() => notations.forEach(parseSequence)).not.toThrow();
  });
});

describe.each(Object.entries(PROOF_BY_TOPIC))('topic %s', (topic, isCorrectChoice) => {
  const questions = QUIZ_QUESTIONS.filter((question) => getTopic(question) === topic);

  it.each(questions)('$id has exactly one correct choice on the cube model', (question) => {
    const correctChoices = question.choices.filter((choice) => isCorrectChoice(choice, question));
    expect(correctChoices).toEqual([question.choices[question.answerIndex]]);
  });
});

describe('Next Step figures', () => {
  const questions = QUESTIONS_BY_CATEGORY.next_step.filter(({ figure }) => figure.stageId);

  it.each(questions)('$id is dimmed for its first unfinished stage', ({ figure }) => {
    const facelets = applyAll(figure.setup);
    expect(STAGE_IDS.find((stageId) => !STAGE_GOALS[stageId](facelets))).toBe(figure.stageId);
  });

  it.each(questions.filter(({ figure }) => figure.stageId === 'daisy'))(
    '$id shows the white facelet of the edge that is not a petal',
    ({ figure }) => {
      const facelets = applyAll(figure.setup);
      const whiteFace = EDGE_FACELET_INDEXES.flat()
        .filter((faceletIndex) => facelets[faceletIndex] === WHITE)
        .map((faceletIndex) => SOLVED_FACELETS[faceletIndex])
        .find((face) => face !== 'U');
      expect(VISIBLE_FACES_BY_VIEW[figure.view]).toContain(whiteFace);
    },
  );
});

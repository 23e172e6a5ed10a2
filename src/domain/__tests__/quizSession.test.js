import { createSeededRandom } from '../../cube/random';
import { pickSessionQuestions, shuffleChoices } from '../quizSession';

const QUESTIONS = Array.from({ length: 30 }, (_, index) => ({ id: `question-${index}` }));
const SEEDS = Array.from({ length: 40 }, (_, seed) => seed);

const createAttempts = (questions, correct) =>
  questions.map(({ id }) => ({ questionId: id, correct }));

const pickQuestions = (attempts, seed = 1) =>
  pickSessionQuestions(QUESTIONS, attempts, createSeededRandom(seed));

describe('pickSessionQuestions', () => {
  it('returns 10 questions without repeats', () => {
    const questions = pickQuestions([]);

    expect([questions.length, new Set(questions).size]).toEqual([10, 10]);
  });

  it('picks different unseen questions for different seeds', () => {
    expect(new Set(pickQuestions([], 1))).not.toEqual(new Set(pickQuestions([], 2)));
  });

  it('prefers missed questions to unseen ones', () => {
    const missedQuestions = QUESTIONS.slice(0, 6);

    expect(pickQuestions(createAttempts(missedQuestions, false))).toEqual(
      expect.arrayContaining(missedQuestions),
    );
  });

  it('prefers unseen questions to correctly answered ones', () => {
    const attempts = createAttempts(QUESTIONS.slice(0, 20), true);

    expect(new Set(pickQuestions(attempts))).toEqual(new Set(QUESTIONS.slice(20)));
  });

  it('stops preferring a missed question once it is answered correctly', () => {
    const attempts = [false, true].flatMap((correct) => createAttempts([QUESTIONS[0]], correct));

    expect(pickQuestions(attempts)).not.toContain(QUESTIONS[0]);
  });

  it('returns the least recently answered questions when all are mastered', () => {
    const attempts = createAttempts([...QUESTIONS, ...QUESTIONS.slice(0, 10)], true);

    expect(new Set(pickQuestions(attempts))).toEqual(new Set(QUESTIONS.slice(10, 20)));
  });
});

describe('shuffleChoices', () => {
  const question = { choices: ['R', 'U', 'F', 'D'], answerIndex: 2 };
  const shuffledQuestions = SEEDS.map((seed) => shuffleChoices(question, createSeededRandom(seed)));

  it('keeps answerIndex on the correct choice', () => {
    const answers = shuffledQuestions.map(({ choices, answerIndex }) => choices[answerIndex]);

    expect(new Set(answers)).toEqual(new Set(['F']));
  });

  it('moves the correct choice to every index', () => {
    const answerIndexes = shuffledQuestions.map(({ answerIndex }) => answerIndex);

    expect(new Set(answerIndexes)).toEqual(new Set([0, 1, 2, 3]));
  });
});

// Every function takes quiz attempts oldest first.
import { shuffleArray } from '../cube/random';

export const SESSION_QUESTION_COUNT = 10;

/** Partitions `questions` by their latest attempt. `mastered` is ordered oldest attempt first. */
export const partitionQuestions = (questions, attempts) => {
  const latestIndexById = new Map(attempts.map(({ questionId }, index) => [questionId, index]));
  const getLatestResult = ({ id }) => attempts[latestIndexById.get(id)]?.correct;

  return {
    missed: questions.filter((question) => getLatestResult(question) === false),
    unseen: questions.filter((question) => getLatestResult(question) === undefined),
    mastered: questions
      .filter((question) => getLatestResult(question) === true)
      .sort((first, second) => latestIndexById.get(first.id) - latestIndexById.get(second.id)),
  };
};

/** Takes missed questions first, then unseen ones, then the least recent, and shuffles them. */
export const pickSessionQuestions = (questions, attempts, random) => {
  const { missed, unseen, mastered } = partitionQuestions(
    shuffleArray(questions, random),
    attempts,
  );
  return shuffleArray([...missed, ...unseen, ...mastered].slice(0, SESSION_QUESTION_COUNT), random);
};

/** Returns `question` with its choices shuffled and `answerIndex` updated to match. */
export const shuffleChoices = (question, random) => {
  const choices = shuffleArray(question.choices, random);
  const answerIndex = choices.indexOf(question.choices[question.answerIndex]);
  return { ...question, choices, answerIndex };
};

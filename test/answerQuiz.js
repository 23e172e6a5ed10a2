import { screen } from '@testing-library/react-native';
import { getSpokenText } from '../src/utils/inlineNotation';
import { pressButton } from './renderApp';

/** Returns the member of `questions` that the visible QuizRunner shows. */
export const getVisibleQuestion = (questions) => {
  const labels = screen.getAllByRole('heading').map((heading) => heading.props['aria-label']);
  return questions.find(({ prompt }) => labels.includes(getSpokenText(prompt)));
};

/** Answers the visible question and resolves to it. */
export const answerQuestion = async (questions, isCorrect) => {
  const question = getVisibleQuestion(questions);
  const choice = question.choices.find(
    (_, index) => (index === question.answerIndex) === isCorrect,
  );
  await pressButton(getSpokenText(choice));
  return question;
};

/** Plays a whole quiz, with the first `correctCount` answers correct. Resolves to its questions. */
export const answerQuiz = async (questions, { questionCount, correctCount = questionCount }) => {
  const askedQuestions = [];
  for (let index = 0; index < questionCount; index += 1) {
    askedQuestions.push(await answerQuestion(questions, index < correctCount));
    await pressButton(/^(Next question|See result)$/);
  }
  return askedQuestions;
};

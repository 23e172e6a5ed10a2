import { getSpokenText } from '../../src/utils/inlineNotation';
import { tapButton } from './touch';

const getVisibleQuestion = async (page, questions) => {
  const labels = await page
    .getByRole('heading')
    .evaluateAll((headings) => headings.map((heading) => heading.ariaLabel));
  return questions.find(({ prompt }) => labels.includes(getSpokenText(prompt)));
};

/**
 * Correctly answers every question of the visible QuizRunner, which draws on `questions`.
 * `pressButton(page, name)` presses each choice and each button that follows it.
 */
export const answerQuiz = async (page, questions, questionCount, pressButton = tapButton) => {
  for (let number = 1; number <= questionCount; number += 1) {
    await page.getByRole('progressbar', { name: `Question ${number} of` }).waitFor();
    const { choices, answerIndex } = await getVisibleQuestion(page, questions);
    await pressButton(page, getSpokenText(choices[answerIndex]));
    await pressButton(page, number === questionCount ? 'See result' : 'Next question');
  }
};

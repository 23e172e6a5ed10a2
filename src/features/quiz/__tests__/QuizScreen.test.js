import { screen } from '@testing-library/react-native';
import { answerQuestion } from '../../../../test/answerQuiz';
import { openTab, pressButton, renderApp } from '../../../../test/renderApp';
import { seedStorage } from '../../../../test/seedStorage';
import { QUESTIONS_BY_CATEGORY } from '../../../domain/quizQuestions';

const { concepts } = QUESTIONS_BY_CATEGORY;

/** `results` are the stored results of the first Concepts questions. */
const renderQuizTab = async (results = []) => {
  await seedStorage(
    results.map((correct, index) => ({
      type: 'quizAnswered',
      questionId: concepts[index].id,
      category: 'concepts',
      correct,
    })),
  );
  await renderApp();
  await openTab('Quiz');
};

beforeEach(() => jest.useFakeTimers());

describe('Quiz tab', () => {
  it('shows 7 unplayed categories on a fresh install', async () => {
    await renderQuizTab();

    expect(screen.getAllByRole('button', { name: /, not played yet$/ })).toHaveLength(7);
  });

  it('shows the accuracy of a played category', async () => {
    await renderQuizTab([true, true, false]);

    expect(screen.getByRole('button', { name: 'Concepts, 67% accuracy' })).toBeVisible();
  });

  it('counts the missed questions of a category', async () => {
    await renderQuizTab([true, false, false]);

    expect(screen.getByText('2 to try again')).toBeVisible();
  });

  it('counts correctly answered questions as mastered', async () => {
    await renderQuizTab([true, true, false]);

    expect(screen.getByText(/^2 of \d+$/)).toBeVisible();
  });

  it('keeps the answers of an abandoned session', async () => {
    await renderQuizTab();

    await pressButton('Concepts, not played yet');
    await answerQuestion(concepts, true);
    await pressButton('Go back');

    expect(screen.getByRole('button', { name: 'Concepts, 100% accuracy' })).toBeVisible();
  });
});

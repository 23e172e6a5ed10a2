import { screen } from '@testing-library/react-native';
import { createSolveAction, createStreakActions } from '../../../../test/actions';
import { pressButton, renderApp } from '../../../../test/renderApp';
import { seedStorage } from '../../../../test/seedStorage';

const ANSWER = { type: 'quizAnswered', questionId: 'notation-1', category: 'notation' };

beforeEach(async () => {
  await seedStorage([
    ...createStreakActions(2),
    createSolveAction(45_678),
    { type: 'lessonQuizFinished', lessonId: 1, correctCount: 4 },
    ...[true, true, true, false].map((correct) => ({ ...ANSWER, correct })),
  ]);
  await renderApp({ route: 'Progress' });
});

it.each([
  'Lessons completed: 1',
  'Best time: 45.67',
  'Daily streak: 3',
  'Quiz accuracy: 75%',
  'Cube Cadet: reached at level 1',
  'Cube Master: starts at level 20',
  'Minute Breaker, unlocked',
])('shows "%s"', (label) => {
  expect(screen.getByLabelText(label)).toBeVisible();
});

it('shows the trend of the solves', () => {
  expect(screen.getByRole('img', { name: /last 3 solves/ })).toBeVisible();
});

it('shows all 29 achievements', () => {
  expect(screen.getAllByRole('button', { name: /, (unlocked|\d+ of [\d,]+)$/ })).toHaveLength(29);
});

it('says how to earn a pressed achievement', async () => {
  await pressButton('Century, 3 of 100');

  expect(screen.getByText('Time 100 solves.')).toBeVisible();
});

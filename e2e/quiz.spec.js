import { addDays } from 'date-fns/addDays';
import { QUIZ_QUESTIONS } from '../src/domain/quizQuestions';
import { createSolveAction, createStreakActions } from '../test/actions';
import { doubleTapButton } from './support/doubleTap';
import { expect, test } from './support/fixtures';
import { answerQuiz } from './support/quiz';
import { seedUserData } from './support/seedUserData';
import { openTab, tapButton } from './support/touch';

test('a quiz two days after the last activity resets the streak to 1', async ({ page }) => {
  await seedUserData(page, [...createStreakActions(4), createSolveAction(150_000)]);
  await page.goto('/');
  await expect(page.getByText('5-day streak')).toBeVisible();

  await page.clock.setSystemTime(addDays(new Date(), 2));
  await openTab(page, 'Quiz');
  await tapButton(page, 'Notation, not played yet');
  await answerQuiz(page, QUIZ_QUESTIONS, 10);
  await tapButton(page, 'Done');
  await openTab(page, 'Home');

  await expect(page.getByText('1-day streak')).toBeVisible();
});

test('a double tap acts once throughout a quiz on a small screen', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto('/');
  await openTab(page, 'Quiz');
  await tapButton(page, 'Next Step, not played yet');

  await answerQuiz(page, QUIZ_QUESTIONS, 10, doubleTapButton);

  await expect(page.getByLabel('10 of 10 correct')).toBeVisible();
});

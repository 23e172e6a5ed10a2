import { QUIZ_QUESTIONS } from '../src/domain/quizQuestions';
import { createSolveAction } from '../test/actions';
import { expect, test } from './support/fixtures';
import { answerQuiz } from './support/quiz';
import { seedUserData } from './support/seedUserData';
import { tapButton } from './support/touch';

// On a quiz date only Complete can extend the streak; a timed attempt is an activity itself.
const QUIZ_CHALLENGE_DATE = '2027-01-09';
const ACTIVE_DATES = ['2027-01-05', '2027-01-06', '2027-01-07', '2027-01-08'];

test('completing the daily challenge extends a streak of 4 to 5', async ({ page }) => {
  const streakText = page.getByText(/-day streak$/).filter({ visible: true });
  await page.clock.setSystemTime(new Date(`${QUIZ_CHALLENGE_DATE}T12:00`));
  await seedUserData(
    page,
    ACTIVE_DATES.map((date) => createSolveAction(150_000, { timestamp: `${date}T12:00` })),
  );
  await page.goto('/');
  await tapButton(page, 'Daily challenge');
  await tapButton(page, 'Start');
  await answerQuiz(page, QUIZ_QUESTIONS, 5);
  await expect(streakText).toHaveText('4-day streak');

  await tapButton(page, 'Complete');

  await expect(streakText).toHaveText('5-day streak');
});

import { screen } from '@testing-library/react-native';
import { advanceToMidnight, setLocalDate } from '../../../../test/fakeClock';
import { pressButton, renderApp } from '../../../../test/renderApp';
import { seedStorage } from '../../../../test/seedStorage';
import { createDailyChallenge } from '../../../domain/dailyChallenge';

const DATE = '2027-01-09';
const CHALLENGE_ACTIONS = [
  { type: 'challengeOpened', challenge: createDailyChallenge(DATE, []) },
  { type: 'challengeAttempted', date: DATE, isGoalMet: false },
  { type: 'challengeAttempted', date: DATE, isGoalMet: true },
  { type: 'challengeCompleted', date: DATE },
];

const getCardHint = () =>
  screen.getByRole('button', { name: 'Daily challenge' }).props.accessibilityHint;

describe('DailyChallengeCard', () => {
  beforeEach(() => setLocalDate(DATE));

  it.each([
    ['Earn 40 XP', 1],
    ['Try again', 2],
    ['Ready to complete', 3],
    ['Completed', 4],
  ])('shows "%s" after %i challenge actions', async (expectedStatus, actionCount) => {
    await seedStorage(CHALLENGE_ACTIONS.slice(0, actionCount));

    await renderApp();

    expect(getCardHint()).toBe(`Mixed quiz. ${expectedStatus}`);
  });

  it('changes to the next challenge at midnight', async () => {
    await seedStorage(CHALLENGE_ACTIONS);
    await renderApp();

    await advanceToMidnight();

    expect(getCardHint()).toBe('Name that algorithm. Earn 40 XP');
  });

  it('opens the challenge', async () => {
    await renderApp();

    await pressButton('Daily challenge');

    expect(screen.getByRole('heading', { name: 'Mixed quiz' })).toBeVisible();
  });
});

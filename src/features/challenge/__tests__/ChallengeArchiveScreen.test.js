import { screen } from '@testing-library/react-native';
import { createPremiumAction, createStreakActions } from '../../../../test/actions';
import { setLocalDate } from '../../../../test/fakeClock';
import { pressButton, renderApp } from '../../../../test/renderApp';
import { readStoredState, seedStorage } from '../../../../test/seedStorage';
import { DATE_BY_TYPE, attemptSolve } from './challengeFixtures';

const completePastChallenge = async () => {
  await seedStorage([...createStreakActions(4), createPremiumAction()]);
  await renderApp({ route: 'Challenge' });
  await pressButton('Past challenges');
  await pressButton('Fri 8 January 2027');
  await attemptSolve(60_000);
  await pressButton('Complete');
};

describe('challenge archive', () => {
  beforeEach(() => setLocalDate(DATE_BY_TYPE.identify));

  it('opens the upgrade sheet on the free tier', async () => {
    const { navigation } = await renderApp({ route: 'Challenge' });

    await pressButton('Past challenges');

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'Upgrade',
      params: { reason: 'archive' },
    });
  });

  it('offers no attempt at a past date on the free tier', async () => {
    await renderApp({ route: 'Challenge', params: { date: DATE_BY_TYPE.quiz } });

    expect(screen.getByText('This challenge has ended')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Start' })).toBeNull();
  });

  it('marks a past date once it is completed', async () => {
    await completePastChallenge();

    await pressButton('Done');

    expect(screen.getByRole('button', { name: 'Fri 8 January 2027, completed' })).toBeVisible();
  });

  it('leaves the streak unchanged by a solve and a completion on a past date', async () => {
    await completePastChallenge();

    expect((await readStoredState()).profile).toMatchObject({
      streak: 4,
      lastActiveDate: '2027-01-09',
    });
  });
});

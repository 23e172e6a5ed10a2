import { screen } from '@testing-library/react-native';
import { createSolveActions, createStreakActions } from '../../../../test/actions';
import { advanceToMidnight, setLocalDate } from '../../../../test/fakeClock';
import { pressButton, renderApp } from '../../../../test/renderApp';
import { seedStorage } from '../../../../test/seedStorage';

beforeEach(() => setLocalDate('2027-01-08'));

it('shows the level, the rank and the XP', async () => {
  await seedStorage(createSolveActions(60));

  await renderApp();

  expect(screen.getByLabelText('Level 2, Cube Cadet, 120 XP. 180 to level 3')).toBeVisible();
});

it('shows a streak that was last active yesterday', async () => {
  await seedStorage(createStreakActions(4));

  await renderApp();

  expect(screen.getByText('4-day streak')).toBeVisible();
});

it('ends the streak when midnight passes without an activity', async () => {
  await seedStorage(createStreakActions(4));
  await renderApp();

  await advanceToMidnight();

  expect(screen.getByText('No streak yet')).toBeVisible();
});

it.each([
  ['Solve my cube', 'Solver'],
  ['Time a solve', 'Timer'],
  ['Settings', 'Settings'],
])('navigates from "%s" to the %s route', async (label, expectedRouteName) => {
  const { navigation } = await renderApp();

  await pressButton(label);

  expect(navigation.getCurrentRoute().name).toBe(expectedRouteName);
});

import { fireEventAsync, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { openTab, renderApp } from '../../test/renderApp';
import { timeSolve } from '../../test/timerTouches';

it("keeps a tab's state while another tab is open", async () => {
  await renderApp();
  await openTab('Algorithms');
  await fireEventAsync.changeText(screen.getByRole('searchbox'), 'sune');

  await openTab('Home');
  await openTab('Algorithms');

  expect(screen.getByRole('searchbox')).toHaveDisplayValue('sune');
});

it('selects a tab on touch down', async () => {
  await renderApp();

  await fireEventAsync(screen.getByRole('tab', { name: 'Quiz' }), 'pressIn');

  expect(screen.getByRole('tab', { name: 'Quiz' })).toBeSelected();
});

it('shows a change that happened while the tab was hidden', async () => {
  await renderApp();
  await openTab('Progress');
  await openTab('Timer');
  await timeSolve(12_340);

  await openTab('Progress');

  expect(screen.getByLabelText('Best time: 12.34')).toBeOnTheScreen();
});

it('fades between screens when reduced motion is on', async () => {
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(true);

  const { navigation } = await renderApp({ route: 'History' });

  expect(navigation.getCurrentOptions().animation).toBe('fade');
});

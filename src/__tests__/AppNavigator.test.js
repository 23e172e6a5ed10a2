import { fireEventAsync, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { openTab, renderApp } from '../../test/renderApp';

it("keeps a tab's state while another tab is open", async () => {
  await renderApp();
  await openTab('Algorithms');
  await fireEventAsync.changeText(screen.getByRole('searchbox'), 'sune');

  await openTab('Home');
  await openTab('Algorithms');

  expect(screen.getByRole('searchbox')).toHaveDisplayValue('sune');
});

it('fades between screens when reduced motion is on', async () => {
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(true);

  const { navigation } = await renderApp({ route: 'History' });

  expect(navigation.getCurrentOptions().animation).toBe('fade');
});

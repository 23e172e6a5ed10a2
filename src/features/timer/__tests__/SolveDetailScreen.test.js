import { fireEventAsync, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { createPremiumAction, createSolveAction } from '../../../../test/actions';
import { pressButton, renderApp } from '../../../../test/renderApp';
import { seedStorage } from '../../../../test/seedStorage';

jest.mock('expo-clipboard');
jest.useFakeTimers();

const renderDetail = async (scramble, laterActions = []) => {
  await seedStorage([createSolveAction(12_340, { scramble }), ...laterActions]);
  const { navigation } = await renderApp({ route: 'History' });
  await pressButton(/^Solve 12\.34/);
  return navigation;
};

describe('SolveDetailScreen', () => {
  it('draws the net of the scramble', async () => {
    await renderDetail('R U');

    expect(screen.getByRole('img', { name: /^Unfolded cube/ })).toBeOnTheScreen();
  });

  it.each([
    ['', /^No scramble was saved/],
    ['(1,0) / (3,3)', /not 3×3 notation/],
  ])('explains why the scramble %p has no net', async (scramble, expectedText) => {
    await renderDetail(scramble);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('shows a changed penalty in History', async () => {
    await renderDetail('R U');
    await fireEventAsync.press(screen.getByRole('radio', { name: '+2' }));
    await pressButton('Go back');

    expect(screen.getByRole('button', { name: /^Solve 14\.34, includes \+2/ })).toBeOnTheScreen();
  });

  it('copies the time and the scramble', async () => {
    await renderDetail('R U');
    await pressButton('Copy');

    expect(setStringAsync).toHaveBeenCalledWith('12.34 R U');
  });

  it('returns to History without the solve after Delete', async () => {
    await renderDetail('R U');
    await pressButton('Delete');

    expect(screen.getByText('No solves yet')).toBeOnTheScreen();
  });

  it('shows a message for an unknown solveId', async () => {
    await renderApp({ route: 'SolveDetail', params: { solveId: 'unknown' } });

    expect(screen.getByText('This solve was deleted')).toBeOnTheScreen();
  });

  it.each([
    ['Best cross', 'free', { name: 'CrossHint', params: { scramble: 'R U' } }],
    ['CFOP walkthrough', 'free', { name: 'Upgrade', params: { reason: 'cfop' } }],
    ['CFOP walkthrough', 'premium', { name: 'ScrambleWalkthrough', params: { scramble: 'R U' } }],
  ])('routes "%s" on the %s tier to %j', async (buttonName, tier, expectedRoute) => {
    const navigation = await renderDetail('R U', tier === 'premium' ? [createPremiumAction()] : []);
    await pressButton(buttonName);

    expect(navigation.getCurrentRoute()).toMatchObject(expectedRoute);
  });
});

import { fireEventAsync, screen } from '@testing-library/react-native';
import { createPremiumAction } from '../../../../test/actions';
import { pressButton, renderApp } from '../../../../test/renderApp';
import { seedStorage } from '../../../../test/seedStorage';
import { getAlgorithm } from '../../../domain/algorithms';
import { createDrillSolveAction } from './createDrillSolveAction';

const renderDetail = async (algorithmId, actions = []) => {
  await seedStorage(actions);
  const { navigation } = await renderApp({ route: 'AlgorithmDetail', params: { algorithmId } });
  return navigation;
};

it('shows the description', async () => {
  await renderDetail('pll-t');

  expect(screen.getByText(getAlgorithm('pll-t').description)).toBeOnTheScreen();
});

it('starts an algorithm that has a rotation with yellow on top and green in front', async () => {
  await renderDetail('f2l-18', [createPremiumAction()]);

  expect(
    screen.getByRole('img', { name: 'Scrambled cube. Yellow top, green front' }),
  ).toBeOnTheScreen();
});

it('shows a solved cube after the last move', async () => {
  await renderDetail('oll-27');

  await pressButton(/^Move 7:/);

  expect(await screen.findByRole('img', { name: /^Solved cube/ })).toBeOnTheScreen();
});

it('marks the algorithm as a favorite', async () => {
  await renderDetail('pll-t');

  await fireEventAsync.press(screen.getByRole('checkbox', { name: 'Favorite T-perm' }));

  expect(screen.getByRole('checkbox', { name: 'Favorite T-perm' })).toBeChecked();
});

it('shows the best drill time of this algorithm only', async () => {
  await renderDetail('pll-t', [
    createDrillSolveAction('pll-t', 2100),
    createDrillSolveAction('pll-t', 2500),
    createDrillSolveAction('oll-27', 900),
  ]);

  expect(screen.getByLabelText('Your best: 2.10')).toBeOnTheScreen();
});

it('hides a locked algorithm that is opened by route', async () => {
  await renderDetail('pll-y');

  expect(screen.getByText('Part of Premium')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Move 1:/ })).toBeNull();
});

describe('Practice', () => {
  it('opens the drill of a trigger on the free tier', async () => {
    const navigation = await renderDetail('right-trigger');

    await pressButton('Practice');

    expect(navigation.getCurrentRoute().name).toBe('Practice');
  });

  it('opens the upgrade sheet for a PLL on the free tier', async () => {
    const navigation = await renderDetail('pll-t');

    await pressButton('Practice');

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'Upgrade',
      params: { reason: 'practice' },
    });
  });

  it('opens the drill of a PLL with premium', async () => {
    const navigation = await renderDetail('pll-t', [createPremiumAction()]);

    await pressButton('Practice');

    expect(navigation.getCurrentRoute().name).toBe('Practice');
  });
});

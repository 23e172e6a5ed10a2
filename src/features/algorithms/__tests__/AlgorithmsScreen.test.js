import { fireEventAsync, screen } from '@testing-library/react-native';
import { createPremiumAction } from '../../../../test/actions';
import { openTab, pressButton, renderApp } from '../../../../test/renderApp';
import { seedStorage } from '../../../../test/seedStorage';
import { getAlgorithm } from '../../../domain/algorithms';

const Y_PERM_MOVES = getAlgorithm('pll-y').moves;

const renderAlgorithmsTab = async (actions = []) => {
  await seedStorage(actions);
  const { navigation } = await renderApp();
  await openTab('Algorithms');
  return navigation;
};

const enterQuery = (query) => fireEventAsync.changeText(screen.getByRole('searchbox'), query);

const toggleCheckbox = (name) => fireEventAsync.press(screen.getByRole('checkbox', { name }));

const queryRow = (name) => screen.queryByRole('button', { name });

// FlatList mounts further rows from a timeout, which would otherwise fire outside act().
jest.useFakeTimers();

describe('the list', () => {
  it('counts all entries and the locked ones', async () => {
    await renderAlgorithmsTab();

    expect(screen.getByText('130 algorithms')).toBeOnTheScreen();
    expect(screen.getByText('118 locked')).toBeOnTheScreen();
  });

  it('lists unlocked entries before locked ones', async () => {
    await renderAlgorithmsTab();

    await toggleCheckbox('PLL');

    const names = screen.getAllByText(/-perm$/).map(({ props }) => props.children);
    expect(names.slice(0, 4)).toEqual(['Aa-perm', 'T-perm', 'Ua-perm', 'Ab-perm']);
  });

  it('opens the detail screen of an unlocked row', async () => {
    const navigation = await renderAlgorithmsTab();

    await pressButton('Sledgehammer');

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'AlgorithmDetail',
      params: { algorithmId: 'sledgehammer' },
    });
  });
});

describe('a premium entry', () => {
  it('hides its notation on the free tier', async () => {
    await renderAlgorithmsTab();

    await enterQuery('y perm');

    expect(queryRow('Y-perm, locked')).toBeOnTheScreen();
    expect(screen.queryByText(Y_PERM_MOVES)).toBeNull();
  });

  it('opens the upgrade sheet on the free tier', async () => {
    const navigation = await renderAlgorithmsTab();
    await enterQuery('y perm');

    await pressButton('Y-perm, locked');

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'Upgrade',
      params: { reason: 'algorithms' },
    });
  });

  it('shows its notation with premium', async () => {
    await renderAlgorithmsTab([createPremiumAction()]);

    await enterQuery('y perm');

    expect(screen.getByText(Y_PERM_MOVES)).toBeOnTheScreen();
  });
});

describe('the chips', () => {
  it('filter by category', async () => {
    await renderAlgorithmsTab();

    await toggleCheckbox('OLL');

    expect(screen.getByText('57 algorithms')).toBeOnTheScreen();
  });

  it('clear the filter on a second press', async () => {
    await renderAlgorithmsTab();
    await toggleCheckbox('OLL');

    await toggleCheckbox('OLL');

    expect(screen.getByText('130 algorithms')).toBeOnTheScreen();
  });
});

describe('search', () => {
  it('shows an empty state when nothing matches', async () => {
    await renderAlgorithmsTab();

    await enterQuery('megaminx');

    expect(screen.getByText('No matches')).toBeOnTheScreen();
  });

  it('offers the matches that the selected chip excludes', async () => {
    await renderAlgorithmsTab();
    await toggleCheckbox('OLL');
    await enterQuery('t perm');

    await pressButton('Search all algorithms');

    expect(queryRow('T-perm')).toBeOnTheScreen();
  });

  it('restores the list when cleared', async () => {
    await renderAlgorithmsTab();
    await enterQuery('t perm');

    await pressButton('Clear search');

    expect(screen.getByText('130 algorithms')).toBeOnTheScreen();
  });
});

describe('Favorites', () => {
  it('lists only the starred entries', async () => {
    await renderAlgorithmsTab();
    await toggleCheckbox('Favorite Sledgehammer');

    await toggleCheckbox('Favorites');

    expect(screen.getByText('1 algorithm')).toBeOnTheScreen();
    expect(queryRow('Sledgehammer')).toBeOnTheScreen();
  });

  it('shows an empty state after the last star is removed', async () => {
    await renderAlgorithmsTab([{ type: 'favoriteToggled', algorithmId: 'pll-t' }]);
    await toggleCheckbox('Favorites');

    await toggleCheckbox('Favorite T-perm');

    expect(screen.getByText('No favorites yet')).toBeOnTheScreen();
  });
});

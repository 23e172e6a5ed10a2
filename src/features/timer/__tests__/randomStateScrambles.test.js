import { act, screen } from '@testing-library/react-native';
import { pressButton, renderApp } from '../../../../test/renderApp';
import { seedStorage } from '../../../../test/seedStorage';
import { pressPad, releasePad, timeSolve, touchPad } from '../../../../test/timerTouches';
import { useCubeSolver } from '../../../hooks/useCubeSolver';

jest.mock('../../../hooks/useCubeSolver');
jest.useFakeTimers();

/** Resolves to the solver's searches so far, each `{ signal, resolve, reject }`. */
const renderWithPendingSearches = async () => {
  const searches = [];
  useCubeSolver.mockReturnValue({
    generateStateScramble: (signal) =>
      new Promise((resolve, reject) => searches.push({ signal, resolve, reject })),
  });
  await seedStorage([{ type: 'settingsChanged', settings: { randomStateScrambles: true } }]);
  await renderApp({ route: 'Timer' });
  return searches;
};

const resolveSearch = (search, scramble) => act(async () => search.resolve({ scramble }));

describe('random-state scrambles', () => {
  it('shows progress until the first one is ready', async () => {
    await renderWithPendingSearches();

    expect(screen.getByText('Preparing a scramble…')).toBeOnTheScreen();
  });

  it('does not start the timer until the first one is ready', async () => {
    await renderWithPendingSearches();
    touchPad(0, 400);

    expect(screen.queryByRole('button', { name: 'Stop timer' })).toBeNull();
  });

  it('accepts no typed time until the first one is ready', async () => {
    await renderWithPendingSearches();

    expect(screen.getByRole('button', { name: 'Type in a time' })).toBeDisabled();
  });

  it('closes the running timer after a solve that empties the queue', async () => {
    const searches = await renderWithPendingSearches();
    await resolveSearch(searches[0], 'R U');
    await timeSolve(10_000);

    expect(screen.queryByRole('button', { name: 'Stop timer' })).toBeNull();
    expect(screen.getByLabelText('Best: 10.00')).toBeOnTheScreen();
  });

  it('prepares the next one ahead', async () => {
    const searches = await renderWithPendingSearches();
    await resolveSearch(searches[0], 'R U');
    await resolveSearch(searches[1], 'F D');
    await pressButton('New scramble');

    expect(screen.getByText('F D')).toBeOnTheScreen();
  });

  it('runs no search from the hold onward', async () => {
    const searches = await renderWithPendingSearches();
    await resolveSearch(searches[0], 'R U');
    pressPad(0);
    expect(searches[1].signal.aborted).toBe(true);

    releasePad(400);
    expect(searches).toHaveLength(2);
  });

  it('falls back to random moves, with a message, when the search fails', async () => {
    const searches = await renderWithPendingSearches();
    await act(async () => searches[0].reject(new Error('table read failed')));

    expect(screen.getByText(/Using 20 random moves/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Scramble: /)).toHaveTextContent(/^(\S+ ){19}\S+$/);
  });
});

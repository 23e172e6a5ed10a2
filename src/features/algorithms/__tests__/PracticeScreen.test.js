import { act, screen, waitFor } from '@testing-library/react-native';
import { pressButton, renderApp } from '../../../../test/renderApp';
import { readStoredState, seedStorage } from '../../../../test/seedStorage';
import { pressPad, timeSolve, touchPad } from '../../../../test/timerTouches';
import { selectDrillSolves } from '../../../store/selectors';
import { createDrillSolveAction } from './createDrillSolveAction';

const TRIGGER_ID = 'right-trigger';
const DRILL_TIMES_MS = [1200, 1000, 800, 900, 1100];

const renderPractice = (algorithmId = TRIGGER_ID) =>
  renderApp({ route: 'Practice', params: { algorithmId } });

const timeRepetitions = async (timesMs) => {
  for (const timeMs of timesMs) await timeSolve(timeMs);
};

/** Resolves to the stored state once its drill solves have exactly `timesMs`. */
const waitForStoredTimes = (timesMs) =>
  waitFor(async () => {
    const state = await readStoredState();
    expect(selectDrillSolves(state).map(({ timeMs }) => timeMs)).toEqual(timesMs);
    return state;
  });

it('shows best, mean and turns per second after 5 repetitions', async () => {
  await renderPractice();

  await timeRepetitions(DRILL_TIMES_MS);

  expect(screen.getByLabelText('Best: 0.80')).toBeOnTheScreen();
  expect(screen.getByLabelText('Mean: 1.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Turns/sec: 4.0')).toBeOnTheScreen();
});

it('keeps the pad until the touch that stops repetition 5 ends', async () => {
  await renderPractice();
  await timeRepetitions(DRILL_TIMES_MS.slice(0, 4));
  touchPad(0, 400);

  pressPad(1400);
  await act(() => new Promise((resolve) => requestIdleCallback(resolve)));

  expect(screen.getByRole('button', { name: 'Stop timer' })).toBeOnTheScreen();
});

it('compares the drill with the best from before it', async () => {
  await seedStorage([createDrillSolveAction(TRIGGER_ID, 950)]);
  await renderPractice();

  await timeRepetitions(DRILL_TIMES_MS);

  expect(screen.getByText('0.15 faster than your previous best of 0.95.')).toBeOnTheScreen();
});

it('compares a repeated drill with the best of the first', async () => {
  await renderPractice();
  await timeRepetitions(DRILL_TIMES_MS);

  await pressButton('Drill again');
  await timeRepetitions([900, 900, 900, 900, 900]);

  expect(screen.getByText('0.10 behind your best of 0.80.')).toBeOnTheScreen();
});

it('stores a repetition as a drill solve with its algorithmId', async () => {
  await renderPractice();

  await timeSolve(1200);

  const state = await waitForStoredTimes([1200]);
  expect(selectDrillSolves(state)).toMatchObject([{ source: 'drill', algorithmId: TRIGGER_ID }]);
});

it('replaces the time of a redone repetition', async () => {
  await renderPractice();
  await timeRepetitions([1200, 300]);

  await pressButton('Redo last');
  await timeSolve(1100);

  await waitForStoredTimes([1200, 1100]);
  expect(screen.getByLabelText('Repetition 2: 1.10')).toBeOnTheScreen();
});

it('counts a drill once when repetition 5 is redone', async () => {
  await renderPractice();
  await timeRepetitions(DRILL_TIMES_MS);

  await pressButton('Redo last');
  await timeSolve(700);

  const state = await waitForStoredTimes([...DRILL_TIMES_MS.slice(0, 4), 700]);
  expect(state.counters.drillCount).toBe(1);
});

it('offers no pad for a PLL on the free tier', async () => {
  await renderPractice('pll-t');

  expect(screen.getByText('Part of Premium')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Start timer' })).toBeNull();
});

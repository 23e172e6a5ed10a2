import { act, fireEventAsync, screen, within } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { activateKeepAwakeAsync } from 'expo-keep-awake';
import { AppState } from 'react-native';
import { pressButton, renderApp } from '../../../../test/renderApp';
import { readStoredState, seedStorage } from '../../../../test/seedStorage';
import {
  cancelPadTouch,
  pressPad,
  releasePad,
  timeSolve,
  touchPad,
} from '../../../../test/timerTouches';
import { selectBestTimeMs } from '../../../store/solveSelectors';
import { COLORS } from '../../../utils/tw';

jest.useFakeTimers();

const renderTimer = async (settings = {}) => {
  await seedStorage([{ type: 'settingsChanged', settings }]);
  const { navigation } = await renderApp({ route: 'Timer' });
  return navigation;
};

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTime(durationMs));

const getButton = (name) => screen.getByRole('button', { name });

const getScramble = () => screen.getByLabelText(/^Scramble: /).props.children;

const expectPadAtRest = (timeText) =>
  expect(within(getButton(/^Start (timer|inspection)$/)).getByText(timeText)).toBeOnTheScreen();

describe('starting', () => {
  it('turns green with a haptic after a hold of 0.3 s', async () => {
    await renderTimer();
    pressPad(0);
    advanceTime(300);

    expect(screen.getByText('0.00')).toHaveStyle({ color: COLORS.success });
    expect(Haptics.impactAsync).toHaveBeenCalledTimes(1);
  });

  it('does not start on a release before 0.3 s', async () => {
    await renderTimer();
    touchPad(0, 299);

    expectPadAtRest('0.00');
  });

  it('does not start when the armed touch is canceled', async () => {
    await renderTimer();
    pressPad(0);
    advanceTime(500);
    cancelPadTouch();

    expectPadAtRest('0.00');
  });
});

describe('running', () => {
  const enterBackground = () =>
    act(async () =>
      AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('background')),
    );

  beforeEach(async () => {
    await renderTimer();
    touchPad(0, 1000);
  });

  it('shows the elapsed time', () => {
    advanceTime(3500);

    expect(screen.getByText(/^3\.\d\d$/)).toBeOnTheScreen();
  });

  it('re-renders nothing around the digits', () => {
    const { props } = getButton('Stop timer');
    advanceTime(1000);

    expect(getButton('Stop timer').props).toBe(props);
  });

  it('hides the tab bar', () => {
    expect(screen.queryAllByRole('tab')).toHaveLength(0);
  });

  it('keeps the screen awake', () => {
    expect(activateKeepAwakeAsync).toHaveBeenCalled();
  });

  it('measures touch timestamps when the handler runs 5 s late', () => {
    advanceTime(15_000);
    touchPad(11_000);

    expectPadAtRest('10.00');
  });

  it('stops once when a second finger follows the first', async () => {
    pressPad(11_000);
    touchPad(11_050, 11_200);
    await pressButton('History');

    expect(screen.getAllByRole('button', { name: /^Solve \d/ })).toHaveLength(1);
  });

  it('does not restart when the stopping touch lifts after 1 s', () => {
    pressPad(11_000);
    advanceTime(1000);
    releasePad(12_000);

    expectPadAtRest('10.00');
  });

  it('stores the solve before the stopping touch lifts', async () => {
    pressPad(11_000);
    await act(async () => jest.advanceTimersByTime(1));

    expect(selectBestTimeMs(await readStoredState())).toBe(10_000);
  });

  it('keeps a stopped solve when the app enters the background', async () => {
    pressPad(11_000);
    await enterBackground();

    expectPadAtRest('10.00');
  });

  it('discards the attempt when the app enters the background', async () => {
    await enterBackground();

    expectPadAtRest('0.00');
  });
});

describe('Android back', () => {
  it.each([
    ['a solve', false, 'Stop timer'],
    ['inspection', true, 'Start solve'],
  ])('cancels %s and keeps the scramble', async (_phase, inspection, buttonName) => {
    await renderTimer({ inspection });
    const scramble = getScramble();
    touchPad(0, 400);
    await fireEventAsync(getButton(buttonName), 'requestClose');

    expectPadAtRest('0.00');
    expect(getScramble()).toBe(scramble);
  });
});

describe('inspection', () => {
  it.each([
    [7999, 0],
    [8000, 1],
    [11_999, 1],
    [12_000, 2],
  ])('by %d ms has played %d warning haptics', async (elapsedMs, expectedCount) => {
    await renderTimer({ inspection: true });
    touchPad(0);
    advanceTime(elapsedMs);

    expect(Haptics.notificationAsync).toHaveBeenCalledTimes(expectedCount);
  });

  it.each([
    [3500, '12'],
    [15_500, '+2'],
    [17_500, 'DNF'],
  ])('at %d ms shows %s', async (elapsedMs, expectedText) => {
    await renderTimer({ inspection: true });
    touchPad(0);
    advanceTime(elapsedMs);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  const timeSolveAfterOverrun = () => {
    touchPad(0);
    touchPad(15_000, 16_000);
    touchPad(26_000);
  };

  it('adds +2 to a solve that starts after 16 s', async () => {
    await renderTimer({ inspection: true });
    timeSolveAfterOverrun();

    expectPadAtRest('12.00+');
  });

  it('carries no penalty to a solve after inspection is turned off', async () => {
    const navigation = await renderTimer({ inspection: true });
    timeSolveAfterOverrun();
    await act(async () => navigation.navigate('Settings'));
    await fireEventAsync.press(screen.getByRole('switch', { name: /inspection/i }));
    await pressButton('Go back');
    await timeSolve(9000);

    expect(screen.getByLabelText('Best: 9.00')).toBeOnTheScreen();
  });
});

describe('screen reader', () => {
  it.each(['accessibilityTap', 'accessibilityAction'])(
    'starts and stops with %s',
    async (eventName) => {
      await renderTimer();
      await fireEventAsync(getButton('Start timer'), eventName);
      advanceTime(7000);
      await fireEventAsync(getButton('Stop timer'), eventName);

      expectPadAtRest('7.00');
    },
  );
});

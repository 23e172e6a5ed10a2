import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { pressButton, renderApp } from '../../../../test/renderApp';
import { timeSolve } from '../../../../test/timerTouches';
import { seedSolves } from './seedSolves';

jest.useFakeTimers();

const getScramble = () => screen.getByLabelText(/^Scramble: /).props.children;

const pressChip = (name) => fireEventAsync.press(screen.getByRole('checkbox', { name }));

const renderAfterSolve = async (timeMs, earlierTimesInSeconds = []) => {
  await seedSolves(earlierTimesInSeconds);
  await renderApp({ route: 'Timer' });
  await timeSolve(timeMs);
};

const submitTypedTime = async (text) => {
  await renderApp({ route: 'Timer' });
  await pressButton('Type in a time');
  await fireEventAsync.changeText(screen.getByLabelText('Time'), text);
  await pressButton(/^Save/);
};

describe('scramble', () => {
  it.each([
    ['New scramble', () => pressButton('New scramble')],
    ['a solve', () => timeSolve(10_000)],
  ])('changes after %s', async (_cause, performAction) => {
    await renderApp({ route: 'Timer' });
    const scramble = getScramble();
    await performAction();

    expect(getScramble()).not.toBe(scramble);
  });

  it('is stored with the solve', async () => {
    await renderApp({ route: 'Timer' });
    const scramble = getScramble();
    await timeSolve(10_000);
    await pressButton('History');

    expect(screen.getByText(scramble)).toBeOnTheScreen();
  });
});

describe('chips', () => {
  it.each([
    ['+2', 'Best: 12.00'],
    ['DNF', 'Best: —'],
  ])('applies %s', async (chipName, expectedLabel) => {
    await renderAfterSolve(10_000);
    await pressChip(chipName);

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  it.each(['+2', 'DNF'])('removes %s on a second press', async (chipName) => {
    await renderAfterSolve(10_000);
    await pressChip(chipName);
    await pressChip(chipName);

    expect(screen.getByLabelText('Best: 10.00')).toBeOnTheScreen();
  });

  it('opens the best cross for the scramble just solved', async () => {
    const { navigation } = await renderApp({ route: 'Timer' });
    const scramble = getScramble();
    await timeSolve(10_000);
    await pressButton('Best cross');

    expect(navigation.getCurrentRoute()).toMatchObject({ name: 'CrossHint', params: { scramble } });
  });

  it('deletes the solve', async () => {
    await renderAfterSolve(10_000, [20]);
    await pressButton('Delete');

    expect(screen.getByLabelText('Best: 20.00')).toBeOnTheScreen();
  });

  it('does not offer to delete the solve before a deleted one', async () => {
    await renderAfterSolve(10_000, [20]);
    await pressButton('Delete');

    expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
  });

  it('restores a deleted solve on Undo', async () => {
    await renderAfterSolve(10_000);
    await pressButton('Delete');
    await pressButton('Undo');

    expect(screen.getByLabelText('Best: 10.00')).toBeOnTheScreen();
  });
});

describe('personal best', () => {
  it.each([
    ['Single', 9000, [10]],
    ['Ao5', 11_000, [30, 20, 12, 10, 13]],
    ['Single, Ao5', 9000, [30, 20, 12, 10, 13]],
  ])('marks %s', async (expectedText, timeMs, earlierTimesInSeconds) => {
    await renderAfterSolve(timeMs, earlierTimesInSeconds);

    expect(screen.getByText(`New best: ${expectedText}`)).toBeOnTheScreen();
  });

  it.each([
    ['a first solve', []],
    ['a tie', [10]],
  ])('does not mark %s', async (_case, earlierTimesInSeconds) => {
    await renderAfterSolve(10_000, earlierTimesInSeconds);

    expect(screen.queryByText(/^New best/)).toBeNull();
  });

  it('announces the time and the mark together', async () => {
    await seedSolves([10]);
    await renderApp({ route: 'Timer' });
    await fireEventAsync(screen.getByRole('button', { name: 'Start timer' }), 'accessibilityTap');
    act(() => jest.advanceTimersByTime(9000));
    await fireEventAsync(screen.getByRole('button', { name: 'Stop timer' }), 'accessibilityTap');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      '9.00. New best: Single',
    );
  });

  it('removes the mark when a penalty makes the solve slower than the best', async () => {
    await renderAfterSolve(9000, [10]);
    await pressChip('+2');

    expect(screen.queryByText(/^New best/)).toBeNull();
  });
});

describe('typed time', () => {
  it('records a valid time', async () => {
    await submitTypedTime('12,34');

    expect(screen.getByLabelText('Best: 12.34')).toBeOnTheScreen();
  });

  it('shows a message for other text', async () => {
    await submitTypedTime('fast');

    expect(screen.getByRole('alert')).toHaveTextContent(/such as 12\.34/);
  });
});

import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { createPremiumAction, createSolveAction } from '../../../../test/actions';
import { pressButton, renderApp } from '../../../../test/renderApp';
import { applyOwnership, NO_PURCHASE } from '../../../domain/entitlement';
import { seedSolves } from './seedSolves';

jest.useFakeTimers();

const renderHistory = async (timesInSeconds, laterActions) => {
  await seedSolves(timesInSeconds, laterActions);
  return renderApp({ route: 'History' });
};

const getRowTimes = () =>
  screen
    .queryAllByRole('button', { name: /^Solve \d/ })
    .map((row) => row.props.accessibilityLabel.match(/[\d.]+/)[0]);

const swipeRow = async (translationX, finalState = State.END) => {
  await act(async () => {
    fireGestureHandler(getByGestureTestId('swipe-to-delete'), [
      { state: State.ACTIVE, translationX },
      { state: finalState, translationX },
    ]);
    await jest.advanceTimersByTimeAsync(500);
  });
};

describe('list', () => {
  it('shows an empty state without solves', async () => {
    await renderHistory([]);

    expect(screen.getByText('No solves yet')).toBeOnTheScreen();
  });

  it('orders solves newest first', async () => {
    await renderHistory([10, 12, 11]);

    expect(getRowTimes()).toEqual(['11.00', '12.00', '10.00']);
  });

  it('renders only a window of a long session', async () => {
    await renderHistory(new Array(100).fill(10));

    expect(getRowTimes().length).toBeLessThan(50);
  });

  it('deletes a solve on a long swipe', async () => {
    await renderHistory([10]);
    await swipeRow(-150);

    expect(getRowTimes()).toEqual([]);
  });

  it.each([
    ['short', -40, State.END],
    ['canceled', -150, State.CANCELLED],
  ])('keeps a solve on a %s swipe', async (_kind, translationX, finalState) => {
    await renderHistory([10]);
    await swipeRow(translationX, finalState);

    expect(getRowTimes()).toEqual(['10.00']);
  });

  it('restores a solve deleted by a screen reader at its index', async () => {
    await renderHistory([10, 12, 11]);
    await fireEventAsync(screen.getByRole('button', { name: /^Solve 12/ }), 'accessibilityAction');
    await pressButton('Undo');

    expect(getRowTimes()).toEqual(['11.00', '12.00', '10.00']);
  });
});

describe('chart', () => {
  it('describes a single solve', async () => {
    await renderHistory([10]);

    expect(screen.getByRole('img', { name: 'Trend of 1 solve: 10.00' })).toBeOnTheScreen();
  });

  it('shows a message when every solve is DNF', async () => {
    await renderHistory([], [createSolveAction(10_000, { penalty: 'dnf' })]);

    expect(screen.getByText(/^Only DNFs/)).toBeOnTheScreen();
  });
});

describe('free tier', () => {
  it('states the storage limit', async () => {
    await renderHistory([10]);

    expect(screen.getByText(/^Free keeps your last 100 solves/)).toBeOnTheScreen();
  });

  it('states that nothing is removed after premium lapses', async () => {
    await renderHistory(
      [10],
      [
        createPremiumAction(),
        { type: 'entitlementChanged', entitlement: applyOwnership({}, 'account', NO_PURCHASE) },
      ],
    );

    expect(screen.getByText(/None is removed/)).toBeOnTheScreen();
  });

  it('shows the ad slot', async () => {
    await renderHistory([10]);

    expect(screen.getByLabelText('Advertisement')).toBeOnTheScreen();
  });

  it('omits the extended statistics', async () => {
    await renderHistory([10]);

    expect(screen.queryAllByLabelText(/^(Ao50|Ao100|Mean|Standard deviation):/)).toHaveLength(0);
  });
});

describe('premium', () => {
  it.each([
    'Ao50: current 1:15.50, best 25.50',
    'Ao100: current 50.50, best 50.50',
    'Mean: 50.50',
    'Standard deviation: 26.12',
  ])('shows "%s" for the times 1 to 100', async (expectedLabel) => {
    await renderHistory(
      Array.from({ length: 100 }, (_, index) => index + 1),
      [createPremiumAction()],
    );

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });
});

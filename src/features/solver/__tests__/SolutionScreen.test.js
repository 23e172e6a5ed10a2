import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { activateKeepAwakeAsync } from 'expo-keep-awake';
import { AccessibilityInfo } from 'react-native';
import { Path } from 'react-native-svg';
import { createPremiumAction } from '../../../../test/actions';
import { pressButton, renderApp } from '../../../../test/renderApp';
import { readStoredState, seedStorage } from '../../../../test/seedStorage';
import CUBE_THEMES from '../../../content/cubeThemes.json';
import { createRunAction } from './solverFixtures';

const SOLUTION = "R U' F L D B R' U F' L' D' B'";
const TIMER_STEP_MS = 100;

const renderSolution = async (actions = []) => {
  await seedStorage([createRunAction(SOLUTION), ...actions]);
  const { navigation } = await renderApp({ route: 'Solution' });
  // An async act scope waits on these three, and never ends if they are faked.
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  return navigation;
};

// Each turn starts in an effect, which runs only when an act scope ends.
const advanceTime = async (durationMs) => {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += TIMER_STEP_MS) {
    await act(async () => jest.advanceTimersByTime(TIMER_STEP_MS));
  }
};

const createStepAction = (stepIndex) => ({ type: 'solutionStepChanged', stepIndex });
const createSettingsAction = (settings) => ({ type: 'settingsChanged', settings });

const listPathProps = (propName) =>
  screen
    .getByRole('img', { name: /cube\./ })
    .findAllByType(Path)
    .map(({ props }) => props[propName]);

afterEach(() => {
  jest.useRealTimers();
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(false);
});

describe('stepping', () => {
  it('highlights and spells out a move while it turns', async () => {
    await renderSolution([createStepAction(1)]);
    await pressButton('Next move');

    expect(screen.getByRole('button', { name: /^Move 2:/ })).toBeSelected();
    expect(screen.getByText('Top face, anticlockwise')).toBeOnTheScreen();
  });

  it('speaks a move in words', async () => {
    await renderSolution();
    await pressButton('Next move');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Right face, clockwise. Step 1',
    );
  });

  it("speaks a walkthrough's next explanation with the move that leads to it", async () => {
    await renderSolution([
      createRunAction("z2 F R U R' U' F' z2"),
      { ...createStepAction(0), methodId: 'beginner' },
    ]);
    await pressButton('Next move');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      expect.stringMatching(/^Roll the cube, half turn\. Step 1\. The yellow edges form a line/),
    );
  });

  it('goes to a tapped move', async () => {
    await renderSolution();
    await pressButton(/^Move 12:/);
    await advanceTime(600);

    expect(screen.getByRole('img', { name: /^Solved cube/ })).toBeOnTheScreen();
  });

  it('derives the hold hint from the centers on display', async () => {
    await renderSolution([createRunAction('z2')]);

    expect(screen.getByRole('img', { name: /Yellow top, green front/ })).toBeOnTheScreen();
  });

  it('draws no intermediate frame with reduced motion', async () => {
    AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(true);
    await renderSolution();
    await pressButton('Play');
    const firstFrame = listPathProps('d');
    await advanceTime(200);

    expect(listPathProps('d')).toEqual(firstFrame);
  });

  it('stores the step that it reaches from the stored step', async () => {
    await renderSolution([createStepAction(7)]);
    await pressButton('Previous move');
    await advanceTime(1000);
    jest.useRealTimers();

    expect((await readStoredState()).solver.stepIndex).toBe(6);
  });
});

describe('auto play', () => {
  it('stops at move 10 and opens Upgrade on the free tier', async () => {
    const navigation = await renderSolution([createStepAction(8)]);
    await pressButton('Play');
    await advanceTime(4000);

    expect(navigation.getCurrentRoute().params).toEqual({ reason: 'autoPlay' });
    expect(screen.getByText('Step 10/12', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  it('opens Upgrade when Play is pressed beyond the limit', async () => {
    const navigation = await renderSolution([createStepAction(11)]);
    await pressButton('Play');

    expect(navigation.getCurrentRoute().name).toBe('Upgrade');
  });

  it('plays to the end with premium', async () => {
    await renderSolution([createStepAction(8), createPremiumAction()]);
    await pressButton('Play');
    await advanceTime(4000);

    expect(screen.getByRole('img', { name: /^Solved cube/ })).toBeOnTheScreen();
  });

  it('restarts from the first move on Replay', async () => {
    await renderSolution([createStepAction(12)]);
    await pressButton('Replay');

    expect(screen.getByText('Step 1/12')).toBeOnTheScreen();
  });

  it('stops when the screen loses focus', async () => {
    const navigation = await renderSolution();
    await pressButton('Play');
    await act(async () => navigation.navigate('Settings'));
    await advanceTime(2000);
    await act(async () => navigation.goBack());

    expect(screen.getByText('Step 1/12')).toBeOnTheScreen();
  });

  it("starts at the profile's speed", async () => {
    await renderSolution([createSettingsAction({ speed: 0.25 })]);
    await pressButton('Play');
    await advanceTime(2000);

    expect(screen.getByText('Step 1/12')).toBeOnTheScreen();
  });

  it('follows the speed slider', async () => {
    await renderSolution();
    await fireEventAsync(screen.getByLabelText('Animation speed'), 'valueChange', 2);
    await pressButton('Play');
    await advanceTime(1000);

    expect(screen.getByText('Step 3/12')).toBeOnTheScreen();
  });
});

describe('cube theme', () => {
  const [classicTheme, premiumTheme] = CUBE_THEMES;
  const themeAction = createSettingsAction({ theme: premiumTheme.id });

  it('applies a premium theme with premium', async () => {
    await renderSolution([themeAction, createPremiumAction()]);

    expect(listPathProps('fill')).toContain(premiumTheme.colors.body);
  });

  it('falls back to the classic theme without premium', async () => {
    await renderSolution([themeAction]);

    expect(listPathProps('fill')).toContain(classicTheme.colors.body);
  });
});

it('keeps the screen awake', async () => {
  await renderSolution();

  expect(activateKeepAwakeAsync).toHaveBeenCalled();
});

import { fireEventAsync, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { createPremiumAction } from '../../../../test/actions';
import { pressButton, renderApp } from '../../../../test/renderApp';
import { readStoredState, seedStorage } from '../../../../test/seedStorage';
import { createRunAction } from './solverFixtures';

// The cross algorithm, the Sune and the Ua-perm. Without the last z2 it is the beginner walkthrough.
const SOLUTION = "z2 F R U R' U' F' R U R' U R U2 R' R U' R U R U R U' R' U' R2 z2";

const renderSolution = async (actions = []) => {
  await seedStorage([createRunAction(SOLUTION), ...actions]);
  const { navigation } = await renderApp({ route: 'Solution' });
  return navigation;
};

const createStepAction = (methodId, stepIndex) => ({
  type: 'solutionStepChanged',
  methodId,
  stepIndex,
});

const selectMethod = (name) => fireEventAsync.press(screen.getByRole('radio', { name }));
const pressLink = (name) => fireEventAsync.press(screen.getByRole('link', { name }));

describe('method switch', () => {
  it('defaults to Fastest', async () => {
    await renderSolution();

    expect(screen.getByRole('radio', { name: 'Fastest' })).toBeChecked();
  });

  it('opens a new solver run in Fastest', async () => {
    await renderSolution([createStepAction('beginner', 7), createRunAction(SOLUTION)]);

    expect(screen.getByRole('radio', { name: 'Fastest' })).toBeChecked();
  });

  it('starts another method at its first move', async () => {
    await renderSolution([createStepAction('fastest', 5)]);
    await selectMethod('Beginner');

    expect(screen.getByText('Step 0/25')).toBeOnTheScreen();
  });

  it('resumes a method at the step where it was left', async () => {
    await renderSolution([createStepAction('beginner', 7)]);
    await selectMethod('Fastest');
    await selectMethod('Beginner');

    expect(screen.getByText('Step 7/25')).toBeOnTheScreen();
  });

  it('costs no solver run', async () => {
    await renderSolution();
    const { solverRuns } = await readStoredState();
    await selectMethod('Beginner');

    expect((await readStoredState()).solverRuns).toEqual(solverRuns);
  });

  it('stores the method and its step', async () => {
    await renderSolution();
    await selectMethod('Beginner');
    await pressButton('Yellow face');

    expect((await readStoredState()).solver).toMatchObject({ methodId: 'beginner', stepIndex: 7 });
  });

  it('opens Upgrade for CFOP on the free tier', async () => {
    const navigation = await renderSolution();
    await selectMethod('CFOP');

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'Upgrade',
      params: { reason: 'cfop' },
    });
  });

  it('falls back from an unknown stored method to Fastest', async () => {
    await renderSolution([createStepAction('roux', 0)]);

    expect(screen.getByRole('radio', { name: 'Fastest' })).toBeChecked();
  });

  it('falls back from a stored CFOP to Fastest once premium has lapsed', async () => {
    await renderSolution([createStepAction('cfop', 7)]);

    expect(screen.getByRole('radio', { name: 'Fastest' })).toBeChecked();
  });
});

describe('beginner', () => {
  it('explains the next step', async () => {
    await renderSolution([createStepAction('beginner', 1)]);

    expect(screen.getByText(/^The yellow edges form a line/)).toBeOnTheScreen();
  });

  it('lists the moves up to the end of the explained step', async () => {
    await renderSolution([createStepAction('beginner', 1)]);

    expect(screen.getAllByRole('button', { name: /^Move \d+:/ })).toHaveLength(7);
  });

  it('lists only the last move of the earlier stages', async () => {
    await renderSolution([createStepAction('beginner', 14)]);
    const [firstButton] = screen.getAllByRole('button', { name: /^Move \d+:/ });

    expect(firstButton).toHaveAccessibleName(/^Move 14:/);
  });

  it('speaks the first explanation of a pressed stage', async () => {
    await renderSolution([createStepAction('beginner', 0)]);
    await pressButton('Last edges');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      expect.stringMatching(/^The blue side is solved/),
    );
  });

  it('disables the chip of a stage that the cube did not need', async () => {
    await renderSolution([createStepAction('beginner', 0)]);

    expect(screen.getByRole('button', { name: 'Middle layer, done' })).toBeDisabled();
  });

  it('goes to the start of a pressed stage', async () => {
    await renderSolution([createStepAction('beginner', 0)]);
    await pressButton('Last edges');

    expect(screen.getByText('Step 14/25')).toBeOnTheScreen();
  });

  it("opens the step's lesson", async () => {
    const navigation = await renderSolution([createStepAction('beginner', 7)]);
    await pressLink('Lesson 8: The yellow face');

    expect(navigation.getCurrentRoute()).toMatchObject({ name: 'Lesson', params: { lessonId: 8 } });
  });

  it('caps auto play on the free tier', async () => {
    const navigation = await renderSolution([createStepAction('beginner', 10)]);
    await pressButton('Play');

    expect(navigation.getCurrentRoute().params).toEqual({ reason: 'autoPlay' });
  });
});

it("opens a CFOP case's library entry", async () => {
  const navigation = await renderSolution([
    createRunAction("z2 R U R' U R U2 R' z2"),
    createPremiumAction(),
    createStepAction('cfop', 1),
  ]);
  await pressLink('OLL 27: Sune');

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'AlgorithmDetail',
    params: { algorithmId: 'oll-27' },
  });
});

import { fireEventAsync, screen } from '@testing-library/react-native';
import { createSolveAction } from '../../../../test/actions';
import { pressButton, renderApp } from '../../../../test/renderApp';
import { seedSolves } from './seedSolves';

jest.useFakeTimers();

const SECOND_SESSION_ACTIONS = [
  { type: 'timerSessionCreated', name: 'One-handed' },
  createSolveAction(30_000),
];

const openSheet = async ({ route = 'Timer', laterActions } = {}) => {
  await seedSolves([10], laterActions);
  await renderApp({ route });
  await pressButton(/^Session: /);
};

const submitName = async (name, buttonName) => {
  await fireEventAsync.changeText(screen.getByLabelText('Session name'), name);
  await pressButton(buttonName);
};

describe('SessionSheet', () => {
  it('switches to a new, empty session', async () => {
    await openSheet();
    await pressButton('New session');
    await submitName(' Evening ', 'Create');

    expect(screen.getByRole('button', { name: 'Session: Evening' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Best: —')).toBeOnTheScreen();
  });

  it.each([
    ['  ', 'Enter a name for the session.'],
    ['MAIN', 'Another session already has this name.'],
    ['x'.repeat(41), 'Use 40 characters or fewer.'],
  ])('rejects the name %p', async (name, expectedMessage) => {
    await openSheet();
    await pressButton('New session');
    await submitName(name, 'Create');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  it('renames a session', async () => {
    await openSheet();
    await pressButton('Rename Main');
    await submitName('Morning', 'Save');

    expect(screen.getByRole('radio', { name: 'Morning, 1 solve' })).toBeChecked();
  });

  it.each([
    ['Timer', 'Best: 10.00'],
    ['History', 'Trend of 1 solve: 10.00'],
  ])('makes %s follow the selected session', async (route, expectedLabel) => {
    await openSheet({ route, laterActions: SECOND_SESSION_ACTIONS });
    await fireEventAsync.press(screen.getByRole('radio', { name: /^Main/ }));

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  it.each([
    ['Delete session', 1],
    ['Cancel', 2],
  ])('after "%s" in the confirmation lists %d of 2 sessions', async (buttonName, expectedCount) => {
    await openSheet({ laterActions: SECOND_SESSION_ACTIONS });
    await pressButton('Delete One-handed');
    await pressButton(buttonName);

    expect(screen.getAllByRole('radio')).toHaveLength(expectedCount);
  });

  it('does not offer to delete the only session', async () => {
    await openSheet();

    expect(screen.queryByRole('button', { name: 'Delete Main' })).toBeNull();
  });
});

import { act, screen } from '@testing-library/react-native';
import { createPremiumAction, getTimestampDaysAgo } from '../../../../test/actions';
import { openTab, pressButton, renderApp } from '../../../../test/renderApp';
import { readStoredState, seedStorage } from '../../../../test/seedStorage';
import { SOLVED_FACELETS, applyNotation } from '../../../cube/facelets';
import { solveCube } from '../../../cube/twoPhase/solveCube';
import { SolverError } from '../../../cube/twoPhase/SolverError';
import { SCRAMBLED_FACELETS, createDraftAction, createRunAction } from './solverFixtures';

jest.mock('../../../cube/twoPhase/solveCube', () => ({
  solveCube: jest.fn(jest.requireActual('../../../cube/twoPhase/solveCube').solveCube),
}));

const SEARCH_WAIT = { timeout: 20_000 };

const createThreeRuns = (fields) => ['R', 'U', 'F'].map((move) => createRunAction(move, fields));

const renderSolver = async (actions = []) => {
  await seedStorage([createDraftAction(SCRAMBLED_FACELETS), ...actions]);
  const { navigation } = await renderApp();
  await openTab('Solver');
  return navigation;
};

const findSolution = () => screen.findByText('Step 0/5', {}, SEARCH_WAIT);

describe('free solver runs', () => {
  it('spends one run on a solution', async () => {
    await renderSolver();
    await pressButton('Solve');
    await findSolution();
    await pressButton('Go back');

    expect(screen.getByText('2 solver runs left today')).toBeOnTheScreen();
  });

  it('opens Upgrade instead of a fourth run', async () => {
    const navigation = await renderSolver(createThreeRuns());
    await pressButton('Solve');

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'Upgrade',
      params: { reason: 'solverRuns' },
    });
  });

  it("does not count yesterday's runs", async () => {
    await renderSolver(createThreeRuns({ timestamp: getTimestampDaysAgo(1) }));

    expect(screen.getByText('3 solver runs left today')).toBeOnTheScreen();
  });

  it('allows a fourth run with premium', async () => {
    await renderSolver([...createThreeRuns(), createPremiumAction()]);
    await pressButton('Solve');

    expect(await findSolution()).toBeOnTheScreen();
  });

  it('reopens the last solution with no runs left', async () => {
    await renderSolver(createThreeRuns());
    await pressButton('Reopen last solution');

    expect(screen.getByText('Step 0/1')).toBeOnTheScreen();
  });

  it('shows the stored solution of an unchanged net without a search', async () => {
    await renderSolver([createRunAction("D' L' F U2 R'")]);
    await pressButton('Show solution');
    await findSolution();

    expect(solveCube).not.toHaveBeenCalled();
  });
});

describe('searching', () => {
  it('fills the net with the state of the scramble that Random shows', async () => {
    await renderSolver();
    await pressButton('Random');
    await screen.findByText(/^Scramble ·/, {}, SEARCH_WAIT);

    const { facelets, scramble } = (await readStoredState()).solver.draft;
    expect(screen.getByText(scramble)).toBeOnTheScreen();
    expect(applyNotation(SOLVED_FACELETS, scramble)).toBe(facelets);
  });

  it('solves on Retry after a timeout', async () => {
    solveCube.mockRejectedValueOnce(new SolverError('timeout', 'no solution found'));
    await renderSolver();
    await pressButton('Solve');
    await screen.findByText('The search ran out of time', {}, SEARCH_WAIT);
    await pressButton('Retry');

    expect(await findSolution()).toBeOnTheScreen();
  });

  it('aborts the search when the screen loses focus', async () => {
    const signalPromise = new Promise((resolve) => {
      solveCube.mockImplementationOnce((facelets, tables, { signal }) => {
        resolve(signal);
        return new Promise(() => {});
      });
    });
    await renderSolver();
    await pressButton('Solve');
    const signal = await act(() => signalPromise);
    await openTab('Home');

    expect(signal.aborted).toBe(true);
  });
});

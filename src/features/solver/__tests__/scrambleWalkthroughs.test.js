import { screen, within } from '@testing-library/react-native';
import { createPremiumAction } from '../../../../test/actions';
import { pressButton, renderApp } from '../../../../test/renderApp';
import { readStoredState, seedStorage } from '../../../../test/seedStorage';

const SCRAMBLE = 'F R';

const renderRoute = async (route, { scramble = SCRAMBLE, actions = [] } = {}) => {
  await seedStorage(actions);
  const { navigation } = await renderApp({ route, params: { scramble } });
  return navigation;
};

describe('CrossHint', () => {
  it('starts with the cube as it was scrambled', async () => {
    await renderRoute('CrossHint');

    expect(screen.getByRole('img', { name: /White top, green front/ })).toBeOnTheScreen();
  });

  it('lists the rotation and the optimal cross on the free tier', async () => {
    await renderRoute('CrossHint');
    const moveButtons = screen.getAllByRole('button', { name: /^Move \d+:/ });
    const moves = moveButtons.map((button) => within(button).getByText(/./).props.children);

    expect(moves).toEqual(['z2', "L'", "F'"]);
  });

  it('counts the moves of the cross without the rotation', async () => {
    await renderRoute('CrossHint');

    expect(screen.getByText('2 moves')).toBeOnTheScreen();
  });

  it('opens Upgrade for the full solve on the free tier', async () => {
    const navigation = await renderRoute('CrossHint');
    await pressButton('Full solve');

    expect(navigation.getCurrentRoute().params).toEqual({ reason: 'cfop' });
  });

  it('opens the walkthrough of the same scramble with premium', async () => {
    const navigation = await renderRoute('CrossHint', { actions: [createPremiumAction()] });
    await pressButton('Full solve');

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'ScrambleWalkthrough',
      params: { scramble: SCRAMBLE },
    });
  });

  it('says so when the scramble leaves the cross solved', async () => {
    await renderRoute('CrossHint', { scramble: 'D' });

    expect(screen.getByText('The cross is already solved')).toBeOnTheScreen();
  });

  it('says so when the scramble is not notation', async () => {
    await renderRoute('CrossHint', { scramble: 'R++ D--' });

    expect(screen.getByText('This scramble can’t be read')).toBeOnTheScreen();
  });
});

describe('ScrambleWalkthrough', () => {
  it('is locked on the free tier', async () => {
    await renderRoute('ScrambleWalkthrough');

    expect(screen.getByText('Part of Premium')).toBeOnTheScreen();
  });

  it("leaves the solver's stored method and step unchanged", async () => {
    const solver = { methodId: 'beginner', stepIndex: 9 };
    await renderRoute('ScrambleWalkthrough', {
      actions: [createPremiumAction(), { type: 'solutionStepChanged', ...solver }],
      scramble: "D2 F' R U2 L' B D' R2 F U' L2 B'",
    });
    await pressButton('Pair 2');

    expect((await readStoredState()).solver).toMatchObject(solver);
  });
});

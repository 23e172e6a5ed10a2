import { fireEventAsync, screen } from '@testing-library/react-native';
import { openTab, pressButton, renderApp } from '../../../../test/renderApp';
import { readStoredState, seedStorage } from '../../../../test/seedStorage';
import { replaceFacelets, rotateFace } from '../../../cube/faceletEdits';
import { SOLVED_FACELETS } from '../../../cube/facelets';
import { BLANK_FACELETS } from '../entryFaces';
import { SCRAMBLED_FACELETS, createDraftAction } from './solverFixtures';

const renderEntry = async (facelets = BLANK_FACELETS) => {
  await seedStorage([createDraftAction(facelets)]);
  await renderApp();
  await openTab('Solver');
};

const selectRadio = (name) => fireEventAsync.press(screen.getByRole('radio', { name }));

const readStoredFacelets = async () => (await readStoredState()).solver.draft.facelets;

const editSolvedCube = (colorByIndex) =>
  SOLVED_FACELETS.replace(/./g, (color, index) => colorByIndex[index] ?? color);

describe('entering facelets', () => {
  it('stores the selected color at the tapped facelet of the selected face', async () => {
    await renderEntry();
    await selectRadio(/^Edit the right face/);
    await selectRadio(/^Blue/);
    await pressButton('Sticker top right, no colour');

    expect(await readStoredFacelets()).toBe(replaceFacelets(BLANK_FACELETS, 11, 'B'));
  });

  it('counts down the remaining facelets of a color', async () => {
    await renderEntry();
    await pressButton('Sticker top left, no colour');

    expect(screen.getByRole('radio', { name: 'White, 7 left' })).toBeOnTheScreen();
  });

  it('says how to hold the cube for the next face', async () => {
    await renderEntry();
    await pressButton('Next face');

    expect(screen.getByText('Red centre facing you, white on top')).toBeOnTheScreen();
  });

  it('clears every facelet but the centers', async () => {
    await renderEntry(SCRAMBLED_FACELETS);
    await pressButton('Clear');

    expect(await readStoredFacelets()).toBe(BLANK_FACELETS);
  });

  it('undoes several changes, including Clear', async () => {
    await renderEntry(SCRAMBLED_FACELETS);
    await pressButton('Clear');
    await pressButton('Sticker top left, no colour');
    await pressButton('Undo');
    await pressButton('Undo');

    expect(await readStoredFacelets()).toBe(SCRAMBLED_FACELETS);
  });

  it('discards the undo history when all data is reset', async () => {
    await renderEntry(SCRAMBLED_FACELETS);
    await pressButton('Clear');
    await openTab('Home');
    await pressButton('Settings');
    await pressButton(/^Reset all data/);
    await pressButton('Erase everything');
    await pressButton('Go back');
    await openTab('Solver');

    expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
  });
});

describe('validation', () => {
  it.each([
    ['48 stickers have no colour', BLANK_FACELETS],
    ['The colour counts are wrong', editSolvedCube({ 18: 'U' })],
    ['A piece has impossible colours', editSolvedCube({ 19: 'D', 28: 'F' })],
    ['The same piece appears twice', editSolvedCube({ 19: 'R', 16: 'F' })],
    ['One edge is flipped', editSolvedCube({ 7: 'F', 19: 'U' })],
    ['One corner is twisted', editSolvedCube({ 8: 'F', 9: 'U', 20: 'R' })],
    ['Two pieces are swapped', editSolvedCube({ 10: 'F', 19: 'R' })],
    ['Already solved', SOLVED_FACELETS],
  ])('reports "%s"', async (expectedTitle, facelets) => {
    await renderEntry(facelets);
    await pressButton('Solve');

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  });

  it('keeps the selected face when it is faulty', async () => {
    await renderEntry();
    await pressButton('Next face');
    await pressButton('Solve');
    await pressButton('Edit stickers');

    expect(screen.getByRole('radio', { name: /^Edit the right face/ })).toBeChecked();
  });

  it('opens the first faulty face with its facelet highlighted', async () => {
    await renderEntry(editSolvedCube({ 10: 'D', 32: 'R' }));
    await pressButton('Solve');
    await pressButton('Edit stickers');

    expect(screen.getByRole('button', { name: /^Sticker top middle/ })).toHaveAccessibleName(
      'Sticker top middle, yellow, check this one',
    );
  });

  it('removes the fault as soon as an edit makes the net valid', async () => {
    await renderEntry(editSolvedCube({ 0: '?' }));
    await pressButton('Solve');
    await pressButton('Edit stickers');
    await pressButton('Sticker top left, no colour');

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });
});

describe('repair', () => {
  const misenteredFacelets = rotateFace(SCRAMBLED_FACELETS, 'U', 1);

  beforeEach(async () => {
    await renderEntry(misenteredFacelets);
    await pressButton('Solve');
  });

  it('suggests the repair without changing the net', async () => {
    expect(await screen.findByText('The top face looks turned a quarter turn.')).toBeOnTheScreen();
    expect(await readStoredFacelets()).toBe(misenteredFacelets);
  });

  it('applies the repair on Fix', async () => {
    await pressButton('Fix');

    expect(await readStoredFacelets()).toBe(SCRAMBLED_FACELETS);
  });

  it('restores the entered net on Undo fix', async () => {
    await pressButton('Fix');
    await pressButton('Undo fix');

    expect(await readStoredFacelets()).toBe(misenteredFacelets);
  });
});

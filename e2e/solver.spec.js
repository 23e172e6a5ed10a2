import { COLOR_NAME_BY_FACE } from '../src/cube/colors';
import { getFaceFacelets } from '../src/cube/faceletEdits';
import { SOLVED_FACELETS, applyNotation } from '../src/cube/facelets';
import { CELL_NAMES, ENTRY_ORDER } from '../src/features/solver/entryFaces';
import { expect, test } from './support/fixtures';
import { openTab, tapButton } from './support/touch';

const paintFacelet = async (page, cellName, colorName) => {
  await page.getByRole('radio', { name: `${colorName},` }).tap();
  await page.getByRole('button', { name: `Sticker ${cellName},` }).tap();
};

const enterFacelets = async (page, facelets) => {
  for (const face of ENTRY_ORDER) {
    for (const [cellIndex, cellName] of CELL_NAMES.entries()) {
      const color = getFaceFacelets(facelets, face)[cellIndex];
      if (cellName !== 'centre') await paintFacelet(page, cellName, COLOR_NAME_BY_FACE[color]);
    }
    await tapButton(page, 'Next face');
  }
};

const readSolution = async (page) => {
  await expect(page.getByText(/^Step 0\//)).toBeVisible();
  return page.getByRole('button', { name: /^Move \d+:/ }).allTextContents();
};

const solveRandomCube = async (page) => {
  await tapButton(page, 'Random');
  await expect(page.getByText(/^Scramble ·/)).toBeVisible();
  await tapButton(page, 'Solve');
  return readSolution(page);
};

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await openTab(page, 'Solver');
});

test('a net with 10 white stickers shows a color count error and stays open', async ({ page }) => {
  await enterFacelets(page, SOLVED_FACELETS);
  await paintFacelet(page, 'top left', 'white');
  await tapButton(page, 'Solve');

  await expect(page.getByRole('alert')).toContainText(
    'Each colour needs exactly 9 stickers. You have 10 white and only 8 green.',
  );
  await expect(page.getByRole('heading', { name: 'Solution' })).toHaveCount(0);
});

test('Random and Solve give at most 25 moves that step to a solved cube', async ({ page }) => {
  const { length: moveCount } = await solveRandomCube(page);
  expect(moveCount).toBeLessThanOrEqual(25);
  await expect(page.getByRole('img', { name: /^Scrambled cube/ })).toBeVisible();

  for (let tapCount = 0; tapCount < moveCount; tapCount += 1) await tapButton(page, 'Next move');

  await expect(page.getByText(`Step ${moveCount}/${moveCount}`)).toBeVisible();
  await expect(page.getByRole('img', { name: /^Solved cube/ })).toBeVisible();
});

test('the listed moves solve a cube entered on a small screen', async ({ page }) => {
  const facelets = applyNotation(SOLVED_FACELETS, "R U2 F' L D B2 R' U F2 D' L2 B U' R2");
  await page.setViewportSize({ width: 320, height: 568 });
  await enterFacelets(page, facelets);
  await tapButton(page, 'Solve');

  const solution = await readSolution(page);
  expect(applyNotation(facelets, solution.join(' '))).toBe(SOLVED_FACELETS);
});

test('a solution reopens at its step after a restart', async ({ page }) => {
  const { length: moveCount } = await solveRandomCube(page);
  await page.getByRole('button', { name: `Move ${moveCount}:` }).tap();
  await expect(page.getByText('Solved', { exact: true })).toBeVisible();

  await page.reload();
  await openTab(page, 'Solver');
  await tapButton(page, 'Show solution');

  await expect(page.getByText(`Step ${moveCount}/${moveCount}`)).toBeVisible();
});

test('free auto play stops at move 10 and offers the upgrade', async ({ page }) => {
  const { length: moveCount } = await solveRandomCube(page);
  await page.getByRole('button', { name: 'Move 8:' }).tap();
  await tapButton(page, 'Play');

  await expect(page.getByRole('heading', { name: 'Quarterturn Premium' })).toBeVisible();
  await tapButton(page, 'Close');
  await expect(page.getByText(`Step 10/${moveCount}`)).toBeVisible();
});

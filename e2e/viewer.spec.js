import CUBE_THEMES from '../src/content/cubeThemes.json';
import { FACES, SOLVED_FACELETS } from '../src/cube/facelets';
import { expect, test } from './support/fixtures';
import { seedUserData } from './support/seedUserData';
import { dragFingers, getCenter, openTab, tapButton } from './support/touch';

const [{ colors }] = CUBE_THEMES;

const getCube = (page) => page.getByRole('img', { name: /^Solved cube/ });

const getCubeWidth = (page) =>
  getCube(page)
    .locator('path')
    .first()
    .evaluate((path) => path.getBoundingClientRect().width);

const getVisibleFaces = async (page) => {
  const markup = await getCube(page).innerHTML();
  return FACES.filter((face) => markup.includes(colors[face])).join('');
};

const dragCube = async (page, deltaX, deltaY) => {
  const from = await getCenter(getCube(page));
  await dragFingers(page, [{ from, to: { x: from.x + deltaX, y: from.y + deltaY } }]);
};

const pinchCube = async (page, startRadius, endRadius) => {
  const { x, y } = await getCenter(getCube(page));
  const paths = [-1, 1].map((side) => ({
    from: { x: x + side * startRadius, y },
    to: { x: x + side * endRadius, y },
  }));
  await dragFingers(page, paths);
};

test.beforeEach(async ({ page }) => {
  await seedUserData(page, [
    { type: 'solverRunRecorded', start: SOLVED_FACELETS, solution: "R R'", moveCount: 2 },
  ]);
  await page.goto('/');
  await openTab(page, 'Solver');
  await tapButton(page, 'Reopen last solution');
  await expect.poll(() => getVisibleFaces(page)).toBe('URF');
});

test('a drag up and to the left reveals the bottom and back faces', async ({ page }) => {
  await dragCube(page, -150, -110);

  await expect.poll(() => getVisibleFaces(page)).toBe('RDB');
});

for (const [expectedZoom, startRadius, endRadius] of [
  [2, 20, 170],
  [0.6, 170, 20],
]) {
  test(`a pinch stops at ${expectedZoom}× zoom`, async ({ page }) => {
    const restingWidth = await getCubeWidth(page);
    await pinchCube(page, startRadius, endRadius);

    await expect
      .poll(async () => (await getCubeWidth(page)) / restingWidth)
      .toBeCloseTo(expectedZoom, 1);
  });
}

test('a double tap resets rotation and zoom', async ({ page }) => {
  const restingMarkup = await getCube(page).innerHTML();
  await pinchCube(page, 20, 170);
  await dragCube(page, -150, -110);
  await expect.poll(() => getVisibleFaces(page)).not.toBe('URF');

  const { x, y } = await getCenter(getCube(page));
  await page.touchscreen.tap(x, y);
  await page.touchscreen.tap(x, y);

  await expect.poll(() => getCube(page).innerHTML()).toBe(restingMarkup);
});

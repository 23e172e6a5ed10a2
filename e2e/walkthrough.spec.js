import { createRunAction } from '../src/features/solver/__tests__/solverFixtures';
import { expect, test } from './support/fixtures';
import { seedUserData } from './support/seedUserData';
import { openTab, tapButton } from './support/touch';

const RUN_ACTION = createRunAction("R' B' D2 L U' F2 R D' B L2 U F' R2 D B' L U2 R' F D2");

const openLastSolution = async (page) => {
  await openTab(page, 'Solver');
  await tapButton(page, 'Reopen last solution');
};

test('a beginner walkthrough resumes after a restart and solves the cube', async ({ page }) => {
  const nextButton = page.getByRole('button', { name: 'Next move' });
  await seedUserData(page, [RUN_ACTION]);
  await page.goto('/');
  await openLastSolution(page);
  await page.getByRole('radio', { name: 'Beginner' }).tap();
  await tapButton(page, 'Last edges');

  await page.reload();
  await openLastSolution(page);
  await expect(page.getByRole('link', { name: /^Lesson 10/ })).toBeVisible();
  while (await nextButton.isEnabled()) await nextButton.tap();

  await expect(page.getByRole('img', { name: /^Solved cube/ })).toBeVisible();
});

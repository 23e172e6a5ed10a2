import { expect, test } from './support/fixtures';
import { openTab } from './support/touch';

test('a fresh install shows no lessons, no best time, no streak and level 1 Cube Cadet', async ({
  page,
}) => {
  await page.goto('/');

  await openTab(page, 'Progress');

  await expect(page.getByLabel('Lessons completed: 0')).toBeVisible();
  await expect(page.getByLabel('Best time: —')).toBeVisible();
  await expect(page.getByLabel('Daily streak: 0')).toBeVisible();
  await expect(page.getByLabel('Level 1, Cube Cadet').filter({ visible: true })).toBeVisible();
});

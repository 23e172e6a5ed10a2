import { expect, test } from './support/fixtures';
import { openTab } from './support/touch';

test('a starred search result is listed under Favorites after a restart', async ({ page }) => {
  const favoriteButtons = page.getByRole('checkbox', { name: /^Favorite / });
  await page.goto('/');
  await openTab(page, 'Algorithms');

  await page.getByRole('searchbox').tap();
  await page.keyboard.type('T-perm');
  await expect(favoriteButtons).toHaveCount(1);
  await favoriteButtons.tap();
  await expect(favoriteButtons).toBeChecked();

  await page.reload();
  await openTab(page, 'Algorithms');
  await page.getByRole('checkbox', { name: 'Favorites' }).tap();

  await expect(favoriteButtons).toHaveCount(1);
  await expect(page.getByRole('button', { name: 'T-perm' })).toBeVisible();
});

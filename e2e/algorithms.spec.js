import { expect, test } from './support/fixtures';
import { dragFingers, openTab } from './support/touch';

const getFavoriteButtons = (page) => page.getByRole('checkbox', { name: /^Favorite / });

test('a starred search result is listed under Favorites after a restart', async ({ page }) => {
  const favoriteButtons = getFavoriteButtons(page);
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

test.describe('a search with many results', () => {
  const VISIBLE_ROW_COUNT = 7;

  test.beforeEach(async ({ page }) => {
    await page.goto('/');
    await openTab(page, 'Algorithms');
    await getFavoriteButtons(page).nth(VISIBLE_ROW_COUNT).waitFor();
    await page.getByRole('searchbox').tap();
    await page.keyboard.type('oll');
    await page.getByText('57 algorithms').waitFor();
  });

  test('mounts only the visible rows while the field has focus', async ({ page }) => {
    await expect(getFavoriteButtons(page)).toHaveCount(VISIBLE_ROW_COUNT);
  });

  test('mounts rows below the viewport after a drag', async ({ page }) => {
    await dragFingers(page, [{ from: { x: 200, y: 400 }, to: { x: 200, y: 360 } }]);

    // The drag reveals at most 1 more row, so this index stays below the viewport.
    await expect(getFavoriteButtons(page).nth(VISIBLE_ROW_COUNT + 2)).toBeAttached();
  });
});

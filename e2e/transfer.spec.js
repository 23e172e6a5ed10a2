import { getTimerExportPath } from '../test/readTimerExport';
import { expect, test } from './support/fixtures';
import { openTab, tapButton } from './support/touch';

const chooseFile = async (page, filePath) => {
  const fileChooserPromise = page.waitForEvent('filechooser');
  await tapButton(page, 'Choose a file to import');
  await (await fileChooserPromise).setFiles(filePath);
};

test('a Twisty Timer backup opens in History, and importing its export adds nothing', async ({
  page,
}) => {
  await page.goto('/');
  await openTab(page, 'Timer');
  await tapButton(page, 'History');
  await tapButton(page, 'Import times');

  await chooseFile(page, getTimerExportPath('twistyBackup.txt'));
  await page.getByRole('checkbox', { name: 'OH' }).tap();
  await tapButton(page, 'Import 3 solves');
  await expect(page.getByRole('button', { name: 'Solve 14.34, includes +2' })).toBeVisible();

  await tapButton(page, 'Import and export');
  const downloadPromise = page.waitForEvent('download');
  await tapButton(page, 'Export for a spreadsheet');
  await chooseFile(page, await (await downloadPromise).path());
  await expect(page.getByText('Nothing new')).toBeVisible();
});

import { test as baseTest, expect } from '@playwright/test';

const runWithCleanConsole = async (page, runTest) => {
  const messages = [];
  page.on('pageerror', (error) => messages.push(error.stack));
  page.on('console', (message) => {
    if (['error', 'warning'].includes(message.type())) {
      messages.push(message.text());
    }
  });
  await runTest(page);
  expect(messages).toEqual([]);
};

/**
 * Playwright's `test`, extended to fail on any console error, warning or uncaught exception.
 * `secondDevice` is a page that shares no storage with `page`.
 */
export const test = baseTest.extend({
  page: ({ page }, runTest) => runWithCleanConsole(page, runTest),
  secondDevice: async ({ browser }, runTest) => {
    const page = await browser.newPage();
    await runWithCleanConsole(page, runTest);
    await page.close();
  },
});

export { expect };

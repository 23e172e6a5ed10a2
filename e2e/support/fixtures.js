import { test as baseTest, expect } from '@playwright/test';

/** Playwright's `test`, extended to fail on any console error, warning or uncaught exception. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const problems = [];
    page.on('pageerror', (error) => problems.push(error.stack));
    page.on('console', (message) => {
      if (['error', 'warning'].includes(message.type())) {
        problems.push(message.text());
      }
    });
    await runTest(page);
    expect(problems).toEqual([]);
  },
});

export { expect };

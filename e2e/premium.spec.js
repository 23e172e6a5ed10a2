import { randomUUID } from 'node:crypto';
import { createSolveAction } from '../test/actions';
import { expect, test } from './support/fixtures';
import { seedUserData } from './support/seedUserData';
import { openAppWithServer, signInWithEmail } from './support/signIn';
import { openTab, tapButton } from './support/touch';

const solveRandomCube = async (page) => {
  const randomButton = page.getByRole('button', { name: 'Random' });
  await randomButton.tap();
  await expect(randomButton).toBeEnabled();
  await tapButton(page, 'Solve');
};

const buyPremium = async (page, email) => {
  await openAppWithServer(page);
  await tapButton(page, 'Settings');
  await tapButton(page, 'Get Premium');
  await tapButton(page, 'Unlock for $4.99');
  await signInWithEmail(page, email);
  const receiptResponse = page.waitForResponse('**/entitlement/verify');
  await tapButton(page, 'Succeed');
  await receiptResponse;
};

/** Checks the solver limit, an algorithm lock, the ad and a theme lock. Ends on Settings. */
const expectFreeTierLimits = async (page, { visible }) => {
  await openTab(page, 'Solver');
  await expect(page.getByText('3 solver runs left today')).toBeVisible({ visible });
  await openTab(page, 'Algorithms');
  await page.getByRole('searchbox').fill('Y-perm');
  await expect(
    page.getByRole('button', { name: visible ? 'Y-perm, locked' : 'Y-perm', exact: true }),
  ).toBeVisible();
  await openTab(page, 'Timer');
  await tapButton(page, 'History');
  await expect(page.getByLabel('Advertisement')).toBeVisible({ visible });
  await tapButton(page, 'Go back');
  await openTab(page, 'Home');
  await tapButton(page, 'Settings');
  await expect(page.getByRole('radio', { name: 'Neon, premium' })).toBeVisible({ visible });
};

test('a fourth solver run on the free tier opens the upgrade sheet', async ({ page }) => {
  await page.goto('/');
  await openTab(page, 'Solver');
  for (let runIndex = 0; runIndex < 3; runIndex++) {
    await solveRandomCube(page);
    await tapButton(page, 'Go back');
  }

  await solveRandomCube(page);

  await expect(page.getByRole('heading', { name: 'Quarterturn Premium' })).toBeVisible();
});

test('Restore on a second device removes the ads and locks', async ({ page, secondDevice }) => {
  const email = `${randomUUID()}@example.com`;
  await buyPremium(page, email);
  await seedUserData(secondDevice, [createSolveAction(20_000)]);
  await openAppWithServer(secondDevice);
  await expectFreeTierLimits(secondDevice, { visible: true });

  await tapButton(secondDevice, 'Restore purchase');
  await signInWithEmail(secondDevice, email);
  await tapButton(secondDevice, 'Done');
  await tapButton(secondDevice, 'Go back');

  await expectFreeTierLimits(secondDevice, { visible: false });
});

test('a tap outside the sign-in sheet keeps the typed address', async ({ page }) => {
  await openAppWithServer(page);
  await tapButton(page, 'Settings');
  await tapButton(page, 'Sign in');
  await page.getByLabel('Email address').fill('ann@example.com');

  await page.touchscreen.tap(100, 100);

  await tapButton(page, 'Send code');
  await expect(page.getByText(/code to ann@example.com/)).toBeVisible();
});

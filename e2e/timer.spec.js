import { createSolveAction } from '../test/actions';
import { expect, test } from './support/fixtures';
import { seedUserData } from './support/seedUserData';
import { timeSolve } from './support/timer';
import { createTouchDispatcher, dragFingers, getCenter, openTab, tapButton } from './support/touch';

const openTimer = async (page) => {
  await page.goto('/');
  await openTab(page, 'Timer');
};

test('times of 10, 12, 11, 15 and 9 s give an Ao5 of 11.00', async ({ page }) => {
  await openTimer(page);

  for (const seconds of [10, 12, 11, 15, 9]) {
    await timeSolve(page, seconds * 1000);
  }

  await expect(page.getByLabel('Ao5: 11.00')).toBeVisible();
});

test('two DNFs among five solves make the Ao5 DNF', async ({ page }) => {
  await openTimer(page);

  for (const isDnf of [false, true, false, true, false]) {
    await timeSolve(page, 10_000);
    if (isDnf) await page.getByRole('checkbox', { name: 'DNF' }).tap();
  }

  await expect(page.getByLabel('Ao5: DNF')).toBeVisible();
});

test('swiping a solve away in History recomputes the averages and the chart', async ({ page }) => {
  await seedUserData(
    page,
    [10, 12, 11, 15, 9, 40].map((seconds) => createSolveAction(seconds * 1000)),
  );
  await openTimer(page);
  await tapButton(page, 'History');
  const chart = page.getByRole('img', { name: /^Trend/ });
  await expect(page.getByLabel('Ao5: current 12.67')).toBeVisible();
  await expect(chart).toContainText('45s');

  const row = page.getByRole('button', { name: /^Solve 40\.00/ });
  await row.scrollIntoViewIfNeeded();
  const from = await getCenter(row);
  await dragFingers(page, [{ from, to: { x: from.x - 160, y: from.y } }]);

  await expect(row).toHaveCount(0);
  await expect(page.getByLabel('Ao5: current 11.00')).toBeVisible();
  await expect(chart).toHaveAccessibleName(
    'Trend of the last 5 solves: fastest 9.00, slowest 15.00',
  );
  await expect(chart).not.toContainText('45s');
});

test('stopping with two fingers records one solve, ended by the first', async ({ page }) => {
  await openTimer(page);
  const dispatchTouch = await createTouchDispatcher(page);
  const padCenter = await getCenter(page.getByRole('button', { name: 'Start timer' }));
  const firstFinger = { id: 0, ...(await getCenter(page.getByRole('tab').first())) };
  const startMs = Date.now();

  await dispatchTouch('touchStart', [padCenter], startMs - 400);
  await dispatchTouch('touchEnd', [], startMs);
  await page.getByRole('button', { name: 'Stop timer' }).waitFor();
  await dispatchTouch('touchStart', [firstFinger], startMs + 8000);
  await dispatchTouch('touchStart', [firstFinger, { id: 1, ...padCenter }], startMs + 8050);
  await dispatchTouch('touchEnd', [], startMs + 9000);

  await tapButton(page, 'History');
  await expect(page.getByRole('button', { name: /^Solve \d/ })).toHaveText([/^8\.00/]);
});

test('a second finger on the tab bar during the hold does not leave the timer', async ({
  page,
}) => {
  await openTimer(page);
  const dispatchTouch = await createTouchDispatcher(page);
  const padFinger = { id: 0, ...(await getCenter(page.getByLabel('Start timer'))) };
  const tabFinger = { id: 1, ...(await getCenter(page.getByRole('tab', { name: 'Quiz' }))) };

  await dispatchTouch('touchStart', [padFinger]);
  await dispatchTouch('touchStart', [padFinger, tabFinger]);

  await expect(page.getByText('Release to start', { exact: true })).toBeVisible();
});

test('a double tap on the delete icon of a session does not confirm the deletion', async ({
  page,
}) => {
  await seedUserData(page, [{ type: 'timerSessionCreated', name: 'Blind' }]);
  await openTimer(page);
  await tapButton(page, 'Session: Blind');
  const { x, y } = await getCenter(page.getByRole('button', { name: 'Delete Blind' }));

  await page.touchscreen.tap(x, y);
  await page.getByRole('heading', { name: 'Delete session?' }).waitFor();
  await page.touchscreen.tap(x, y);

  await expect(page.getByLabel('Session: Blind')).toBeAttached();
});

// The .mjs extension lets this spec import the server, which consists of ES modules.
import { expect, test } from '@playwright/test';
import { startIsolatedServer } from '../dev/server/startDevServer.js';

const EMAIL = 'ann@example.com';

let server;
test.beforeAll(async () => {
  server = await startIsolatedServer();
});
test.afterAll(() => server.close());

const readNewestCode = async (request) => {
  const response = await request.get(`${server.url}/dev/newest-code`, { params: { email: EMAIL } });
  return (await response.json()).code;
};

const signIn = async (request) => {
  await request.post(`${server.url}/auth/code`, { data: { email: EMAIL } });
  const data = { email: EMAIL, code: await readNewestCode(request) };
  const response = await request.post(`${server.url}/auth/verify`, { data });
  return (await response.json()).token;
};

test('the web page deletes an account after its code is entered', async ({ page, request }) => {
  const headers = { authorization: `Bearer ${await signIn(request)}` };
  const getEntitlementStatus = async () =>
    (await request.get(`${server.url}/entitlement`, { headers })).status();
  const submitCode = async (code) => {
    await page.getByLabel(`Code sent to ${EMAIL}`).fill(code);
    await page.getByRole('button', { name: 'Delete my account' }).tap();
  };

  await page.goto(`${server.url}/delete-account`);
  await page.getByLabel('Email address').fill(EMAIL);
  await page.getByRole('button', { name: 'Email me a code' }).tap();
  await submitCode('12345');
  await expect(page.getByRole('alert')).toContainText('doesn’t look right');
  expect(await getEntitlementStatus()).toBe(200);

  await submitCode(await readNewestCode(request));
  await expect(page.getByText('Your account has been deleted.')).toBeVisible();
  expect(await getEntitlementStatus()).toBe(401);
});

import { expect } from './fixtures';
import { tapButton } from './touch';

export const openAppWithServer = (page) => page.goto(`/?apiUrl=${process.env.E2E_API_URL}`);

/** Completes the open sign-in sheet with the code that the server mailed to `email`. */
export const signInWithEmail = async (page, email) => {
  await page.getByLabel('Email address').fill(email);
  await tapButton(page, 'Send code');
  const codeField = page.getByLabel('Code', { exact: true });
  await expect(codeField).toBeVisible();

  const response = await page.request.get(`${process.env.E2E_API_URL}/dev/newest-code`, {
    params: { email },
  });
  const { code } = await response.json();
  await codeField.fill(code);
  await codeField.press('Enter');
};

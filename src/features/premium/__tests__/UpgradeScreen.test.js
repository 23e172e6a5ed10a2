import { act, fireEventAsync, screen, userEvent } from '@testing-library/react-native';
import { ACCOUNT_OWNERSHIP, STORE_PURCHASE } from '../../../../test/premiumServices';
import { pressButton, renderApp } from '../../../../test/renderApp';
import { PremiumError } from '../../../domain/PremiumError';

const UNLOCK_LABEL = 'Unlock for €5,49';

let api;
let billing;

const submitEmail = async (email = 'ann@example.com') => {
  await fireEventAsync.changeText(await screen.findByLabelText('Email address'), email);
  await pressButton('Send code');
};

const completeSignIn = async () => {
  await submitEmail();
  await fireEventAsync.changeText(await screen.findByLabelText('Code'), '123456');
  await pressButton('Sign in');
};

beforeEach(async () => {
  const { services } = await renderApp({ route: 'Upgrade' });
  ({ api, billing } = services);
});

it('continues a restore after sign-in', async () => {
  api.getEntitlement.mockResolvedValue(ACCOUNT_OWNERSHIP);
  await pressButton('Restore');
  await completeSignIn();
  expect(await screen.findByText('Premium is unlocked')).toBeOnTheScreen();
});

it('unlocks when the store reports that a pending payment was approved', async () => {
  billing.getOwnership.mockResolvedValue(STORE_PURCHASE);
  const [notifyOwnershipChange] = billing.addOwnershipListener.mock.calls[0];
  await act(async () => notifyOwnershipChange());
  expect(screen.getByText('Premium is unlocked')).toBeOnTheScreen();
});

describe('after Unlock is pressed', () => {
  beforeEach(() => pressButton(UNLOCK_LABEL));

  it('continues to checkout after sign-in', async () => {
    await completeSignIn();
    expect(await screen.findByText('Premium is unlocked')).toBeOnTheScreen();
  });

  it('does not open checkout when the sheet is closed before the server responds', async () => {
    let resolveHealth;
    api.getHealth.mockReturnValue(new Promise((resolve) => (resolveHealth = resolve)));
    await completeSignIn();
    await pressButton('Close');
    await act(async () => resolveHealth({ stores: ['apple'] }));
    expect(billing.purchase).not.toHaveBeenCalled();
  });

  it('does not open checkout when the sheet is closed during sign-in', async () => {
    let resolveSignIn;
    api.verifyCode.mockReturnValue(new Promise((resolve) => (resolveSignIn = resolve)));
    await submitEmail();
    await fireEventAsync.changeText(screen.getByLabelText('Code'), '123456');
    await userEvent.press(screen.getByRole('button', { name: 'Sign in' }));
    await pressButton('Close');
    await act(async () => resolveSignIn({ token: 'token-1', userId: 'user-1' }));
    expect(billing.purchase).not.toHaveBeenCalled();
  });

  it.each([
    ['cancelled', /haven’t been charged/],
    ['pending', /waiting for approval/],
    ['failed', /store couldn’t complete/],
  ])('shows the message for a %s checkout', async (code, expectedMessage) => {
    billing.purchase.mockRejectedValue(new PremiumError(code));
    await completeSignIn();
    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it.each([
    ['invalidCode', /code isn’t right/],
    ['expiredCode', /code has expired/],
    ['tooManyAttempts', /Too many wrong tries/],
    ['offline', "You're offline — try again when connected"],
  ])('shows the message for sign-in error %s', async (code, expectedMessage) => {
    api.verifyCode.mockRejectedValue(new PremiumError(code));
    await completeSignIn();
    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('rejects a malformed email address without a request', async () => {
    await submitEmail('ann.example.com');
    expect(screen.getByText(/Enter an email address like/)).toBeOnTheScreen();
    expect(api.requestCode).not.toHaveBeenCalled();
  });

  it('explains an address that the mail server rejects', async () => {
    api.requestCode.mockRejectedValue(new PremiumError('invalidRequest'));
    await submitEmail();
    expect(await screen.findByText(/couldn’t send a code to that address/)).toBeOnTheScreen();
  });

  it('resends the code to the normalized address', async () => {
    await submitEmail(' Ann@Example.com ');
    await pressButton('Send a new code');
    expect(api.requestCode.mock.calls).toEqual([['ann@example.com'], ['ann@example.com']]);
  });

  it('keeps the typed address after Change email', async () => {
    await submitEmail();
    await pressButton('Change email');
    expect(screen.getByLabelText('Email address')).toHaveDisplayValue('ann@example.com');
  });
});

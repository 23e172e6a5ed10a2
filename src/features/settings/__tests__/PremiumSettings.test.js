import { fireEventAsync, screen } from '@testing-library/react-native';
import { createPremiumAction } from '../../../../test/actions';
import { createPremiumServices } from '../../../../test/premiumServices';
import { pressButton, renderApp } from '../../../../test/renderApp';
import { readStoredState, seedStorage } from '../../../../test/seedStorage';
import { PremiumError } from '../../../domain/PremiumError';

const SIGN_IN_ACTION = {
  type: 'entitlementChanged',
  entitlement: { userId: 'user-1', email: 'ann@example.com' },
};

const selectTheme = (name) => fireEventAsync.press(screen.getByRole('radio', { name }));

describe('cube theme', () => {
  it('stores the theme that a premium user selects', async () => {
    await seedStorage([createPremiumAction()]);
    await renderApp({ route: 'Settings' });
    await selectTheme('Neon');
    expect((await readStoredState()).profile.theme).toBe('neon');
  });

  it('selects the default theme after a reset', async () => {
    await seedStorage([createPremiumAction()]);
    await renderApp({ route: 'Settings' });
    await selectTheme('Neon');
    await pressButton('Reset all data');
    await pressButton('Erase everything');
    expect(await screen.findByRole('radio', { name: 'Classic' })).toBeChecked();
  });

  it('offers the upgrade for a locked theme', async () => {
    await renderApp({ route: 'Settings' });
    await selectTheme('Neon, premium');
    await pressButton('Unlock Neon');
    expect(screen.getByText('Cube themes are part of Premium.')).toBeOnTheScreen();
  });
});

describe('account', () => {
  beforeEach(() => seedStorage([SIGN_IN_ACTION]));

  it('signs out after confirmation', async () => {
    await renderApp({ route: 'Settings' });
    await pressButton('Sign out');
    await pressButton('Yes, sign out');
    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  it('shows the offline message when account deletion fails', async () => {
    const { services } = await renderApp({ route: 'Settings' });
    services.api.deleteAccount.mockRejectedValue(new PremiumError('offline'));
    await pressButton('Delete account');
    await pressButton('Yes, delete account');
    expect(await screen.findByText(/You're offline/)).toBeOnTheScreen();
  });

  it('asks for sign-in when the token has expired', async () => {
    const services = createPremiumServices();
    services.api.getEntitlement.mockRejectedValue(new PremiumError('unauthorized'));
    await renderApp({ route: 'Settings', services });
    expect(await screen.findByRole('button', { name: 'Sign in again' })).toBeOnTheScreen();
  });
});

import { renderAsync, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import '../../index';
import { pressButton } from '../../test/renderApp';

jest.mock('@sentry/react-native', () => ({ init: jest.fn() }));
jest.mock('expo', () => {
  const expo = jest.requireActual('expo');
  const storeBillingModule = {
    store: 'apple',
    getProduct: async () => ({ displayPrice: '£4.99' }),
    getPurchases: async () => [],
    addListener: () => ({ remove: () => {} }),
  };
  return {
    ...expo,
    registerRootComponent: jest.fn(),
    requireNativeModule: (name) =>
      name === 'StoreBilling' ? storeBillingModule : expo.requireNativeModule(name),
  };
});

const [[RootComponent]] = registerRootComponent.mock.calls;

beforeEach(() => renderAsync(<RootComponent />));

it('renders the seven tabs', async () => {
  const tabs = await screen.findAllByRole('tab');
  expect(tabs.map(({ props }) => props.accessibilityLabel)).toEqual([
    'Home',
    'Learn',
    'Solver',
    'Algorithms',
    'Timer',
    'Quiz',
    'Progress',
  ]);
});

it('reads the price from the native billing module', async () => {
  await pressButton('Settings');
  await pressButton('Get Premium');
  expect(await screen.findByRole('button', { name: 'Unlock for £4.99' })).toBeOnTheScreen();
});

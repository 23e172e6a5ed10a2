import { renderAsync, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { Alert, NativeModules } from 'react-native';
import { pressButton } from '../../test/renderApp';
import { seedStorage } from '../../test/seedStorage';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-secure-store', () => ({ getItemAsync: async () => 'token-1' }));

const RESPONSE_BODY = { premium: false, stores: ['apple'] };

let RootComponent;

beforeAll(() => {
  global.fetch = jest.fn(async () => ({ ok: true, json: async () => RESPONSE_BODY }));
  jest
    .spyOn(NativeModules.SourceCode, 'getConstants')
    .mockReturnValue({ scriptURL: 'http://bundler.test:8081/index.bundle?platform=ios' });
  require('../index');
  [RootComponent] = registerRootComponent.mock.lastCall;
});

beforeEach(async () => {
  await seedStorage([{ type: 'entitlementChanged', entitlement: { userId: 'user-1' } }]);
  await renderAsync(<RootComponent />);
  await screen.findAllByRole('tab');
});

it('calls the dev server on the host that served the bundle', () => {
  expect(fetch).toHaveBeenCalledWith('http://bundler.test:8090/entitlement', expect.anything());
});

it('unlocks premium when the tester picks Succeed', async () => {
  jest
    .spyOn(Alert, 'alert')
    .mockImplementation((title, message, buttons) =>
      buttons.find(({ text }) => text === 'Succeed').onPress(),
    );

  await pressButton('Settings');
  await pressButton('Get Premium');
  await pressButton('Unlock for $4.99');

  expect(await screen.findByText('Premium is unlocked')).toBeOnTheScreen();
});

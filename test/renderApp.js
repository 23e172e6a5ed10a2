import { createNavigationContainerRef } from '@react-navigation/native';
import { act, fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import BlankAdBanner from '../dev/BlankAdBanner';
import App from '../src/App';
import { deviceServices } from '../src/services/deviceServices';
import { createPremiumServices } from './premiumServices';
import { readSolverTableBytes } from './readSolverTableBytes';

// A tab mounts and updates only when it is shown: a background task would render outside act().
jest.mock('../src/utils/scheduleBackgroundTask');

const createTestServices = () => ({
  ...deviceServices,
  readSolverTableBytes,
  files: { pickFile: jest.fn(), shareTextFile: jest.fn() },
  ...createPremiumServices(),
  AdBanner: BlankAdBanner,
});

/**
 * Renders the whole app over the current content of AsyncStorage and opens `route`, if given.
 * `services` override the test defaults. Resolves to `{ navigation, services }`.
 */
export const renderApp = async ({ route, params, services: serviceOverrides } = {}) => {
  const navigation = createNavigationContainerRef();
  const services = { ...createTestServices(), ...serviceOverrides };

  await renderAsync(<App services={services} navigationRef={navigation} />);
  await screen.findAllByRole('tab');
  if (route) {
    await act(async () => navigation.navigate(route, params));
  }
  return { navigation, services };
};

export const pressButton = async (name) =>
  fireEventAsync.press(await screen.findByRole('button', { name }));

export const openTab = (name) => fireEventAsync.press(screen.getByRole('tab', { name }));

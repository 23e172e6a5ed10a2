import AsyncStorage from '@react-native-async-storage/async-storage';
import { createSeededRandom } from '../src/cube/random';
import { TEST_SEED } from './testSeed';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-haptics');
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

// React Native provides these globals; its Jest environment does not.
global.requestIdleCallback = (callback) => setTimeout(callback, 0);
global.cancelIdleCallback = (timeoutId) => clearTimeout(timeoutId);

beforeEach(async () => {
  await AsyncStorage.clear();
  jest.clearAllMocks();
  jest.spyOn(Math, 'random').mockImplementation(createSeededRandom(TEST_SEED));
});

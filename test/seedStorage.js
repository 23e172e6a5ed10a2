import AsyncStorage from '@react-native-async-storage/async-storage';
import { readStorage } from '../src/store/persistence/readStorage';
import { buildStoredPairs } from './buildStoredPairs';

/** Stores the result of `actions`, as an earlier launch would have. Call it before renderApp. */
export const seedStorage = (actions) =>
  Promise.all(buildStoredPairs(actions).map(([key, value]) => AsyncStorage.setItem(key, value)));

/** Resolves to the state that the next launch would load. */
export const readStoredState = async () => (await readStorage(AsyncStorage)).state;

import { createStore } from '../createStore';
import { protectLargeHistory } from '../slices/solves';
import { createAutosave } from './createAutosave';
import { readStorage } from './readStorage';

/**
 * Loads the state from `storage`, which has AsyncStorage's interface, and saves it after every
 * action. Resolves to `{ store, failures }`; see readStorage for `failures`.
 * `store.saveChanges()` resolves to whether every change so far is stored.
 */
export const openStore = async ({ storage, onWriteError, ...storeOptions }) => {
  const { state, failures, inventory } = await readStorage(storage);
  // An unreadable record may be the one that had disabled pruning.
  const initialState = failures.length > 0 ? protectLargeHistory(state) : state;
  const store = createStore({ ...storeOptions, initialState });
  const { getState } = store;
  const saveChanges = createAutosave({ storage, inventory, getState, onError: onWriteError });
  store.subscribe(saveChanges);
  return { store: { ...store, saveChanges }, failures };
};

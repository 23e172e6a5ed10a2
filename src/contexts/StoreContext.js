import { randomUUID } from 'expo-crypto';
import { createContext, useContext, useState, useSyncExternalStore } from 'react';
import { useClockTicks } from '../hooks/useClockTicks';
import { createStore } from '../store/createStore';
import { INITIAL_STATE } from '../store/initialState';
import { selectSettings } from '../store/selectors';
import { playHaptic } from '../utils/playHaptic';
import { useToast } from './ToastContext';

const StoreContext = createContext(null);

export const StoreProvider = ({ children }) => {
  const showToast = useToast();
  const [store] = useState(() =>
    createStore({
      initialState: INITIAL_STATE,
      createId: randomUUID,
      getDate: () => new Date(),
      onUnlock: ({ name, icon }, state) => {
        showToast({ title: 'Achievement unlocked', message: name, icon, tone: 'primary' });
        playHaptic('success', selectSettings(state));
      },
    }),
  );
  useClockTicks(store.dispatch);

  return <StoreContext value={store}>{children}</StoreContext>;
};

export const useStore = () => useContext(StoreContext);

export const useDispatch = () => useStore().dispatch;

/** `selector` must return the same value for the same state; memoize one that builds an object. */
export const useSelector = (selector) => {
  const store = useStore();
  return useSyncExternalStore(store.subscribe, () => selector(store.getState()));
};

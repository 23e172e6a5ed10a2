import { createContext, useContext, useEffect, useState, useSyncExternalStore } from 'react';
import { useClockTicks } from '../hooks/useClockTicks';
import { openDeviceStore } from './openDeviceStore';
import { useToast } from './ToastContext';

const StoreContext = createContext(null);

/**
 * Renders `children` once the saved state is loaded. When storage cannot be opened at all, it throws
 * to the nearest error boundary, since starting from the defaults would hide the user's data.
 */
export const StoreProvider = ({ children }) => {
  const showToast = useToast();
  const [store, setStore] = useState(null);
  const [loadError, setLoadError] = useState(null);

  useEffect(() => {
    openDeviceStore(showToast).then(setStore, setLoadError);
  }, [showToast]);
  useClockTicks(store);

  if (loadError) throw loadError;
  return store && <StoreContext value={store}>{children}</StoreContext>;
};

/** Returns `{ getState, subscribe, dispatch, saveChanges }`. */
export const useStore = () => useContext(StoreContext);

export const useDispatch = () => useStore().dispatch;

/** `selector` must return the same value for the same state; memoize one that builds an object. */
export const useSelector = (selector) => {
  const store = useStore();
  return useSyncExternalStore(store.subscribe, () => selector(store.getState()));
};

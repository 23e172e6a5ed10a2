import {
  createContext,
  useContext,
  useEffect,
  useLayoutEffect,
  useState,
  useSyncExternalStore,
} from 'react';
import { useClockTicks } from '../hooks/useClockTicks';
import { createStoreReplica } from '../store/createStoreReplica';
import { scheduleBackgroundTask } from '../utils/scheduleBackgroundTask';
import { openDeviceStore } from './openDeviceStore';
import { useToast } from './ToastContext';

// Long enough for the response to the latest action to be on screen.
const DEFERRED_SYNC_DELAY_MS = 500;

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

/** While `isDeferred`, `children` receive state changes in a background task instead of at once. */
export const DeferredStoreProvider = ({ isDeferred, children }) => {
  const store = useStore();
  const [replica] = useState(() => createStoreReplica(store));

  useLayoutEffect(() => {
    replica.syncState();
    if (!isDeferred) return store.subscribe(replica.syncState);

    let cancelSync;
    const unsubscribe = store.subscribe(() => {
      cancelSync?.();
      cancelSync = scheduleBackgroundTask(replica.syncState, DEFERRED_SYNC_DELAY_MS);
    });
    return () => {
      cancelSync?.();
      unsubscribe();
    };
  }, [store, replica, isDeferred]);

  return <StoreContext value={replica}>{children}</StoreContext>;
};

export const useDispatch = () => useStore().dispatch;

/** `selector` must return the same value for the same state; memoize one that builds an object. */
export const useSelector = (selector) => {
  const store = useStore();
  return useSyncExternalStore(store.subscribe, () => selector(store.getState()));
};

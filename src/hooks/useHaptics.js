import { useCallback } from 'react';
import { useStore } from '../contexts/StoreContext';
import { selectSettings } from '../store/selectors';
import { playHaptic } from '../utils/playHaptic';

/** Returns a stable `triggerHaptic('selection' | 'impact' | 'success' | 'warning' | 'error')`. */
export const useHaptics = () => {
  const store = useStore();
  return useCallback((type) => playHaptic(type, selectSettings(store.getState())), [store]);
};

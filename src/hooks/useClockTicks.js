import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import { useEffect } from 'react';
import { AppState } from 'react-native';

/**
 * Dispatches `clockTicked` at each local midnight and each change of the app state. Like any action
 * it retries a failed write, so unsaved changes get a last attempt when the app is left.
 */
export const useClockTicks = (store) => {
  useEffect(() => {
    if (!store) return undefined;

    let timeoutId;
    const updateClock = () => {
      store.dispatch({ type: 'clockTicked' });
      clearTimeout(timeoutId);
      timeoutId = setTimeout(updateClock, startOfTomorrow() - Date.now());
    };
    updateClock();

    const subscription = AppState.addEventListener('change', updateClock);
    return () => {
      clearTimeout(timeoutId);
      subscription.remove();
    };
  }, [store]);
};

import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Calls `callback` each time the app returns to the foreground. */
export const useForegroundEffect = (callback) => {
  const handleStateChange = useEffectEvent((appState) => {
    if (appState === 'active') {
      callback();
    }
  });

  useEffect(() => {
    const subscription = AppState.addEventListener('change', handleStateChange);
    return () => subscription.remove();
  }, []);
};

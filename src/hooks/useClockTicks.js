import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import { useEffect, useState } from 'react';
import { useForegroundEffect } from './useForegroundEffect';

/** Dispatches `clockTicked` at each local midnight and each return to the foreground. */
export const useClockTicks = (dispatch) => {
  const [tickCount, setTickCount] = useState(0);

  useForegroundEffect(() => setTickCount((count) => count + 1));

  useEffect(() => {
    dispatch({ type: 'clockTicked' });
    const timeoutId = setTimeout(() => setTickCount(tickCount + 1), startOfTomorrow() - Date.now());
    return () => clearTimeout(timeoutId);
  }, [dispatch, tickCount]);
};

import { useFocusEffect } from '@react-navigation/native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useCallback, useId } from 'react';

// Both calls reject when Android has no current activity; there is then no window to keep awake.
const ignoreError = () => {};

/** Prevents the display from sleeping while the screen is focused and `isEnabled` is true. */
export const useKeepAwakeWhileFocused = (isEnabled = true) => {
  const tag = useId();

  useFocusEffect(
    useCallback(() => {
      if (!isEnabled) {
        return undefined;
      }
      activateKeepAwakeAsync(tag).catch(ignoreError);
      return () => {
        deactivateKeepAwake(tag).catch(ignoreError);
      };
    }, [isEnabled, tag]),
  );
};

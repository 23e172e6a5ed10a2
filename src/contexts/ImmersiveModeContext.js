import { createContext, useContext, useLayoutEffect, useState } from 'react';

const IsImmersiveContext = createContext(false);
const SetIsImmersiveContext = createContext(null);

export const ImmersiveModeProvider = ({ children }) => {
  const [isImmersive, setIsImmersive] = useState(false);

  return (
    <SetIsImmersiveContext value={setIsImmersive}>
      <IsImmersiveContext value={isImmersive}>{children}</IsImmersiveContext>
    </SetIsImmersiveContext>
  );
};

export const useIsImmersive = () => useContext(IsImmersiveContext);

/** Hides the tab bar and defers toasts while `isEnabled` is true. */
export const useImmersiveMode = (isEnabled) => {
  const setIsImmersive = useContext(SetIsImmersiveContext);

  useLayoutEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    setIsImmersive(true);
    return () => setIsImmersive(false);
  }, [isEnabled, setIsImmersive]);
};

import { createContext, startTransition, useContext, useLayoutEffect, useState } from 'react';

const IsImmersiveContext = createContext(false);
const SetOverlayCountContext = createContext(null);

export const ImmersiveModeProvider = ({ children }) => {
  const [overlayCount, setOverlayCount] = useState(0);

  return (
    <SetOverlayCountContext value={setOverlayCount}>
      <IsImmersiveContext value={overlayCount > 0}>{children}</IsImmersiveContext>
    </SetOverlayCountContext>
  );
};

export const useIsImmersive = () => useContext(IsImmersiveContext);

/** While the calling overlay is mounted, toasts wait and screen readers skip the tab bar. */
export const useImmersiveMode = () => {
  const setOverlayCount = useContext(SetOverlayCountContext);

  useLayoutEffect(() => {
    setOverlayCount((count) => count + 1);
    // The uncovered screen paints before a queued toast renders.
    return () => startTransition(() => setOverlayCount((count) => count - 1));
  }, [setOverlayCount]);
};

import { createContext, useCallback, useContext, useRef, useState } from 'react';

const ShowToastContext = createContext(null);
const ToastQueueContext = createContext(null);

const enqueueToast = (queue, toast) => {
  // An action refers to what the user just did: it goes first and replaces any earlier action.
  if (toast.action) {
    return [toast, ...queue.filter(({ action }) => !action)];
  }
  const isQueued = queue.some(
    ({ title, message }) => title === toast.title && message === toast.message,
  );
  return isQueued ? queue : [...queue, toast];
};

export const ToastProvider = ({ children }) => {
  const [queue, setQueue] = useState([]);
  const nextIdRef = useRef(0);

  const showToast = useCallback((toast) => {
    const id = nextIdRef.current++;
    setQueue((current) => enqueueToast(current, { ...toast, id }));
  }, []);

  const dismissToast = useCallback((toastId) => {
    setQueue((current) => current.filter(({ id }) => id !== toastId));
  }, []);

  return (
    <ShowToastContext value={showToast}>
      <ToastQueueContext value={{ currentToast: queue[0], dismissToast }}>
        {children}
      </ToastQueueContext>
    </ShowToastContext>
  );
};

/**
 * Returns `showToast({ message, title?, icon?, tone?, action?: { label, onPress } })`.
 * `tone` is `info`, `primary`, `success` or `danger`.
 */
export const useToast = () => useContext(ShowToastContext);

export const useToastQueue = () => useContext(ToastQueueContext);

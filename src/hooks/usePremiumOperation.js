import { useRef, useState } from 'react';
import { usePremiumContext } from './usePremiumContext';

/**
 * Runs one operation of store/premium/ at a time. `runOperation(operation, ...args)` resolves to
 * true on success; after a failure it resolves to false and `errorCode` holds the cause.
 */
export const usePremiumOperation = () => {
  const context = usePremiumContext();
  const [status, setStatus] = useState({ activeOperation: null, errorCode: null });
  // State alone would let a second tap through before the next render.
  const isRunningRef = useRef(false);

  const runOperation = async (operation, ...args) => {
    if (isRunningRef.current) {
      return false;
    }
    isRunningRef.current = true;
    setStatus({ activeOperation: operation, errorCode: null });
    try {
      await operation(context, ...args);
      setStatus({ activeOperation: null, errorCode: null });
      return true;
    } catch (error) {
      setStatus({ activeOperation: null, errorCode: error.code ?? 'unknown' });
      return false;
    } finally {
      isRunningRef.current = false;
    }
  };

  return { ...status, runOperation };
};

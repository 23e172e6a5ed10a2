import { useState } from 'react';
import { useStore } from '../../contexts/StoreContext';
import { useToast } from '../../contexts/ToastContext';

/**
 * `replaceData(action)` dispatches `action`, shows `successMessage` once the result is stored, and
 * calls `onFinish`. The store itself reports a failed write.
 */
export const useReplaceData = (successMessage, onFinish) => {
  const store = useStore();
  const showToast = useToast();
  const [isSaving, setIsSaving] = useState(false);

  const replaceData = async (action) => {
    setIsSaving(true);
    store.dispatch(action);
    if (await store.saveChanges()) showToast({ message: successMessage, tone: 'success' });
    setIsSaving(false);
    onFinish();
  };

  return { isSaving, replaceData };
};

import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useStore } from '../../contexts/StoreContext';
import { useToast } from '../../contexts/ToastContext';
import { countNewSolves, createImportedSessions } from '../../domain/timerExports/planImport';
import { formatCount } from '../../utils/formatCount';
import { idleScheduler } from '../../utils/idleScheduler';

/**
 * `saveImport(plans)` stores their new solves and opens the first session in History. The store
 * itself reports and retries a failed write.
 */
export const useSaveImport = () => {
  const navigation = useNavigation();
  const store = useStore();
  const showToast = useToast();
  const [isSaving, setIsSaving] = useState(false);

  const storeSolves = async (plans) => {
    const sessions = createImportedSessions(plans, randomUUID);
    store.dispatch({ type: 'solvesImported', sessions });
    store.dispatch({ type: 'timerSessionSelected', sessionId: sessions[0].id });
    if (await store.saveChanges()) {
      const message = `Imported ${formatCount(countNewSolves(plans), 'solve')}`;
      showToast({ message, tone: 'success' });
    }
    // Without History in the stack, popTo replaces this screen with it.
    if (navigation.isFocused()) navigation.popTo('History');
  };

  const saveImport = (plans) => {
    setIsSaving(true);
    // The spinner must render first, since a large import blocks the thread.
    idleScheduler.scheduleTask(() => storeSolves(plans));
  };

  return { isSaving, saveImport };
};

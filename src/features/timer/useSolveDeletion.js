import { useCallback } from 'react';
import { useStore } from '../../contexts/StoreContext';
import { useToast } from '../../contexts/ToastContext';
import { formatSolveResult } from '../../domain/solveTime';
import { useHaptics } from '../../hooks/useHaptics';
import { selectActiveSession } from '../../store/solveSelectors';

/** Returns a stable function that deletes a solve of the active session and offers Undo. */
export const useSolveDeletion = () => {
  const { dispatch, getState } = useStore();
  const showToast = useToast();
  const triggerHaptic = useHaptics();

  return useCallback(
    (solve) => {
      const sessionId = selectActiveSession(getState()).id;
      dispatch({ type: 'solveDeleted', solveId: solve.id });
      triggerHaptic('impact');
      showToast({
        message: `Deleted ${formatSolveResult(solve)}`,
        icon: 'trash-can-outline',
        action: {
          label: 'Undo',
          onPress: () => dispatch({ type: 'solveRestored', solve, sessionId }),
        },
      });
    },
    [dispatch, getState, showToast, triggerHaptic],
  );
};

import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useDispatch, useSelector } from '../../contexts/StoreContext';
import { canUseSolutionMethod } from '../../domain/freeTier';
import { useIsPremium } from '../../hooks/useIsPremium';
import { selectSolver } from '../../store/selectors';

export const FASTEST_METHOD_ID = 'fastest';
export const METHOD_OPTIONS = [
  { value: FASTEST_METHOD_ID, label: 'Fastest' },
  { value: 'beginner', label: 'Beginner' },
  { value: 'cfop', label: 'CFOP' },
];

/**
 * The stored method and step of the Solution screen. While the screen stays open, a method resumes
 * at the step where it was left.
 */
export const useSolutionMethod = () => {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const isPremium = useIsPremium();
  const stored = useSelector(selectSolver);
  const stepIndexByMethodIdRef = useRef({});

  const storedMethodId =
    METHOD_OPTIONS.find(({ value }) => value === stored.methodId)?.value ?? FASTEST_METHOD_ID;
  // The stored method is locked when premium has lapsed since it was selected.
  const isLocked = !canUseSolutionMethod(storedMethodId, isPremium);
  const methodId = isLocked ? FASTEST_METHOD_ID : storedMethodId;
  const stepIndex = isLocked ? 0 : stored.stepIndex;

  const selectMethod = (nextMethodId) => {
    if (!canUseSolutionMethod(nextMethodId, isPremium)) {
      navigation.navigate('Upgrade', { reason: 'cfop' });
      return;
    }
    dispatch({
      type: 'solutionStepChanged',
      methodId: nextMethodId,
      stepIndex: stepIndexByMethodIdRef.current[nextMethodId] ?? 0,
    });
  };

  const changeStep = (nextStepIndex) => {
    stepIndexByMethodIdRef.current[methodId] = nextStepIndex;
    dispatch({ type: 'solutionStepChanged', methodId, stepIndex: nextStepIndex });
  };

  return { methodId, stepIndex, selectMethod, changeStep };
};

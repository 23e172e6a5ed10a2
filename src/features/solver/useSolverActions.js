import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from '../../contexts/StoreContext';
import { parseSequence } from '../../cube/notation';
import { getRemainingSolverRuns } from '../../domain/freeTier';
import { useCubeSolver } from '../../hooks/useCubeSolver';
import {
  selectIsPremium,
  selectLastSolverRun,
  selectTodaySolverRunCount,
} from '../../store/selectors';
import { useSolverTask } from './useSolverTask';

const selectRemainingRunCount = (state) =>
  getRemainingSolverRuns(selectTodaySolverRunCount(state), selectIsPremium(state));

/** Solve and Random for `draft`. Only a search that finds a new solution costs a solver run. */
export const useSolverActions = ({ facelets, changeDraft }) => {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const { solveFacelets, generateStateScramble } = useCubeSolver();
  const { runTask, ...taskState } = useSolverTask(facelets);
  const remainingRunCount = useSelector(selectRemainingRunCount);
  const lastRun = useSelector(selectLastSolverRun);
  const hasSolution = lastRun?.start === facelets;

  const recordSolution = (solution) => {
    const moveCount = parseSequence(solution).length;
    dispatch({ type: 'solverRunRecorded', start: facelets, solution, moveCount });
    navigation.navigate('Solution');
  };

  /** Requires a valid, unsolved draft. */
  const openSolution = () => {
    if (hasSolution) navigation.navigate('Solution');
    else if (remainingRunCount === 0) navigation.navigate('Upgrade', { reason: 'solverRuns' });
    else runTask('solve', (signal) => solveFacelets(facelets, signal), recordSolution);
  };

  const randomizeDraft = () => runTask('random', generateStateScramble, changeDraft);

  return {
    ...taskState,
    remainingRunCount,
    hasLastRun: lastRun !== null,
    hasSolution,
    openSolution,
    randomizeDraft,
  };
};

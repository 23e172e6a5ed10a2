import { useMemo } from 'react';
import { View } from 'react-native';
import Badge from '../../components/Badge';
import CubePlayer from '../../components/CubePlayer';
import Screen from '../../components/Screen';
import { useDispatch, useSelector } from '../../contexts/StoreContext';
import { parseSequence } from '../../cube/notation';
import { getAutoPlayLimit } from '../../domain/freeTier';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useIsPremium } from '../../hooks/useIsPremium';
import { useKeepAwakeWhileFocused } from '../../hooks/useKeepAwakeWhileFocused';
import { selectLastSolverRun, selectSolver } from '../../store/selectors';
import { formatCount } from '../../utils/formatCount';
import { tw } from '../../utils/tw';

const describeLength = (moveCount, autoPlayLimit) =>
  moveCount > autoPlayLimit
    ? `${moveCount} moves · auto play stops at ${autoPlayLimit}`
    : formatCount(moveCount, 'move');

/** Plays the last solver run from its stored step. */
const SolutionScreen = ({ navigation }) => {
  useKeepAwakeWhileFocused();
  const dispatch = useDispatch();
  const isCompact = useIsCompact();
  const autoPlayLimit = getAutoPlayLimit(useIsPremium());
  const { start, solution } = useSelector(selectLastSolverRun);
  const { stepIndex } = useSelector(selectSolver);
  const moves = useMemo(() => parseSequence(solution), [solution]);
  const isFinished = stepIndex === moves.length;

  return (
    <Screen
      title="Solution"
      subtitle={describeLength(moves.length, isFinished ? Infinity : autoPlayLimit)}
      headerActions={
        isFinished && (
          <Badge label="Solved" icon="check-bold" color="success" style={tw`mr-2 self-center`} />
        )
      }
      isScrollable={false}
    >
      <View style={tw`flex-1 px-4 pb-3 pt-1`}>
        <CubePlayer
          startFacelets={start}
          moves={moves}
          isLarge={!isCompact}
          initialStepIndex={stepIndex}
          onStepChange={(index) => dispatch({ type: 'solutionStepChanged', stepIndex: index })}
          autoPlayLimit={autoPlayLimit}
          onAutoPlayLimit={() => navigation.navigate('Upgrade', { reason: 'autoPlay' })}
        />
      </View>
    </Screen>
  );
};

export default SolutionScreen;

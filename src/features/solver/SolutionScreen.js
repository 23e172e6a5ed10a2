import { useMemo } from 'react';
import { View } from 'react-native';
import Badge from '../../components/Badge';
import CubePlayer from '../../components/CubePlayer';
import Screen from '../../components/Screen';
import { useSelector } from '../../contexts/StoreContext';
import { parseSequence } from '../../cube/notation';
import { getAutoPlayLimit } from '../../domain/freeTier';
import { buildTimeline } from '../../domain/walkthrough/timeline';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useIsPremium } from '../../hooks/useIsPremium';
import { useKeepAwakeWhileFocused } from '../../hooks/useKeepAwakeWhileFocused';
import { selectLastSolverRun } from '../../store/selectors';
import { formatCount } from '../../utils/formatCount';
import { tw } from '../../utils/tw';
import MethodSwitch from './MethodSwitch';
import { FASTEST_METHOD_ID, useSolutionMethod } from './useSolutionMethod';
import WalkthroughPlayer from './WalkthroughPlayer';

const describeLength = (moveCount, autoPlayLimit) =>
  moveCount > autoPlayLimit
    ? `${moveCount} moves · auto play stops at ${autoPlayLimit}`
    : formatCount(moveCount, 'move');

/** Plays the cube of the last solver run in the stored method, from the stored step. */
const SolutionScreen = ({ navigation }) => {
  useKeepAwakeWhileFocused();
  const isCompact = useIsCompact();
  const autoPlayLimit = getAutoPlayLimit(useIsPremium());
  const { start, solution } = useSelector(selectLastSolverRun);
  const { methodId, stepIndex, selectMethod, changeStep } = useSolutionMethod();
  const timeline = useMemo(
    () => (methodId === FASTEST_METHOD_ID ? null : buildTimeline(start, methodId)),
    [start, methodId],
  );
  const moves = useMemo(() => timeline?.moves ?? parseSequence(solution), [timeline, solution]);
  const isFinished = stepIndex === moves.length;

  const playbackOptions = {
    initialStepIndex: stepIndex,
    onStepChange: changeStep,
    autoPlayLimit,
    onAutoPlayLimit: () => navigation.navigate('Upgrade', { reason: 'autoPlay' }),
  };
  const methodSwitch = <MethodSwitch methodId={methodId} onChange={selectMethod} />;
  const solvedBadge = isFinished && (
    <Badge label="Solved" icon="check-bold" color="success" style={tw`mr-2 self-center`} />
  );

  // On a short screen the switch covers the title, which leaves its row to the cube.
  return (
    <Screen
      title="Solution"
      subtitle={describeLength(moves.length, isFinished ? Infinity : autoPlayLimit)}
      headerActions={
        isCompact ? <View style={tw`w-full shrink pr-2`}>{methodSwitch}</View> : solvedBadge
      }
      isScrollable={false}
    >
      {!isCompact && <View style={tw`px-4 pt-1`}>{methodSwitch}</View>}
      {timeline ? (
        <WalkthroughPlayer key={methodId} timeline={timeline} {...playbackOptions} />
      ) : (
        <View style={tw`flex-1 px-4 py-2`}>
          <CubePlayer
            startFacelets={start}
            moves={moves}
            isLarge={!isCompact}
            {...playbackOptions}
          />
        </View>
      )}
    </Screen>
  );
};

export default SolutionScreen;

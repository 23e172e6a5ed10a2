import { useWindowDimensions, View } from 'react-native';
import CubeViewer from '../../components/CubeViewer';
import MoveList from '../../components/MoveList';
import NotationText from '../../components/NotationText';
import PlaybackControls from '../../components/PlaybackControls';
import { getCurrentStep, getHighlightedFacelets } from '../../domain/walkthrough/timeline';
import { useIsCompact } from '../../hooks/useIsCompact';
import { usePlayback } from '../../hooks/usePlayback';
import { tw } from '../../utils/tw';
import StageChips from './StageChips';
import StepLink from './StepLink';

const LARGE_CONTROLS_MIN_WINDOW_HEIGHT = 840;
const SOLVED_MESSAGE = 'Solved! Tap a stage to go through it again.';

// Reserves 3 lines, so that the cube keeps its size from step to step.
const StepExplanation = ({ text }) => {
  const isCompact = useIsCompact();

  return (
    <View
      aria-live="polite"
      style={tw.style('justify-center', isCompact ? 'min-h-[54px]' : 'min-h-[74px]')}
    >
      <NotationText text={text} variant={isCompact ? 'caption' : 'body'} />
    </View>
  );
};

/**
 * Plays `timeline`, which must have a step, and fills its parent. It takes the options of
 * usePlayback. The move list ends with the current step, so its upcoming moves are the explained ones.
 */
const WalkthroughPlayer = ({ timeline, finishMessage = SOLVED_MESSAGE, ...playbackOptions }) => {
  const { startFacelets, moves, stages } = timeline;
  const playback = usePlayback({ startFacelets, moves, ...playbackOptions });
  const hasLargeControls = useWindowDimensions().height >= LARGE_CONTROLS_MIN_WINDOW_HEIGHT;
  const step = getCurrentStep(timeline, playback);
  const isFinished = playback.stepIndex === moves.length;

  return (
    <View style={tw`flex-1`}>
      {stages.length > 1 && (
        <StageChips
          stages={stages}
          currentStageId={isFinished ? null : step.stageId}
          playback={playback}
        />
      )}
      <View style={tw`flex-1 gap-1.5 px-4 pb-2`}>
        <MoveList playback={{ ...playback, moves: moves.slice(0, step.endIndex) }} />
        <StepExplanation text={isFinished ? finishMessage : step.explanation} />
        <View style={tw`flex-1`}>
          <CubeViewer
            facelets={getHighlightedFacelets(timeline, playback)}
            turn={playback.turn}
            view={step.stageId === 'cross' ? 'below' : 'corner'}
          />
          <StepLink step={step} style={tw`absolute right-0 top-0`} />
        </View>
        <PlaybackControls playback={playback} isLarge={hasLargeControls} />
      </View>
    </View>
  );
};

export default WalkthroughPlayer;

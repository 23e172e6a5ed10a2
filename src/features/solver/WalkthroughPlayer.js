import { useWindowDimensions, View } from 'react-native';
import MoveList from '../../components/MoveList';
import NotationText from '../../components/NotationText';
import PlaybackControls from '../../components/PlaybackControls';
import { getCurrentStep, getHighlightedFacelets } from '../../domain/walkthrough/timeline';
import { useIsCompact } from '../../hooks/useIsCompact';
import { usePlayback } from '../../hooks/usePlayback';
import { tw } from '../../utils/tw';
import StageChips from './StageChips';
import StepViewer from './StepViewer';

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

/** Plays `timeline`, which must have a step, with the options of usePlayback. Fills its parent. */
const WalkthroughPlayer = ({ timeline, finishMessage = SOLVED_MESSAGE, ...playbackOptions }) => {
  const { startFacelets, moves, stages } = timeline;
  const playback = usePlayback({ startFacelets, moves, ...playbackOptions });
  const hasLargeControls = useWindowDimensions().height >= LARGE_CONTROLS_MIN_WINDOW_HEIGHT;
  const step = getCurrentStep(timeline, playback);
  const isFinished = playback.stepIndex === moves.length;
  const hasMultipleStages = stages.length > 1;
  // The list of a whole solve ends with this step, so its upcoming moves are the explained ones.
  const listedMoves = hasMultipleStages ? moves.slice(0, step.endIndex) : moves;

  return (
    <View style={tw`flex-1`}>
      {hasMultipleStages && (
        <StageChips
          stages={stages}
          currentStageId={isFinished ? null : step.stageId}
          playback={playback}
        />
      )}
      <View style={tw`flex-1 gap-1.5 px-4 pb-2`}>
        <MoveList playback={{ ...playback, moves: listedMoves }} />
        <StepExplanation text={isFinished ? finishMessage : step.explanation} />
        <StepViewer
          step={step}
          facelets={getHighlightedFacelets(timeline, playback)}
          turn={playback.turn}
        />
        <PlaybackControls playback={playback} isLarge={hasLargeControls} />
      </View>
    </View>
  );
};

export default WalkthroughPlayer;

import { useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import MoveList from '../../components/MoveList';
import NotationText from '../../components/NotationText';
import PlaybackControls from '../../components/PlaybackControls';
import { getCurrentStep, getHighlightedFacelets } from '../../domain/walkthrough/timeline';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsCompact } from '../../hooks/useIsCompact';
import { usePlayback } from '../../hooks/usePlayback';
import { getSpokenText } from '../../utils/inlineNotation';
import { tw } from '../../utils/tw';
import StageChips from './StageChips';
import StepViewer from './StepViewer';

const LARGE_CONTROLS_MIN_WINDOW_HEIGHT = 840;
const SOLVED_MESSAGE = 'Solved! Tap a stage to go through it again.';

// Reserves 3 lines, so that the cube keeps its size from step to step.
const StepExplanation = ({ text }) => {
  const isCompact = useIsCompact();

  return (
    <View style={tw.style('justify-center', isCompact ? 'min-h-[54px]' : 'min-h-[74px]')}>
      <NotationText text={text} variant={isCompact ? 'caption' : 'body'} />
    </View>
  );
};

// Starts at the move before the stage, which is the current move until the stage's first turn. Ends
// with `step`, so that the upcoming moves are the explained ones.
const getListedRange = (stages, step) => ({
  startIndex: Math.max(0, stages.find(({ id }) => id === step.stageId).startIndex - 1),
  endIndex: step.endIndex,
});

/** Plays `timeline`, which must have a step, with the options of usePlayback. Fills its parent. */
const WalkthroughPlayer = ({ timeline, finishMessage = SOLVED_MESSAGE, ...playbackOptions }) => {
  const { startFacelets, moves, steps, stages } = timeline;
  const playback = usePlayback({ startFacelets, moves, ...playbackOptions });
  const hasLargeControls = useWindowDimensions().height >= LARGE_CONTROLS_MIN_WINDOW_HEIGHT;
  const step = getCurrentStep(timeline, playback);
  const isFinished = playback.stepIndex === moves.length;
  const hasMultipleStages = stages.length > 1;
  const listedRange = hasMultipleStages ? getListedRange(stages, step) : {};

  /** Returns the spoken explanation that begins at `stepIndex`; undefined in the middle of a step. */
  const getSpokenExplanation = (stepIndex) => {
    if (stepIndex === moves.length) return finishMessage;
    const startingStep = steps.find(({ startIndex }) => startIndex === stepIndex);
    return startingStep && getSpokenText(startingStep.explanation);
  };

  // An explanation that a turn leads to is spoken with that turn, through `spokenNote`.
  const [jumpIndex, setJumpIndex] = useState(playback.stepIndex);
  useAnnouncement([getSpokenExplanation(jumpIndex)]);

  const selectStage = ({ startIndex }) => {
    playback.showStep(startIndex);
    setJumpIndex(startIndex);
  };

  return (
    <View style={tw`flex-1`}>
      {hasMultipleStages && (
        <StageChips
          stages={stages}
          currentStageId={isFinished ? null : step.stageId}
          stepIndex={playback.stepIndex}
          onSelect={selectStage}
        />
      )}
      <View style={tw.style('flex-1 gap-1.5 px-4 pb-2', !hasMultipleStages && 'pt-2')}>
        <MoveList key={step.stageId} playback={playback} {...listedRange} />
        {/* Scrolls only when large text leaves the cube less than its minimum height. */}
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={tw`grow gap-1.5`}>
          <StepExplanation text={isFinished ? finishMessage : step.explanation} />
          <StepViewer
            step={step}
            facelets={getHighlightedFacelets(timeline, playback)}
            turn={playback.turn}
          />
        </ScrollView>
        <PlaybackControls
          playback={playback}
          spokenNote={getSpokenExplanation(playback.stepIndex + playback.direction)}
          isLarge={hasLargeControls}
        />
      </View>
    </View>
  );
};

export default WalkthroughPlayer;

import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { useSelector } from '../contexts/StoreContext';
import { applySequence } from '../cube/facelets';
import { formatSequence } from '../cube/notation';
import {
  completeTurn,
  createPlayback,
  getActiveTurn,
  getCurrentMoveIndex,
  getRestingIndex,
  jumpToStep,
  playToStep,
  queueSteps,
} from '../domain/playback';

// Leaves time to see the start state.
const AUTO_PLAY_DELAY_MS = 700;

const selectDefaultSpeed = (state) => state.profile.speed;

/** Restarts at `initialStepIndex` when the sequence changes, and rests while not `isVisible`. */
const usePlaybackState = ({ startFacelets, moves, initialStepIndex }, isVisible) => {
  const sequenceKey = `${startFacelets} ${formatSequence(moves)}`;
  const createState = () => ({ ...createPlayback(moves.length, initialStepIndex), sequenceKey });
  const [storedState, setState] = useState(createState);

  let state = storedState.sequenceKey === sequenceKey ? storedState : createState();
  if (!isVisible && state.direction !== 0) state = jumpToStep(state, getRestingIndex(state));
  if (state !== storedState) setState(state);
  return [state, setState];
};

/**
 * Returns the `playback` that MoveList and PlaybackControls take; CubeViewer takes its `facelets`
 * and `turn`. Options:
 * - `startFacelets`, `moves` and `initialStepIndex`: the sequence and the step that it opens at.
 * - `isActive`: false while the player is off screen on a focused route, as in a pager.
 * - `shouldAutoPlay`: plays whenever the player becomes visible or the sequence changes.
 * - `autoPlayLimit`: the step at which Play stops and calls `onAutoPlayLimit()`.
 * - `onStepChange(stepIndex)`: called on mount, and after every turn or jump to another step.
 */
export const usePlayback = ({
  isActive = true,
  shouldAutoPlay = false,
  autoPlayLimit = Infinity,
  onAutoPlayLimit,
  onStepChange,
  ...sequence
}) => {
  const isVisible = useIsFocused() && isActive;
  const [state, setState] = usePlaybackState(sequence, isVisible);
  const defaultSpeed = useSelector(selectDefaultSpeed);
  const [selectedSpeed, setSpeed] = useState(null);
  const { moveCount, sequenceKey, stepIndex } = state;
  const restingIndex = getRestingIndex(state);
  const isAtLimit = restingIndex >= autoPlayLimit && restingIndex < moveCount;

  const restartPlayback = () =>
    setState((current) => playToStep(jumpToStep(current, 0), autoPlayLimit));

  const startPlayback = () => {
    if (isAtLimit) onAutoPlayLimit();
    else if (restingIndex === moveCount) restartPlayback();
    else setState((current) => playToStep(current, autoPlayLimit));
  };

  const finishTurn = () => {
    setState((current) => completeTurn(current, state.turnId));
    if (state.isPlaying && isAtLimit) onAutoPlayLimit();
  };

  const showMove = useCallback(
    (moveIndex) => setState((current) => queueSteps(jumpToStep(current, moveIndex), 1)),
    [setState],
  );

  const reportStep = useEffectEvent((index) => onStepChange?.(index));
  useEffect(() => {
    reportStep(stepIndex);
  }, [stepIndex]);

  const startAutoPlay = useEffectEvent(startPlayback);
  useEffect(() => {
    if (!shouldAutoPlay || !isVisible) return undefined;
    const timeoutId = setTimeout(() => startAutoPlay(), AUTO_PLAY_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [shouldAutoPlay, isVisible, sequenceKey]);

  const { startFacelets, moves } = sequence;
  const speed = selectedSpeed ?? defaultSpeed;
  const turn = getActiveTurn(state, moves, speed);

  return {
    ...state,
    moves,
    facelets: applySequence(startFacelets, moves.slice(0, stepIndex)),
    turn: turn && { ...turn, onFinish: finishTurn },
    currentMoveIndex: getCurrentMoveIndex(state),
    restingIndex,
    speed,
    setSpeed,
    startPlayback,
    restartPlayback,
    pausePlayback: () => setState((current) => queueSteps(current, 0)),
    queueStep: (offset) => setState((current) => queueSteps(current, offset)),
    showMove,
    showStep: (index) => setState((current) => jumpToStep(current, index)),
  };
};

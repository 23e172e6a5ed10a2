// `stepIndex` counts the moves already applied. While `direction` is 1 or -1, a turn to the adjacent
// step is in progress; turns follow one another until `stepIndex` reaches `targetIndex`. The cube
// and the move list both derive from this state, so they cannot disagree.

// Durations at speed 1. Auto play pauses between moves, so that each can be copied.
const QUARTER_TURN_DURATION_MS = 450;
const HALF_TURN_DURATION_MS = 700;
const AUTO_PLAY_PAUSE_MS = 300;

const clampStepIndex = (stepIndex, moveCount) => Math.min(moveCount, Math.max(0, stepIndex));

export const createPlayback = (moveCount, initialStepIndex = 0) => {
  const stepIndex = clampStepIndex(initialStepIndex, moveCount);
  return {
    moveCount,
    stepIndex,
    targetIndex: stepIndex,
    direction: 0,
    isPlaying: false,
    turnId: 0,
  };
};

/** Ends any turn in progress at `stepIndex` and starts the next one toward the target. */
const continueFromStep = (playback, stepIndex) => {
  const direction = Math.sign(playback.targetIndex - stepIndex);
  const isPlaying = playback.isPlaying && direction !== 0;
  return { ...playback, stepIndex, direction, isPlaying, turnId: playback.turnId + 1 };
};

/** A turn in progress always runs to its end. */
const setTarget = (playback, targetIndex, isPlaying) => {
  const next = {
    ...playback,
    targetIndex: clampStepIndex(targetIndex, playback.moveCount),
    isPlaying,
  };
  return next.direction === 0 ? continueFromStep(next, next.stepIndex) : next;
};

/** Returns the step at which the cube would come to rest if auto play were paused now. */
export const getRestingIndex = ({ isPlaying, stepIndex, direction, targetIndex }) =>
  isPlaying ? stepIndex + direction : targetIndex;

/** Returns the index of the turning move, or else of the last applied move; -1 at the start. */
export const getCurrentMoveIndex = ({ stepIndex, direction }) =>
  direction > 0 ? stepIndex : stepIndex - 1;

/** Pauses auto play and queues `offset` more steps. */
export const queueSteps = (playback, offset) =>
  setTarget(playback, getRestingIndex(playback) + offset, false);

export const playToStep = (playback, endIndex) => setTarget(playback, endIndex, true);

/** Shows `stepIndex` at once, without a turn. */
export const jumpToStep = (playback, stepIndex) =>
  continueFromStep({ ...playback, targetIndex: stepIndex }, stepIndex);

/** Ignores the end of a turn that a jump has superseded. */
export const completeTurn = (playback, turnId) =>
  turnId === playback.turnId
    ? continueFromStep(playback, playback.stepIndex + playback.direction)
    : playback;

/** Returns the turn in progress from `stepIndex`, or null. Its clock runs at `rate`. */
export const getActiveTurn = (playback, moves, speed) => {
  const { turnId, stepIndex, direction, targetIndex, isPlaying } = playback;
  if (direction === 0) return null;
  const { family, quarterTurns } = moves[getCurrentMoveIndex(playback)];
  const queuedTurnCount = Math.abs(targetIndex - stepIndex - direction);
  return {
    id: turnId,
    move: { family, quarterTurns: quarterTurns * direction },
    durationMs: Math.abs(quarterTurns) === 2 ? HALF_TURN_DURATION_MS : QUARTER_TURN_DURATION_MS,
    pauseMs: isPlaying && queuedTurnCount > 0 ? AUTO_PLAY_PAUSE_MS : 0,
    // Queued taps speed the turn up, so that the cube catches up with them.
    rate: isPlaying ? speed : speed + queuedTurnCount,
    isPlaying,
  };
};

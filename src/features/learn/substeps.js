import { applyNotation, SOLVED_FACELETS } from '../../cube/facelets';
import { parseSequence } from '../../cube/notation';
import { dimForPieces, dimForStage } from '../../domain/stageMasks';

/** Returns the state before the sub-step's moves, with its irrelevant facelets dimmed. */
export const getDimmedStartFacelets = ({ setup, goal, focusPieces }) => {
  const facelets = applyNotation(SOLVED_FACELETS, setup);
  return focusPieces ? dimForPieces(facelets, focusPieces) : dimForStage(facelets, goal);
};

/** Returns the index of the cue that contains `moveIndex`, or -1 before the first move. */
export const findCueIndex = (cues, moveIndex) => {
  const cueIndexByMoveIndex = cues.flatMap((cue, cueIndex) =>
    parseSequence(cue.moves).map(() => cueIndex),
  );
  return cueIndexByMoveIndex[moveIndex] ?? -1;
};

/** Returns the cue whose first move is at `moveIndex`, or undefined. */
export const findStartingCue = ({ cues = [] }, moveIndex) => {
  const cueIndex = findCueIndex(cues, moveIndex);
  return cueIndex === findCueIndex(cues, moveIndex - 1) ? undefined : cues[cueIndex];
};

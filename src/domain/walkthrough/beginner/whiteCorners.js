import { getPieceColors } from '../../../cube/pieces';
import { STAGE_GOALS, WHITE } from '../../stageGoals';
import { DFR, isSlotPiece, URF } from '../positions';
import { TOP_THEN_ROTATION_SETUPS } from '../setups';
import { describePiece, describeSetup } from '../wording';
import { createStuckPieceRule } from './stuckPiece';

const PURPOSES = {
  topPurpose: 'until it is above its slot',
  rotationPurpose: 'to bring it to the front right',
};

const selectInsertion = ([topColor, rightColor], [rightTrigger, leftTrigger]) => {
  if (topColor === WHITE) {
    return {
      moves: `(${rightTrigger.moves})3`,
      algorithmId: rightTrigger.id,
      instruction: 'white facing up: do the right trigger 3 times',
    };
  }
  if (rightColor === WHITE) {
    return {
      moves: rightTrigger.moves,
      algorithmId: rightTrigger.id,
      instruction: 'white facing right: do the right trigger once',
    };
  }
  return {
    moves: `y ${leftTrigger.moves}`,
    algorithmId: leftTrigger.id,
    instruction: 'white facing you: turn the whole cube, then do the left trigger once',
  };
};

const matchCornerAboveSlot = (facelets, algorithms) => {
  const corner = getPieceColors(facelets, URF);
  if (!corner.includes(WHITE) || !isSlotPiece(facelets, corner)) return null;

  const { moves, algorithmId, instruction } = selectInsertion(corner, algorithms);
  return {
    moves,
    algorithmId,
    pieces: [corner],
    explainSetup: (step) =>
      `Find the ${describePiece(corner)}. ${describeSetup(step.moves, PURPOSES)}`,
    explainMoves: () => `The ${describePiece(corner)} is above its slot, ${instruction}.`,
  };
};

const matchStuckCorner = createStuckPieceRule({
  position: DFR,
  observation: 'No top corner has white',
  misorientation: 'twisted',
  algorithmName: 'one right trigger',
});

export const WHITE_CORNERS_STAGE = {
  id: 'firstLayer',
  label: 'White corners',
  lessonId: 5,
  isGoalMet: STAGE_GOALS.firstLayer,
  algorithmIds: ['right-trigger', 'left-trigger'],
  setups: TOP_THEN_ROTATION_SETUPS,
  rules: [matchCornerAboveSlot, matchStuckCorner],
};

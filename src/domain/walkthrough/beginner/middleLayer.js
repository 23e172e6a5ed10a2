import { getCenterColor } from '../../../cube/facelets';
import { getPieceColors } from '../../../cube/pieces';
import { STAGE_GOALS } from '../../stageGoals';
import { FR, UF } from '../positions';
import { TOP_THEN_ROTATION_SETUPS } from '../setups';
import { describePiece, describeSetup, getCenterName } from '../wording';
import { createStuckPieceRule } from './stuckPiece';

const matchEdgeAboveCenter = (facelets, [rightInsert, leftInsert]) => {
  const edge = getPieceColors(facelets, UF);
  const target = [
    { face: 'R', side: 'right', algorithm: rightInsert },
    { face: 'L', side: 'left', algorithm: leftInsert },
  ].find(({ face }) => edge === getCenterColor(facelets, face) + getCenterColor(facelets, 'F'));
  if (!target) return null;

  const { face, side, algorithm } = target;
  const purposes = {
    topPurpose: `until it is above the ${getCenterName(facelets, 'F')} centre`,
    rotationPurpose: 'to bring it to the front',
  };
  return {
    moves: algorithm.moves,
    algorithmId: algorithm.id,
    pieces: [edge],
    explainSetup: ({ moves }) =>
      `Find the ${describePiece(edge)}. ${describeSetup(moves, purposes)}`,
    explainMoves: () =>
      `The ${describePiece(edge)} has ${getCenterName(facelets, face)} on top, which matches the ${side} centre: do the ${side} insert.`,
  };
};

const matchStuckEdge = createStuckPieceRule({
  position: FR,
  observation: 'Every top edge has yellow',
  misorientation: 'flipped',
  algorithmName: 'the right insert',
});

export const MIDDLE_LAYER_STAGE = {
  id: 'firstTwoLayers',
  label: 'Middle layer',
  lessonId: 6,
  isGoalMet: STAGE_GOALS.firstTwoLayers,
  algorithmIds: ['f2l-26', 'left-insert'],
  setups: TOP_THEN_ROTATION_SETUPS,
  rules: [matchEdgeAboveCenter, matchStuckEdge],
};

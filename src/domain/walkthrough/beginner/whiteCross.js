import { getCenterColor } from '../../../cube/facelets';
import { getPieceColors } from '../../../cube/pieces';
import { STAGE_GOALS, WHITE } from '../../stageGoals';
import { UF } from '../positions';
import { TOP_THEN_ROTATION_SETUPS } from '../setups';
import { describeColors, describeSetup, getCenterName } from '../wording';

const matchPetal = (facelets) => {
  const petal = getPieceColors(facelets, UF);
  if (petal !== WHITE + getCenterColor(facelets, 'F')) return null;

  const center = `the ${getCenterName(facelets, 'F')} centre`;
  const purposes = {
    topPurpose: `until it is above ${center}`,
    rotationPurpose: 'to bring it to the front',
  };
  return {
    moves: 'F2',
    pieces: [petal],
    explainSetup: ({ moves }) =>
      `Find the ${describeColors(petal)} petal. ${describeSetup(moves, purposes)}`,
    explainMoves: () =>
      `The ${describeColors(petal)} petal is above ${center}: send it down to the white centre with \`F2\`.`,
  };
};

export const WHITE_CROSS_STAGE = {
  id: 'whiteCross',
  label: 'White cross',
  lessonId: 4,
  isGoalMet: STAGE_GOALS.whiteCross,
  algorithmIds: [],
  setups: TOP_THEN_ROTATION_SETUPS,
  rules: [matchPetal],
};

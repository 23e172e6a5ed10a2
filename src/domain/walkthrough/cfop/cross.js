import { formatSequence } from '../../../cube/notation';
import { STAGE_GOALS } from '../../stageGoals';
import { solveCross } from './solveCross';

const matchCross = (facelets) => ({
  moves: formatSequence(solveCross(facelets)),
  explainMoves: ({ moves }) =>
    `Bring the four white edges to the bottom, each matching its centre. Nothing is shorter than this ${moves.length}-move cross.`,
});

export const CROSS_STAGE = {
  id: 'cross',
  label: 'Cross',
  isGoalMet: STAGE_GOALS.whiteCross,
  maskId: 'whiteCross',
  algorithmIds: [],
  setups: [[]],
  rules: [matchCross],
};

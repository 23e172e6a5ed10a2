import { formatSequence } from '../../../cube/notation';
import { STAGE_GOALS } from '../../stageGoals';
import { solveCross } from './solveCross';

const matchCross = (facelets) => ({
  moves: formatSequence(solveCross(facelets)),
  explainMoves: ({ moves }) =>
    `This ${moves.length}-move cross is as short as it gets. Bring the four white edges to the bottom, each matching its centre.`,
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

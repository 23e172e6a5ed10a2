import { STAGE_GOALS, YELLOW } from '../../stageGoals';
import { countYellowTops, TOP_CORNERS, TOP_EDGES, TOP_SIDE_ROWS } from '../positions';
import { TOP_SETUPS } from '../setups';
import { describeExecution } from './describeExecution';
import { createCaseFinder, getAlgorithmIds } from './libraryCases';

const EDGE_COUNT_NAMES = { 0: 'no edge', 2: 'two edges', 4: 'four edges' };
const CORNER_COUNT_NAMES = { 0: 'no corner', 1: 'one corner', 2: 'two corners', 4: 'four corners' };

const findOllAlgorithm = createCaseFinder((facelets) =>
  TOP_SIDE_ROWS.flat()
    .filter((index) => facelets[index] === YELLOW)
    .join(),
);

const matchOllCase = (facelets, algorithms) => {
  const algorithm = findOllAlgorithm(facelets, algorithms);
  if (!algorithm) return null;

  const edges = EDGE_COUNT_NAMES[countYellowTops(facelets, TOP_EDGES)];
  const corners = CORNER_COUNT_NAMES[countYellowTops(facelets, TOP_CORNERS)];
  return {
    moves: algorithm.moves,
    algorithmId: algorithm.id,
    explainMoves: ({ moves }) =>
      `${algorithm.name}. Yellow is up on ${edges} and ${corners}. ${describeExecution(moves)}`,
  };
};

export const OLL_STAGE = {
  id: 'oll',
  label: 'OLL',
  isGoalMet: STAGE_GOALS.yellowFace,
  maskId: 'yellowFace',
  algorithmIds: getAlgorithmIds('oll'),
  setups: TOP_SETUPS,
  rules: [matchOllCase],
};

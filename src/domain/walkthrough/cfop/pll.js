import { applyNotation, applySequence, isCubeSolved } from '../../../cube/facelets';
import { formatSequence } from '../../../cube/notation';
import { getPieceColors } from '../../../cube/pieces';
import { STAGE_GOALS } from '../../stageGoals';
import { countHeadlightSides, TOP_CORNERS, TOP_EDGES, TOP_SIDE_ROWS } from '../positions';
import { TOP_SETUPS } from '../setups';
import { describeExecution } from './describeExecution';
import { createCaseFinder, getAlgorithmIds } from './libraryCases';

const SIDE_COLOR_CYCLE = 'FRBL';
const OBSERVATION_BY_HEADLIGHT_COUNT = {
  0: 'No side has headlights',
  1: 'One side has headlights',
  4: 'All four sides have headlights',
};

// Colors count from the first facelet's, so the key does not depend on the final AUF.
const findPllAlgorithm = createCaseFinder((facelets) => {
  const { length } = SIDE_COLOR_CYCLE;
  const offsets = TOP_SIDE_ROWS.flat().map((index) => SIDE_COLOR_CYCLE.indexOf(facelets[index]));
  return offsets.map((offset) => (offset - offsets[0] + length) % length).join();
});

const getTopPieces = (facelets) =>
  [...TOP_CORNERS, ...TOP_EDGES].map((position) => getPieceColors(facelets, position));

const matchPllSkip = (facelets) => {
  if (!isCubeSolved(facelets)) return null;

  return {
    moves: '',
    pieces: getTopPieces(facelets),
    explainMoves: () => 'A PLL skip. Turn the top until the corners match the centres.',
  };
};

const matchPllCase = (facelets, algorithms) => {
  const algorithm = findPllAlgorithm(facelets, algorithms);
  if (!algorithm) return null;

  const permutedFacelets = applyNotation(facelets, algorithm.moves);
  const finalAuf = TOP_SETUPS.find((moves) => isCubeSolved(applySequence(permutedFacelets, moves)));
  const observation = OBSERVATION_BY_HEADLIGHT_COUNT[countHeadlightSides(facelets)];
  return {
    moves: `${algorithm.moves} ${formatSequence(finalAuf)}`,
    algorithmId: algorithm.id,
    pieces: getTopPieces(facelets),
    explainMoves: ({ moves }) => `${algorithm.name}. ${observation}. ${describeExecution(moves)}`,
  };
};

export const PLL_STAGE = {
  id: 'pll',
  label: 'PLL',
  isGoalMet: STAGE_GOALS.solved,
  algorithmIds: getAlgorithmIds('pll'),
  setups: TOP_SETUPS,
  rules: [matchPllSkip, matchPllCase],
};

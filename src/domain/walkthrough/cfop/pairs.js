// A pair is given by the 2 colors of its edge; its corner has these and white.
import { applyNotation, getCenterColor, SOLVED_FACELETS } from '../../../cube/facelets';
import { findPiece, isPieceSolved } from '../../../cube/pieces';
import { STAGE_GOALS, WHITE, YELLOW } from '../../stageGoals';
import { getSlotColors } from '../positions';
import { ROTATION_THEN_TOP_SETUPS } from '../setups';
import { describePiece, describePiecePosition } from '../wording';
import { createCaseFinder, getAlgorithmIds } from './libraryCases';

const PAIRS = ['FR', 'FL', 'BR', 'BL'];
// Moves both pieces of the front right slot to the top layer, and changes no other slot.
const EXTRACTION_ALGORITHM_ID = 'f2l-4';

const getPairPieces = (pair) => [WHITE + pair, pair];

const countSolvedPairs = (facelets) =>
  PAIRS.filter((pair) => getPairPieces(pair).every((piece) => isPieceSolved(facelets, piece)))
    .length;

const findF2lAlgorithm = createCaseFinder((facelets) =>
  getPairPieces(getSlotColors(facelets))
    .map((piece) => findPiece(facelets, piece)[0])
    .join(),
);

const matchF2lCase = (facelets, algorithms) => {
  const algorithm = findF2lAlgorithm(facelets, algorithms);
  if (!algorithm) return null;

  const [corner, edge] = getPairPieces(getSlotColors(facelets));
  return {
    moves: algorithm.moves,
    algorithmId: algorithm.id,
    pieces: [corner, edge],
    explainMoves: (step) =>
      `${algorithm.name}. Join the ${describePiece(corner)} (${describePiecePosition(step.facelets, corner)}) and its edge (${describePiecePosition(step.facelets, edge)}) in their slot.`,
  };
};

/** True when `piece` is in the slot of another pair, where no F2L case covers it. */
const isPieceStuck = (facelets, piece) => {
  const centerColors = findPiece(facelets, piece).map((index) =>
    getCenterColor(facelets, SOLVED_FACELETS[index]),
  );
  return !centerColors.includes(YELLOW) && centerColors.some((color) => !piece.includes(color));
};

const findStuckPieces = (facelets, pair) =>
  getPairPieces(pair).filter((piece) => isPieceStuck(facelets, piece));

/** Returns the rule that frees a piece and leaves at most `maxStuckCount` of its pair stuck. */
const createExtractionRule = (maxStuckCount) => (facelets, algorithms) => {
  const { moves } = algorithms.find(({ id }) => id === EXTRACTION_ALGORITHM_ID);
  const nextFacelets = applyNotation(facelets, moves);
  const piece = PAIRS.filter((pair) => findStuckPieces(nextFacelets, pair).length <= maxStuckCount)
    .flatMap((pair) => findStuckPieces(facelets, pair))
    .find((stuckPiece) => !isPieceStuck(nextFacelets, stuckPiece));
  if (!piece) return null;

  return {
    moves,
    pieces: [piece],
    explainMoves: () =>
      `No pair is ready, and the ${describePiece(piece)} is in the wrong slot: lift it out first.`,
  };
};

export const PAIR_STAGES = [1, 2, 3, 4].map((pairCount) => ({
  id: `pair${pairCount}`,
  label: `Pair ${pairCount}`,
  isGoalMet: (facelets) =>
    STAGE_GOALS.whiteCross(facelets) && countSolvedPairs(facelets) >= pairCount,
  algorithmIds: getAlgorithmIds('f2l'),
  setups: ROTATION_THEN_TOP_SETUPS,
  rules: [matchF2lCase, createExtractionRule(0), createExtractionRule(1)],
}));

// A pre-move is applied before the scramble. Appending it to a solution of the resulting state
// solves the original state, so each pre-move adds short phase 1 solutions to choose from.
import { parseSequence } from '../notation';
import { getSequenceCubies, multiplyCubies } from './cubieAlgebra';
import { NO_MOVE_INDEX } from './moves';
import { createStartNode } from './phaseSearch';
import { createVariants } from './variants';

const createPreMove = (text) => {
  const moves = parseSequence(text);
  return { moves, cubies: getSequenceCubies(moves) };
};

// The pre-moves of a group differ by a phase 2 move, so they have the same phase 1 solutions and
// share one search. The last group applies no move.
const PRE_MOVE_GROUPS = [['R', "R'"], ['L', "L'"], ['F', "F'"], ['B', "B'"], ['']].map((texts) =>
  texts.map(createPreMove),
);

const createRoot = (phase1, { cubies, restoreSolution }, preMoves) => {
  const emptyPath = { parent: null, moveIndex: NO_MOVE_INDEX, cubies };
  return {
    startNode: createStartNode(phase1, multiplyCubies(preMoves[0].cubies, cubies), emptyPath),
    preMoves,
    preMoveLength: preMoves[0].moves.length,
    restoreSolution,
  };
};

/** Returns the starting points of phase 1: each variant of `facelets` with each pre-move group. */
export const createRoots = (facelets, phase1) => {
  const variants = createVariants(facelets);
  return PRE_MOVE_GROUPS.flatMap((preMoves) =>
    variants.map((variant) => createRoot(phase1, variant, preMoves)),
  );
};

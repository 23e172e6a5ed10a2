// Kociemba's two-phase algorithm; docs/solver.md explains it.
import { formatSequence, simplifySequence } from '../notation';
import { validateFacelets } from '../validation';
import { multiplyCubies } from './cubieAlgebra';
import { createStartNode, getNodeCubies, getNodeMoves, searchPhase } from './phaseSearch';
import { isPruned } from './pruning';
import { createRoots } from './roots';

// Beyond this length, trying the next phase 1 solution is faster than searching deeper.
const MAX_PHASE_2_LENGTH = 12;
// Up to this length, the pruning tables cover all of phase 1, so more roots only repeat work.
const MAX_SINGLE_ROOT_LENGTH = 8;

const isNodePruned = (phase, length, { corner, edge, slice }) =>
  isPruned(phase, length, corner, edge, slice);

/** Returns the solved node nearest to `startNode`, or null if none is within `maxLength` moves. */
function* searchPhase2({ phase2, counter }, startNode, maxLength) {
  for (let length = 0; length <= maxLength; length += 1) {
    if (isNodePruned(phase2, length, startNode)) continue;
    for (const goal of searchPhase(phase2, startNode, length, counter)) {
      if (goal) return goal;
      yield;
    }
  }
  return null;
}

/** Tries phase 2 after `phase1Goal` with each of `preMoves`. Returns a whole solution or null. */
function* completeSolution(context, phase1Goal, preMoves, maxPhase2Length) {
  for (const preMove of preMoves) {
    const cubies = multiplyCubies(preMove.cubies, getNodeCubies(phase1Goal));
    const startNode = createStartNode(context.phase2, cubies, phase1Goal);
    const solvedNode = yield* searchPhase2(context, startNode, maxPhase2Length);
    if (solvedNode) return simplifySequence([...getNodeMoves(solvedNode), ...preMove.moves]);
  }
  return null;
}

/** Returns the moves of a solution whose phase 1 has exactly `length` moves, or null. */
function* searchPhase1(context, { startNode, preMoves }, length, maxPhase2Length) {
  for (const goal of searchPhase(context.phase1, startNode, length, context.counter)) {
    if (goal) {
      const moves = yield* completeSolution(context, goal, preMoves, maxPhase2Length);
      if (moves) return moves;
    } else {
      yield;
    }
  }
  return null;
}

// In a short search, any root without a pre-move reaches every solution. The last one is on the R-L
// axis, where most last-layer cases have fewer phase 1 solutions to reject than on the U-D axis.
const selectRoots = (roots, maxLength) =>
  maxLength > MAX_SINGLE_ROOT_LENGTH
    ? roots
    : roots.filter((root) => root.preMoveLength === 0).slice(-1);

/**
 * Yields between bounded batches of nodes. Returns notation text of at most `maxLength` moves, or
 * null when no such solution has a phase 2 of at most MAX_PHASE_2_LENGTH moves.
 */
export function* searchSolution(facelets, { phase1, phase2 }, maxLength) {
  const fault = validateFacelets(facelets);
  if (fault) throw new RangeError(`facelets must be solvable, got fault ${fault.code}`);

  const context = { phase1, phase2, counter: { nodeCount: 0 } };
  const roots = selectRoots(createRoots(facelets, phase1), maxLength);
  // `depth` counts the pre-move and the moves of phase 1.
  for (let depth = 0; depth <= maxLength; depth += 1) {
    const maxPhase2Length = Math.min(maxLength - depth, MAX_PHASE_2_LENGTH);
    for (const root of roots) {
      const length = depth - root.preMoveLength;
      if (length < 0 || isNodePruned(phase1, length, root.startNode)) continue;
      const moves = yield* searchPhase1(context, root, length, maxPhase2Length);
      if (moves) return formatSequence(root.restoreSolution(moves));
    }
  }
  return null;
}

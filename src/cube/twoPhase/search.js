// Kociemba's two-phase algorithm; docs/solver.md explains it.
import { formatSequence } from '../notation';
import { validateFacelets } from '../validation';
import { NO_MOVE_INDEX } from './moves';
import { createStartNode, getNodeCubies, getNodeMoves, searchPhase } from './phaseSearch';
import { isPruned } from './pruning';
import { createVariants } from './variants';

// Beyond this length, trying the next phase 1 solution is faster than searching deeper.
const MAX_PHASE_2_LENGTH = 12;

/** Returns the solved node nearest to `phase1Goal`, or null if none is within `maxLength` moves. */
function* searchPhase2({ phase2, counter }, phase1Goal, maxLength) {
  const { parent, moveIndex } = phase1Goal;
  const cubies = getNodeCubies(phase1Goal);
  const startNode = createStartNode(phase2, { cubies, parent, moveIndex });
  for (let length = 0; length <= maxLength; length += 1) {
    if (isPruned(phase2, length, startNode.corner, startNode.edge, startNode.slice)) continue;
    for (const goal of searchPhase(phase2, startNode, length, counter)) {
      if (goal) return goal;
      yield;
    }
  }
  return null;
}

/** Returns the first solved node whose phase 1 has exactly `length` moves, or null. */
function* searchPhase1(context, startNode, length) {
  const maxPhase2Length = Math.min(context.maxLength - length, MAX_PHASE_2_LENGTH);
  for (const goal of searchPhase(context.phase1, startNode, length, context.counter)) {
    if (goal) {
      const solvedNode = yield* searchPhase2(context, goal, maxPhase2Length);
      if (solvedNode) return solvedNode;
    } else {
      yield;
    }
  }
  return null;
}

/**
 * Yields between bounded batches of nodes. Returns notation text of at most `maxLength` moves, or
 * null when no such solution has a phase 2 of at most MAX_PHASE_2_LENGTH moves.
 */
export function* searchSolution(facelets, { phase1, phase2 }, maxLength) {
  const fault = validateFacelets(facelets);
  if (fault) throw new RangeError(`facelets must be solvable, got fault ${fault.code}`);

  const context = { phase1, phase2, maxLength, counter: { nodeCount: 0 } };
  const variants = createVariants(facelets).map(({ cubies, restoreSolution }) => ({
    startNode: createStartNode(phase1, { cubies, parent: null, moveIndex: NO_MOVE_INDEX }),
    restoreSolution,
  }));
  for (let length = 0; length <= maxLength; length += 1) {
    for (const { startNode, restoreSolution } of variants) {
      const solvedNode = yield* searchPhase1(context, startNode, length);
      if (solvedNode) return formatSequence(restoreSolution(getNodeMoves(solvedNode)));
    }
  }
  return null;
}

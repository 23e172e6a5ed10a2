import { formatSequence } from '../notation';
import { validateFacelets } from '../validation';
import { applyMoveToCubies } from './cubieAlgebra';
import { MOVES } from './moves';
import { createRootNode, searchPhase } from './phaseSearch';
import { createVariants } from './variants';

const MAX_PHASE_2_LENGTH = 12;

const getNodeCubies = (node) => {
  node.cubies ??= applyMoveToCubies(getNodeCubies(node.parent), node.moveIndex);
  return node.cubies;
};
const getNodeMoves = (node) => {
  const moves = [];
  for (let current = node; current.parent; current = current.parent)
    moves.push(MOVES[current.moveIndex]);
  return moves.reverse();
};

function* searchPhase2(phase2, phase1Goal, maxLength, progress) {
  const root = createRootNode(
    phase2,
    getNodeCubies(phase1Goal),
    phase1Goal.moveIndex,
    phase1Goal.parent,
  );
  for (let length = 0; length <= maxLength; length += 1) {
    for (const goal of searchPhase(phase2, root, length, progress)) {
      if (goal) return goal;
      yield;
    }
  }
  return null;
}

export function* searchSolution(facelets, { phase1, phase2 }, maxLength) {
  const fault = validateFacelets(facelets);
  if (fault) throw new RangeError(`facelets must be solvable, got fault ${fault.code}`);
  const variants = createVariants(facelets);
  const roots = variants.map(({ cubies }) => createRootNode(phase1, cubies, 0, null));
  const progress = { nodeCount: 0 };
  for (let length = 0; length <= maxLength; length += 1) {
    const maxPhase2Length = Math.min(maxLength - length, MAX_PHASE_2_LENGTH);
    for (let index = 0; index < variants.length; index += 1) {
      for (const phase1Goal of searchPhase(phase1, roots[index], length, progress)) {
        if (!phase1Goal) {
          yield;
          continue;
        }
        const goal = yield* searchPhase2(phase2, phase1Goal, maxPhase2Length, progress);
        if (goal) return formatSequence(variants[index].restoreSolution(getNodeMoves(goal)));
      }
    }
  }
  return null;
}

// The depth-first search that both phases use. A node has these fields:
//   corner, edge, slice  the phase's coordinates
//   remainingLength      the number of moves in which it must reach the goal
//   parent, moveIndex    the node and the move that led to it
//   next                 the node below it on the stack; on Hermes, links beat Array's push and pop
//   cubies               its state without the pre-move, or null until getNodeCubies needs it
import { applyMoveToCubies } from './cubieAlgebra';
import { MOVES } from './moves';
import { isPruned } from './pruning';

const NODES_PER_BATCH = 128;

/** Returns a node that has the coordinates of `cubies` and continues `path`. */
export const createStartNode = (phase, cubies, path) => ({
  corner: phase.cornerSymCoordinates[phase.coordinates.corner.encodeCubies(cubies)],
  edge: phase.coordinates.edge.encodeCubies(cubies),
  slice: phase.coordinates.slice.encodeCubies(cubies),
  remainingLength: 0,
  parent: path.parent,
  moveIndex: path.moveIndex,
  next: null,
  cubies: path.cubies,
});

export const getNodeCubies = (node) => {
  node.cubies ??= applyMoveToCubies(getNodeCubies(node.parent), node.moveIndex);
  return node.cubies;
};

export const getNodeMoves = ({ parent, moveIndex }) =>
  parent ? [...getNodeMoves(parent), MOVES[moveIndex]] : [];

/** Replaces `parent`, the top of the stack, with its unpruned children. Returns the new top. */
const expandNode = (phase, parent) => {
  const { moveCount, cornerMoves, edgeMoves, sliceMoves } = phase;
  const moveIndexes = phase.successors[parent.moveIndex];
  const remainingLength = parent.remainingLength - 1;
  const cornerRow = parent.corner * moveCount;
  const edgeRow = parent.edge * moveCount;
  const sliceRow = parent.slice * moveCount;
  let top = parent.next;
  for (let index = moveIndexes.length - 1; index >= 0; index -= 1) {
    const moveIndex = moveIndexes[index];
    const corner = cornerMoves[cornerRow + moveIndex];
    const edge = edgeMoves[edgeRow + moveIndex];
    const slice = sliceMoves[sliceRow + moveIndex];
    if (!isPruned(phase, remainingLength, corner, edge, slice)) {
      top = { corner, edge, slice, remainingLength, parent, moveIndex, next: top, cubies: null };
    }
  }
  return top;
};

/**
 * Yields each goal node that is exactly `length` moves from `startNode`, and yields null after each
 * batch of nodes. `counter.nodeCount` is shared, so that many short searches also fill a batch.
 */
export function* searchPhase(phase, startNode, length, counter) {
  let node = { ...startNode, remainingLength: length };
  while (node) {
    if (node.remainingLength > 0) {
      node = expandNode(phase, node);
    } else {
      if (node.corner === 0 && node.edge === 0 && node.slice === 0) yield node;
      node = node.next;
    }
    counter.nodeCount += 1;
    if (counter.nodeCount === NODES_PER_BATCH) {
      counter.nodeCount = 0;
      yield null;
    }
  }
}

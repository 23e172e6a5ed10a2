import { MOVES, createMoveMask, isCanonicalPair } from './moves';

const NODES_PER_BATCH = 128;
const ALL_MOVES_MASK = createMoveMask(() => true);
const SUCCESSOR_MASKS = MOVES.map((move) =>
  createMoveMask((nextMove) => isCanonicalPair(move, nextMove)),
);

export const hashCoordinates = (phase, corner, edge, slice) => {
  const symmetry = corner & 15;
  return (
    (corner >> 4) * 648391 +
    (phase.edgeConjugates[edge * 16 + symmetry] ^ phase.sliceConjugates[slice * 16 + symmetry])
  );
};

const pushChildren = (stack, node, phase) => {
  const { moveCount, cornerMoves, edgeMoves, sliceMoves } = phase;
  const remainingLength = node.remainingLength - 1;
  const pruningTable = phase.pruningTables[remainingLength];
  const byteMask = pruningTable ? pruningTable.length - 1 : 0;
  const moveMask = node.parent ? SUCCESSOR_MASKS[node.moveIndex] : ALL_MOVES_MASK;
  const cornerRow = node.corner * moveCount;
  const edgeRow = node.edge * moveCount;
  const sliceRow = node.slice * moveCount;
  for (let moveIndex = 0; moveIndex < moveCount; moveIndex += 1) {
    if (!((moveMask >> moveIndex) & 1)) continue;
    const corner = cornerMoves[cornerRow + moveIndex];
    const edge = edgeMoves[edgeRow + moveIndex];
    const slice = sliceMoves[sliceRow + moveIndex];
    if (pruningTable) {
      const hash = hashCoordinates(phase, corner, edge, slice);
      if (!((pruningTable[(hash >> 3) & byteMask] >> (hash & 7)) & 1)) continue;
    }
    stack.push({ corner, edge, slice, remainingLength, moveIndex, parent: node, cubies: null });
  }
};

export function* searchPhase(phase, root, length, progress) {
  root.remainingLength = length;
  const stack = [root];
  while (stack.length > 0) {
    const node = stack.pop();
    if (node.remainingLength > 0) pushChildren(stack, node, phase);
    else if (node.corner === 0 && node.edge === 0 && node.slice === 0) yield node;
    progress.nodeCount += 1;
    if (progress.nodeCount >= NODES_PER_BATCH) {
      progress.nodeCount = 0;
      yield null;
    }
  }
}

export const createRootNode = (
  { coordinates, cornerSymCoordinates },
  cubies,
  moveIndex,
  parent,
) => ({
  corner: cornerSymCoordinates[coordinates.corner.encodeCubies(cubies)],
  edge: coordinates.edge.encodeCubies(cubies),
  slice: coordinates.slice.encodeCubies(cubies),
  remainingLength: 0,
  moveIndex,
  parent,
  cubies,
});

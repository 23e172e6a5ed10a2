import { MOVES, isCanonicalPair, selectMoveIndexes } from '../../src/cube/twoPhase/moves';
import { hashCoordinates } from '../../src/cube/twoPhase/pruning';

/** Fills `cornerDistances` by breadth-first search from the solved corners. */
export const fillCornerDistances = ({ moveCount, cornerMoves, cornerDistances }) => {
  const distanceByCorner = new Map([[0, 0]]);
  for (const [corner, distance] of distanceByCorner) {
    cornerDistances[corner] = distance;
    for (const nextCorner of cornerMoves.subarray(corner * moveCount, (corner + 1) * moveCount)) {
      if (!distanceByCorner.has(nextCorner)) distanceByCorner.set(nextCorner, distance + 1);
    }
  }
};

/**
 * Sets, in `pruningTables[length]`, the bit of each state that a canonical sequence of exactly
 * `length` moves takes to the phase's goal. Enumerates the sequences backward from each last move
 * for which `isLastMove(move)` holds.
 */
export const fillPruningTables = (phase, isLastMove) => {
  const { moveCount, cornerMoves, edgeMoves, sliceMoves, pruningTables } = phase;
  const moves = MOVES.slice(0, moveCount);
  const predecessors = moves.map((nextMove) =>
    selectMoveIndexes(moves, (move) => isCanonicalPair(move, nextMove)),
  );
  const visitState = (corner, edge, slice, length, moveIndexes) => {
    const { bytes, bitIndexMask } = pruningTables[length];
    const bitIndex = hashCoordinates(phase, corner, edge, slice) & bitIndexMask;
    bytes[bitIndex >> 3] |= 1 << (bitIndex & 7);
    if (length === pruningTables.length - 1) return;
    for (let index = 0; index < moveIndexes.length; index += 1) {
      const moveIndex = moveIndexes[index];
      visitState(
        cornerMoves[corner * moveCount + moveIndex],
        edgeMoves[edge * moveCount + moveIndex],
        sliceMoves[slice * moveCount + moveIndex],
        length + 1,
        predecessors[moveIndex],
      );
    }
  };
  visitState(0, 0, 0, 0, selectMoveIndexes(moves, isLastMove));
};

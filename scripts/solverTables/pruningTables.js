import { MOVES, createMoveMask, isCanonicalPair } from '../../src/cube/twoPhase/moves';
import { hashCoordinates } from '../../src/cube/twoPhase/phaseSearch';

const PREDECESSOR_MASKS = MOVES.map((move) =>
  createMoveMask((previousMove) => isCanonicalPair(previousMove, move)),
);

/**
 * Sets, in `pruningTables[length]`, the bit of each state that a canonical sequence of exactly
 * `length` moves takes to the phase's goal. Enumerates those sequences backward from their last
 * move, which is one of `lastMoveMask`.
 */
export const fillPruningTables = (phase, lastMoveMask) => {
  const { moveCount, cornerMoves, edgeMoves, sliceMoves, pruningTables } = phase;
  const visitState = (corner, edge, slice, length, moveMask) => {
    const pruningTable = pruningTables[length];
    const hash = hashCoordinates(phase, corner, edge, slice);
    pruningTable[(hash >> 3) & (pruningTable.length - 1)] |= 1 << (hash & 7);
    if (length === pruningTables.length - 1) return;
    for (let moveIndex = 0; moveIndex < moveCount; moveIndex += 1) {
      if (!((moveMask >> moveIndex) & 1)) continue;
      visitState(
        cornerMoves[corner * moveCount + moveIndex],
        edgeMoves[edge * moveCount + moveIndex],
        sliceMoves[slice * moveCount + moveIndex],
        length + 1,
        PREDECESSOR_MASKS[moveIndex],
      );
    }
  };
  visitState(0, 0, 0, 0, lastMoveMask);
};

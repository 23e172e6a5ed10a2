import { SYMMETRY_COUNT } from './tables';

// Spreads the corner classes over a table. Prime, and small enough that a hash fits in 31 bits.
const CORNER_CLASS_STRIDE = 648_391;

/** Hashes the conjugate of a state whose corners are the representative of their class. */
export const hashCoordinates = (phase, corner, edge, slice) => {
  const symmetry = corner & (SYMMETRY_COUNT - 1);
  const cornerClass = (corner - symmetry) / SYMMETRY_COUNT;
  const edgeAndSlice =
    phase.edgeConjugates[edge * SYMMETRY_COUNT + symmetry] ^
    phase.sliceConjugates[slice * SYMMETRY_COUNT + symmetry];
  return cornerClass * CORNER_CLASS_STRIDE + edgeAndSlice;
};

/**
 * True when no sequence of exactly `length` moves takes the state to the goal of `phase`.
 * `pruningTables[length]` is a bit set of the hashes of the states that have such a sequence, so a
 * hash collision only keeps a branch that a later lookup prunes.
 */
export const isPruned = (phase, length, corner, edge, slice) => {
  if (phase.cornerDistances[corner] > length) return true;
  const pruningTable = phase.pruningTables[length];
  if (!pruningTable) return false;
  const bitIndex = hashCoordinates(phase, corner, edge, slice) & pruningTable.bitIndexMask;
  return (pruningTable.bytes[bitIndex >> 3] & (1 << (bitIndex & 7))) === 0;
};

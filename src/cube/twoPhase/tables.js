// The layout of assets/solver-tables.bin, which scripts/generateSolverTables.js fills.
import { PHASE_1_COORDINATES, PHASE_2_COORDINATES } from './coordinates';
import { MOVES, PHASE_2_MOVES, listSuccessors } from './moves';

/** The number of symmetries of the cube that preserve the U-D axis. */
export const SYMMETRY_COUNT = 16;

const ALIGNMENT_BYTES = Uint32Array.BYTES_PER_ELEMENT;

// `cornerClassCount` is the number of corner coordinates that differ under every symmetry.
// The pruning table of a sequence length has 2 ** pruningSizeExponents[length] bits.
const PHASE_1_LAYOUT = {
  coordinates: PHASE_1_COORDINATES,
  moveCount: MOVES.length,
  successors: listSuccessors(MOVES),
  cornerClassCount: 168,
  pruningSizeExponents: [20, 20, 20, 20, 20, 21, 23, 24, 24],
};
const PHASE_2_LAYOUT = {
  coordinates: PHASE_2_COORDINATES,
  moveCount: PHASE_2_MOVES.length,
  successors: listSuccessors(PHASE_2_MOVES),
  cornerClassCount: 2768,
  pruningSizeExponents: [20, 20, 20, 20, 20, 20, 21, 22, 24, 24],
};

const allocatePhase = (layout, allocateArray) => {
  const { coordinates, moveCount, successors, cornerClassCount, pruningSizeExponents } = layout;
  const { corner, edge, slice } = coordinates;
  const symCoordinateCount = cornerClassCount * SYMMETRY_COUNT;
  return {
    coordinates,
    moveCount,
    successors,
    // Maps a raw corner coordinate to its sym-coordinate, class * SYMMETRY_COUNT + symmetry,
    // which the other corner tables use.
    cornerSymCoordinates: allocateArray(Uint16Array, corner.valueCount),
    // The number of moves that solves the corners alone.
    cornerDistances: allocateArray(Uint8Array, symCoordinateCount),
    // Indexed by coordinate * moveCount + move index.
    cornerMoves: allocateArray(Uint16Array, symCoordinateCount * moveCount),
    edgeMoves: allocateArray(Uint16Array, edge.valueCount * moveCount),
    sliceMoves: allocateArray(Uint16Array, slice.valueCount * moveCount),
    // Indexed by coordinate * SYMMETRY_COUNT + symmetry.
    edgeConjugates: allocateArray(Uint16Array, edge.valueCount * SYMMETRY_COUNT),
    sliceConjugates: allocateArray(Uint32Array, slice.valueCount * SYMMETRY_COUNT),
    pruningTables: pruningSizeExponents.map((exponent) => ({
      bytes: allocateArray(Uint8Array, 2 ** exponent / 8),
      bitIndexMask: 2 ** exponent - 1,
    })),
  };
};

/** Builds the tables from `allocateArray(ArrayType, length)`, which it calls in file order. */
const allocateTables = (allocateArray) => ({
  phase1: allocatePhase(PHASE_1_LAYOUT, allocateArray),
  phase2: allocatePhase(PHASE_2_LAYOUT, allocateArray),
});

const getAlignedByteCount = (ArrayType, length) =>
  Math.ceil((length * ArrayType.BYTES_PER_ELEMENT) / ALIGNMENT_BYTES) * ALIGNMENT_BYTES;

export const getTableByteCount = () => {
  let byteCount = 0;
  allocateTables((ArrayType, length) => {
    byteCount += getAlignedByteCount(ArrayType, length);
  });
  return byteCount;
};

/** Returns the tables as views of `bytes`, which are copied only when their offset is unaligned. */
export const decodeTables = (bytes) => {
  const expectedByteCount = getTableByteCount();
  if (bytes.length !== expectedByteCount) {
    throw new RangeError(
      `bytes must have length ${expectedByteCount}, got ${bytes.length}; run "npm run prepare"`,
    );
  }
  const alignedBytes = bytes.byteOffset % ALIGNMENT_BYTES === 0 ? bytes : new Uint8Array(bytes);
  let { byteOffset } = alignedBytes;
  return allocateTables((ArrayType, length) => {
    const view = new ArrayType(alignedBytes.buffer, byteOffset, length);
    byteOffset += getAlignedByteCount(ArrayType, length);
    return view;
  });
};

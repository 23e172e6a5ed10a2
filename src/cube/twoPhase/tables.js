// The layout of assets/solver-tables.bin, which scripts/generateSolverTables.js fills.
import { PHASE_1_COORDINATES, PHASE_2_COORDINATES } from './coordinates';
import { MOVES, PHASE_2_MOVE_COUNT } from './moves';

/** The symmetries of the cube that preserve the U-D axis. */
export const SYMMETRY_COUNT = 16;

// `pruningIndexBits[length]` is the base 2 logarithm of the bit count of that pruning table.
const PHASE_LAYOUTS = [
  {
    coordinates: PHASE_1_COORDINATES,
    moveCount: MOVES.length,
    cornerClassCount: 168,
    pruningIndexBits: [20, 20, 20, 20, 20, 21, 23, 25],
  },
  {
    coordinates: PHASE_2_COORDINATES,
    moveCount: PHASE_2_MOVE_COUNT,
    cornerClassCount: 2768,
    pruningIndexBits: [20, 20, 20, 20, 20, 20, 21, 22, 24, 25],
  },
];

/** Builds the tables of both phases from `allocateArray(ArrayType, length)`, in file order. */
const allocateTables = (allocateArray) => {
  const [phase1, phase2] = PHASE_LAYOUTS.map((layout) => {
    const { coordinates, moveCount, cornerClassCount, pruningIndexBits } = layout;
    const { corner, edge, slice } = coordinates;
    return {
      coordinates,
      moveCount,
      // Raw corner coordinate to sym-coordinate: class * SYMMETRY_COUNT + symmetry.
      cornerSymCoordinates: allocateArray(Uint16Array, corner.valueCount),
      // Indexed by coordinate * moveCount + move index; cornerMoves uses sym-coordinates.
      cornerMoves: allocateArray(Uint16Array, cornerClassCount * SYMMETRY_COUNT * moveCount),
      edgeMoves: allocateArray(Uint16Array, edge.valueCount * moveCount),
      sliceMoves: allocateArray(Uint16Array, slice.valueCount * moveCount),
      // Indexed by coordinate * SYMMETRY_COUNT + symmetry.
      edgeConjugates: allocateArray(Uint16Array, edge.valueCount * SYMMETRY_COUNT),
      sliceConjugates: allocateArray(Uint32Array, slice.valueCount * SYMMETRY_COUNT),
      pruningTables: pruningIndexBits.map((bits) => allocateArray(Uint8Array, 2 ** bits / 8)),
    };
  });
  return { phase1, phase2 };
};

const ALIGNMENT_BYTES = Uint32Array.BYTES_PER_ELEMENT;

const getAlignedByteCount = (ArrayType, length) =>
  Math.ceil((length * ArrayType.BYTES_PER_ELEMENT) / ALIGNMENT_BYTES) * ALIGNMENT_BYTES;

export const getTableByteCount = () => {
  let byteCount = 0;
  allocateTables((ArrayType, length) => {
    byteCount += getAlignedByteCount(ArrayType, length);
  });
  return byteCount;
};

/** Returns the tables as little-endian views of `bytes`, which are copied only when unaligned. */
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

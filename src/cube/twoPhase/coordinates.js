// A coordinate numbers one aspect of a state, and is 0 in the solved state. Each phase has one
// coordinate for the corners, one for the edges and one for the slice between U and D.
import { CORNER_ORIENTATION_COUNT, EDGE_ORIENTATION_COUNT } from '../cubies';

// Edges 0 to 7 belong to the U and D faces, and edges 8 to 11 to the slice.
const FIRST_SLICE_EDGE = 8;

// The last piece is omitted, because the orientation sum determines it.
const rankOrientation = (orientation, orientationCount) => {
  let rank = 0;
  for (let position = 0; position < orientation.length - 1; position += 1) {
    rank = rank * orientationCount + orientation[position];
  }
  return rank;
};

/** Lehmer code of the entries of `permutation` in [startIndex, endIndex). */
const rankPermutation = (permutation, startIndex, endIndex) => {
  let rank = 0;
  for (let index = startIndex; index < endIndex; index += 1) {
    const piece = permutation[index];
    rank *= endIndex - index;
    for (let laterIndex = index + 1; laterIndex < endIndex; laterIndex += 1) {
      if (permutation[laterIndex] < piece) rank += 1;
    }
  }
  return rank;
};

const computeBinomial = (setSize, subsetSize) =>
  subsetSize === 0 ? 1 : (computeBinomial(setSize - 1, subsetSize - 1) * setSize) / subsetSize;

/** Combinatorial rank of the positions that hold slice edges, counted from the last position. */
const rankSlicePositions = (edgePermutation) => {
  let rank = 0;
  let sliceEdgeCount = 0;
  for (let offset = 0; offset < edgePermutation.length; offset += 1) {
    if (edgePermutation[edgePermutation.length - 1 - offset] >= FIRST_SLICE_EDGE) {
      sliceEdgeCount += 1;
      rank += computeBinomial(offset, sliceEdgeCount);
    }
  }
  return rank;
};

/** Twist, flip and slice positions. All are 0 exactly when the state is in the phase 2 subgroup. */
export const PHASE_1_COORDINATES = {
  corner: {
    valueCount: 3 ** 7,
    encodeCubies: ({ corners }) => rankOrientation(corners.orientation, CORNER_ORIENTATION_COUNT),
  },
  edge: {
    valueCount: 2 ** 11,
    encodeCubies: ({ edges }) => rankOrientation(edges.orientation, EDGE_ORIENTATION_COUNT),
  },
  slice: {
    valueCount: computeBinomial(12, 4),
    encodeCubies: ({ edges }) => rankSlicePositions(edges.permutation),
  },
};

const computeFactorial = (value) => (value === 0 ? 1 : value * computeFactorial(value - 1));

/** The permutations of the corners, the U and D edges, and the slice edges, within the subgroup. */
export const PHASE_2_COORDINATES = {
  corner: {
    valueCount: computeFactorial(8),
    encodeCubies: ({ corners }) => rankPermutation(corners.permutation, 0, 8),
  },
  edge: {
    valueCount: computeFactorial(8),
    encodeCubies: ({ edges }) => rankPermutation(edges.permutation, 0, FIRST_SLICE_EDGE),
  },
  slice: {
    valueCount: computeFactorial(4),
    encodeCubies: ({ edges }) => rankPermutation(edges.permutation, FIRST_SLICE_EDGE, 12),
  },
};

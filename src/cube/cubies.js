// Cubies are `{ corners, edges }`, and each of these two orbits is `{ permutation, orientation }`.
// `permutation[position]` is the piece at that position, in the order of pieces.js.
// `orientation[position]` is the offset, among the position's facelets, of the piece's first color.
import { SOLVED_FACELETS, normalizeFacelets } from './facelets';
import { CORNER_FACELET_INDEXES, EDGE_FACELET_INDEXES, getPieceColors } from './pieces';

export const CORNER_ORIENTATION_COUNT = 3;
export const EDGE_ORIENTATION_COUNT = 2;
/** The `permutation` entry of a position whose colors match no piece. */
export const INVALID_PIECE = -1;

const getOrientedColors = (homeFaceletIndexes, orientation) => {
  const colors = getPieceColors(SOLVED_FACELETS, homeFaceletIndexes);
  const splitIndex = colors.length - orientation;
  return colors.slice(splitIndex) + colors.slice(0, splitIndex);
};

const CUBIE_BY_COLORS = new Map(
  [CORNER_FACELET_INDEXES, EDGE_FACELET_INDEXES].flatMap((positions) =>
    positions.flatMap((faceletIndexes, piece) =>
      faceletIndexes.map((_, orientation) => [
        getOrientedColors(faceletIndexes, orientation),
        { piece, orientation },
      ]),
    ),
  ),
);

const readOrbit = (facelets, positions) => {
  const cubies = positions.map((indexes) => CUBIE_BY_COLORS.get(getPieceColors(facelets, indexes)));
  return {
    permutation: cubies.map((cubie) => cubie?.piece ?? INVALID_PIECE),
    orientation: cubies.map((cubie) => cubie?.orientation ?? 0),
  };
};

/** Identifies the pieces relative to the centers, so a rotated solved cube gives the identity. */
export const convertFaceletsToCubies = (facelets) => {
  const normalizedFacelets = normalizeFacelets(facelets);
  return {
    corners: readOrbit(normalizedFacelets, CORNER_FACELET_INDEXES),
    edges: readOrbit(normalizedFacelets, EDGE_FACELET_INDEXES),
  };
};

const writeOrbit = (characters, { permutation, orientation }, positions) => {
  positions.forEach((faceletIndexes, position) => {
    const colors = getOrientedColors(positions[permutation[position]], orientation[position]);
    faceletIndexes.forEach((faceletIndex, offset) => {
      characters[faceletIndex] = colors[offset];
    });
  });
};

export const convertCubiesToFacelets = ({ corners, edges }) => {
  const characters = SOLVED_FACELETS.split('');
  writeOrbit(characters, corners, CORNER_FACELET_INDEXES);
  writeOrbit(characters, edges, EDGE_FACELET_INDEXES);
  return characters.join('');
};

/** Returns 0 for an even permutation and 1 for an odd one. */
export const getPermutationParity = (permutation) => {
  let inversionCount = 0;
  for (let index = 1; index < permutation.length; index += 1) {
    for (let earlierIndex = 0; earlierIndex < index; earlierIndex += 1) {
      if (permutation[earlierIndex] > permutation[index]) inversionCount += 1;
    }
  }
  return inversionCount % 2;
};

/** Returns the sum of `orientation` modulo `orientationCount`, which is 0 in a solvable state. */
export const sumOrientation = (orientation, orientationCount) =>
  orientation.reduce((sum, value) => sum + value, 0) % orientationCount;

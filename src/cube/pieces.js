import { FACES, SOLVED_FACELETS, getCenterColor, getCenterIndex } from './facelets';

/** Facelet indexes of each corner position, clockwise from its U or D facelet. */
export const CORNER_FACELET_INDEXES = [
  [8, 9, 20], // URF
  [6, 18, 38], // UFL
  [0, 36, 47], // ULB
  [2, 45, 11], // UBR
  [29, 26, 15], // DFR
  [27, 44, 24], // DLF
  [33, 53, 42], // DBL
  [35, 17, 51], // DRB
];

/** Facelet indexes of each edge position, starting with its U or D facelet, or else F or B. */
export const EDGE_FACELET_INDEXES = [
  [5, 10], // UR
  [7, 19], // UF
  [3, 37], // UL
  [1, 46], // UB
  [32, 16], // DR
  [28, 25], // DF
  [30, 43], // DL
  [34, 52], // DB
  [23, 12], // FR
  [21, 41], // FL
  [50, 39], // BL
  [48, 14], // BR
];

const POSITIONS_BY_FACELET_COUNT = {
  1: FACES.map((face) => [getCenterIndex(face)]),
  2: EDGE_FACELET_INDEXES,
  3: CORNER_FACELET_INDEXES,
};
const ALL_POSITIONS = Object.values(POSITIONS_BY_FACELET_COUNT).flat();

/** Returns the characters of `facelets` at `faceletIndexes`, as a string. */
export const getPieceColors = (facelets, faceletIndexes) =>
  faceletIndexes.reduce((colors, index) => colors + facelets[index], '');

/**
 * Returns the facelet indexes of the piece that has `colors` (such as `'UFR'`), in the order of
 * `colors`, or null when `facelets` has no such piece.
 */
export const findPiece = (facelets, colors) => {
  const hasPieceColor = (index) => colors.includes(facelets[index]);
  const faceletIndexes = POSITIONS_BY_FACELET_COUNT[colors.length].find((indexes) =>
    indexes.every(hasPieceColor),
  );
  if (!faceletIndexes) return null;
  return colors.split('').map((color) => faceletIndexes.find((index) => facelets[index] === color));
};

/** True when each facelet of the piece that has `colors` matches the center of its face. */
export const isPieceSolved = (facelets, colors) =>
  findPiece(facelets, colors)?.every(
    (index) => facelets[index] === getCenterColor(facelets, SOLVED_FACELETS[index]),
  ) ?? false;

/**
 * Lowercases each facelet for which `isRelevant({ color, pieceColors, faceletIndex })` is false.
 * `pieceColors` is a string of the 1, 2 or 3 colors of the facelet's piece.
 */
export const dimFacelets = (facelets, isRelevant) => {
  const characters = facelets.split('');
  for (const faceletIndexes of ALL_POSITIONS) {
    const pieceColors = getPieceColors(facelets, faceletIndexes);
    for (const faceletIndex of faceletIndexes) {
      const color = facelets[faceletIndex];
      if (!isRelevant({ color, pieceColors, faceletIndex })) {
        characters[faceletIndex] = color.toLowerCase();
      }
    }
  }
  return characters.join('');
};

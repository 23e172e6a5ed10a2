// A cube state is a string of 54 facelets. Each character names a color by its home face.
//
//              0  1  2
//              3  U  5
//              6  7  8
//   36 37 38  18 19 20   9 10 11  45 46 47
//   39  L 41  21  F 23  12  R 14  48  B 50
//   42 43 44  24 25 26  15 16 17  51 52 53
//             27 28 29
//             30  D 32
//             33 34 35
import { computeFaceletDestinations } from './geometry';
import { parseSequence } from './notation';

export const FACES = ['U', 'R', 'F', 'D', 'L', 'B'];
export const FACELETS_PER_FACE = 9;
export const SOLVED_FACELETS = FACES.map((face) => face.repeat(FACELETS_PER_FACE)).join('');
export const UNSET_FACELET = '?';

const CENTER_OFFSET = 4;

export const getCenterIndex = (face) => FACES.indexOf(face) * FACELETS_PER_FACE + CENTER_OFFSET;

export const getCenterColor = (facelets, face) => facelets[getCenterIndex(face)];

/** Decomposes the permutation of `move` into transpositions, as a flat array of index pairs. */
const computeTranspositions = (move) => {
  const destinations = computeFaceletDestinations(move);
  const transpositions = [];
  for (let index = 0; index < destinations.length; index += 1) {
    while (destinations[index] !== index) {
      const destination = destinations[index];
      transpositions.push(index, destination);
      destinations[index] = destinations[destination];
      destinations[destination] = destination;
    }
  }
  return transpositions;
};

// Keyed by family, then by clockwise quarter turns. Filled on demand, to keep launch fast.
const transpositionCache = {};

const getTranspositions = (move) => {
  const clockwiseTurns = (move.quarterTurns + 4) % 4;
  transpositionCache[move.family] ??= [];
  const familyCache = transpositionCache[move.family];
  familyCache[clockwiseTurns] ??= computeTranspositions(move);
  return familyCache[clockwiseTurns];
};

/** Permutes any 54 characters by `moves`. Slice moves, wide moves and rotations move centers. */
export const applySequence = (facelets, moves) => {
  const characters = facelets.split('');
  for (const move of moves) {
    const transpositions = getTranspositions(move);
    for (let offset = 0; offset < transpositions.length; offset += 2) {
      const firstIndex = transpositions[offset];
      const secondIndex = transpositions[offset + 1];
      const character = characters[firstIndex];
      characters[firstIndex] = characters[secondIndex];
      characters[secondIndex] = character;
    }
  }
  return characters.join('');
};

export const applyNotation = (facelets, text) => applySequence(facelets, parseSequence(text));

/** The solved cube, held with yellow on top and green in front. */
export const YELLOW_TOP_FACELETS = applyNotation(SOLVED_FACELETS, 'z2');

/** Renames each color to the face whose center has it. Requires 6 distinct centers. */
export const normalizeFacelets = (facelets) => {
  const faceByColor = Object.fromEntries(
    FACES.map((face) => [getCenterColor(facelets, face), face]),
  );
  return facelets
    .split('')
    .map((color) => faceByColor[color])
    .join('');
};

/** True when each face has one color, in any orientation of the cube. */
export const isCubeSolved = (facelets) =>
  facelets ===
  FACES.map((face) => getCenterColor(facelets, face).repeat(FACELETS_PER_FACE)).join('');

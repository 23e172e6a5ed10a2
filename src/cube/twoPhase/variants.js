import { convertFaceletsToCubies } from '../cubies';
import { SOLVED_FACELETS, applySequence, getCenterColor } from '../facelets';
import { invertSequence, parseSequence } from '../notation';
import { invertCubies } from './cubieAlgebra';

// Each brings one of the 3 axes to U-D.
const AXIS_ROTATIONS = ['', 'x', 'z'].map(parseSequence);

/** Renames face `moves`, which apply after `rotation`, to the faces of the unrotated cube. */
export const undoRotation = (moves, rotation) => {
  const rotatedFacelets = applySequence(SOLVED_FACELETS, rotation);
  return moves.map((move) => ({ ...move, family: getCenterColor(rotatedFacelets, move.family) }));
};

const createAxisVariants = (facelets, rotation) => {
  const cubies = convertFaceletsToCubies(applySequence(facelets, rotation));
  return [
    { cubies, restoreSolution: (moves) => undoRotation(moves, rotation) },
    {
      cubies: invertCubies(cubies),
      restoreSolution: (moves) => undoRotation(invertSequence(moves), rotation),
    },
  ];
};

/**
 * Returns the equivalent problems of `facelets`: the state and its inverse, on each axis, without
 * the duplicates that a symmetric state has. A variant's `restoreSolution(moves)` converts a
 * solution of its `cubies` to a solution of `facelets`.
 */
export const createVariants = (facelets) => {
  const variants = AXIS_ROTATIONS.flatMap((rotation) => createAxisVariants(facelets, rotation));
  const keys = variants.map(({ cubies }) => JSON.stringify(cubies));
  return variants.filter((_, index) => keys.indexOf(keys[index]) === index);
};

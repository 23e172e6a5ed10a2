import { convertFaceletsToCubies } from '../cubies';
import { SOLVED_FACELETS, applySequence, getCenterColor } from '../facelets';
import { invertSequence, parseSequence } from '../notation';
import { invertCubies } from './cubieAlgebra';

// Each brings one of the 3 axes to U-D.
const AXIS_ROTATIONS = ['', 'x', 'z'].map(parseSequence);

/** Renames `moves`, which apply after `rotation`, to the faces of the unrotated cube. */
const undoRotation = (moves, rotation) => {
  const rotatedFacelets = applySequence(SOLVED_FACELETS, rotation);
  return moves.map(({ family, quarterTurns }) => ({
    family: getCenterColor(rotatedFacelets, family),
    quarterTurns,
  }));
};

/**
 * Returns 6 equivalent problems: `facelets` and its inverse, on each axis. A variant's
 * `restoreSolution(moves)` converts a solution of its `cubies` to a solution of `facelets`.
 */
export const createVariants = (facelets) =>
  AXIS_ROTATIONS.flatMap((rotation) => {
    const cubies = convertFaceletsToCubies(applySequence(facelets, rotation));
    return [
      { cubies, restoreSolution: (moves) => undoRotation(moves, rotation) },
      {
        cubies: invertCubies(cubies),
        restoreSolution: (moves) => undoRotation(invertSequence(moves), rotation),
      },
    ];
  });

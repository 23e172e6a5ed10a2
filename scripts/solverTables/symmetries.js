import { FACES, SOLVED_FACELETS, applyNotation, getCenterColor } from '../../src/cube/facelets';
import { formatMove, invertSequence } from '../../src/cube/notation';
import { MOVES } from '../../src/cube/twoPhase/moves';

const U_D_AXIS_ROTATIONS = ['', 'y', 'y2', "y'", 'z2', 'z2 y', 'z2 y2', "z2 y'"];
const MIRRORED_FACES = ['U', 'L', 'F', 'D', 'R', 'B'];
const MOVE_TEXTS = MOVES.map(formatMove);

const getMoveIndex = (move) => MOVE_TEXTS.indexOf(formatMove(move));

/** Reflects `move` in the plane between L and R, which also reverses its direction. */
const mirrorMove = (move) =>
  invertSequence([{ ...move, family: MIRRORED_FACES[FACES.indexOf(move.family)] }])[0];

/** The 16 symmetries that preserve the U-D axis, as permutations of move indexes; identity first. */
export const SYMMETRIES = U_D_AXIS_ROTATIONS.flatMap((rotation) => {
  const rotatedFacelets = applyNotation(SOLVED_FACELETS, rotation);
  const rotatedMoves = MOVES.map((move) => ({
    ...move,
    family: getCenterColor(rotatedFacelets, move.family),
  }));
  return [rotatedMoves.map(getMoveIndex), rotatedMoves.map(mirrorMove).map(getMoveIndex)];
});

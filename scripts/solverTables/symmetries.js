import { formatMove, invertSequence, parseSequence } from '../../src/cube/notation';
import { MOVES } from '../../src/cube/twoPhase/moves';
import { undoRotation } from '../../src/cube/twoPhase/variants';

const ROTATIONS = ['', 'y', 'y2', "y'", 'z2', 'z2 y', 'z2 y2', "z2 y'"].map(parseSequence);
const MIRRORED_FACES = { U: 'U', R: 'L', F: 'F', D: 'D', L: 'R', B: 'B' };
const MOVE_TEXTS = MOVES.map(formatMove);

const getMoveIndex = (move) => MOVE_TEXTS.indexOf(formatMove(move));

/** Reflects `move` in the plane between L and R, which also reverses its direction. */
const mirrorMove = (move) => invertSequence([{ ...move, family: MIRRORED_FACES[move.family] }])[0];

/** The symmetries that preserve the U-D axis, as permutations of move indexes; identity first. */
export const SYMMETRIES = ROTATIONS.flatMap((rotation) => {
  const rotatedMoves = undoRotation(MOVES, rotation);
  return [rotatedMoves.map(getMoveIndex), rotatedMoves.map(mirrorMove).map(getMoveIndex)];
});

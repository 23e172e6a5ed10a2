import { COLOR_NAME_BY_FACE } from '../../cube/colors';
import { getCenterColor, SOLVED_FACELETS } from '../../cube/facelets';
import { findPiece } from '../../cube/pieces';

// The key order is the word order of a position, and of the colors of a piece.
const DIRECTION_BY_FACE = { U: 'top', D: 'bottom', F: 'front', B: 'back', R: 'right', L: 'left' };

const sortFaces = (faces) => Object.keys(DIRECTION_BY_FACE).filter((face) => faces.includes(face));

export const getCenterName = (facelets, face) => COLOR_NAME_BY_FACE[getCenterColor(facelets, face)];

/** Returns "white-green-red" for any order of those `pieceColors`. */
export const describeColors = (pieceColors) =>
  sortFaces(pieceColors)
    .map((color) => COLOR_NAME_BY_FACE[color])
    .join('-');

/** Returns a name such as "white-green-red corner". */
export const describePiece = (pieceColors) =>
  `${describeColors(pieceColors)} ${pieceColors.length === 3 ? 'corner' : 'edge'}`;

/** Returns the position of a piece on the cube as it is held, such as "top back left". */
export const describePiecePosition = (facelets, pieceColors) =>
  sortFaces(findPiece(facelets, pieceColors).map((index) => SOLVED_FACELETS[index]))
    .map((face) => DIRECTION_BY_FACE[face])
    .join(' ');

/** Returns the instruction for the setup `moves`, with the purpose of each of them. */
export const describeSetup = (moves, { topPurpose, rotationPurpose }) => {
  const clauses = moves.map(({ family }) =>
    family === 'U' ? `the top ${topPurpose}` : `the whole cube ${rotationPurpose}`,
  );
  return `Turn ${clauses.join(', then ')}.`;
};

// Reads a cube in the words of the explanations, from its geometry and without the planner's code.
import { COLOR_NAME_BY_FACE } from '../../../cube/colors';
import { FACELETS_PER_FACE } from '../../../cube/facelets';
import { FACELET_GEOMETRY } from '../../../cube/geometry';

const DIRECTIONS = ['top', 'right', 'front', 'bottom', 'left', 'back'];
export const SIDES = ['front', 'right', 'back', 'left'];

const getSetKey = (words) => [...words].sort().join();

/** Returns each piece as its color names by direction, such as `{ top: 'white', left: 'red' }`. */
const readPieces = (facelets) => {
  const pieceByPosition = {};
  FACELET_GEOMETRY.forEach(({ position }, index) => {
    const direction = DIRECTIONS[Math.floor(index / FACELETS_PER_FACE)];
    pieceByPosition[position] ??= {};
    pieceByPosition[position][direction] = COLOR_NAME_BY_FACE[facelets[index]];
  });
  return Object.values(pieceByPosition);
};

/** `position` is in words, such as "top front right". */
export const isAtPosition = (piece, position) =>
  getSetKey(Object.keys(piece)) === getSetKey(position.split(' '));

/** `subjectColors` are the color names of the piece that becomes `subject`. */
export const inspectCube = (facelets, subjectColors) => {
  const pieces = readPieces(facelets);
  const getPieceAt = (position) => pieces.find((piece) => isAtPosition(piece, position));
  const getCenter = (direction) => getPieceAt(direction)[direction];
  const findPiece = (colors) =>
    pieces.find((piece) => getSetKey(Object.values(piece)) === getSetKey(colors));
  const getTopPieces = (faceletCount) =>
    pieces.filter((piece) => piece.top && Object.keys(piece).length === faceletCount);
  const getCornerColors = (side) => getTopPieces(3).flatMap((piece) => piece[side] ?? []);

  return {
    subject: findPiece(subjectColors),
    getPieceAt,
    getCenter,
    findPiece,
    topEdges: getTopPieces(2),
    topCorners: getTopPieces(3),
    headlights: SIDES.map((side) => [side, ...getCornerColors(side)])
      .filter(([, firstColor, secondColor]) => firstColor === secondColor)
      .map(([side, color]) => ({ side, color })),
    isSolved: (piece) => Object.keys(piece).every((side) => piece[side] === getCenter(side)),
    isFaceSolved: (side) =>
      pieces.every((piece) => !piece[side] || piece[side] === getCenter(side)),
    isBetweenOwnCenters: (piece) =>
      SIDES.every((side) => !piece[side] || Object.values(piece).includes(getCenter(side))),
  };
};

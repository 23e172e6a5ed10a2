import { getFirstFaceletIndex } from '../../cube/faceletEdits';
import { SOLVED_FACELETS, UNSET_FACELET, getCenterIndex } from '../../cube/facelets';
import { EDGE_FACELET_INDEXES, getPieceColors } from '../../cube/pieces';

/** The four sides come first, because white stays on top for all of them. */
export const ENTRY_ORDER = ['F', 'R', 'B', 'L', 'U', 'D'];

export const NAME_BY_FACE = { U: 'top', R: 'right', F: 'front', D: 'bottom', L: 'left', B: 'back' };

/** By facelet index within a face. */
export const CELL_NAMES = [
  ['top left', 'top middle', 'top right'],
  ['middle left', 'centre', 'middle right'],
  ['bottom left', 'bottom middle', 'bottom right'],
].flat();

const EDGE_CELL_INDEX_BY_SIDE = { top: 1, left: 3, right: 5, bottom: 7 };

export const getFaceAtIndex = (faceletIndex) => SOLVED_FACELETS[faceletIndex];

export const isCenterIndex = (faceletIndex) =>
  faceletIndex === getCenterIndex(getFaceAtIndex(faceletIndex));

export const BLANK_FACELETS = SOLVED_FACELETS.replace(/./g, (color, faceletIndex) =>
  isCenterIndex(faceletIndex) ? color : UNSET_FACELET,
);

export const getNextFace = (face) =>
  ENTRY_ORDER[(ENTRY_ORDER.indexOf(face) + 1) % ENTRY_ORDER.length];

/** Returns the face across the `top`, `left`, `right` or `bottom` side of `face` in the net. */
export const getAdjacentFace = (face, side) => {
  const faceletIndex = getFirstFaceletIndex(face) + EDGE_CELL_INDEX_BY_SIDE[side];
  const edge = EDGE_FACELET_INDEXES.find((indexes) => indexes.includes(faceletIndex));
  return getPieceColors(SOLVED_FACELETS, edge).replace(face, '');
};

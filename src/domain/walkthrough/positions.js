// A position is an array of facelet indexes, in the order of its name: URF[1] is on the right face.
import { getCenterColor } from '../../cube/facelets';
import { CORNER_FACELET_INDEXES, EDGE_FACELET_INDEXES } from '../../cube/pieces';
import { YELLOW } from '../stageGoals';

export const [URF, UFL, ULB, UBR, DFR] = CORNER_FACELET_INDEXES;
export const [UR, UF, UL, UB, , DF, , , FR, FL] = EDGE_FACELET_INDEXES;
export const TOP_CORNERS = [URF, UFL, ULB, UBR];
export const TOP_EDGES = [UR, UF, UL, UB];

/** The top layer's facelets on the front, right, back and left faces, each from left to right. */
export const TOP_SIDE_ROWS = [
  [UFL[1], UF[1], URF[2]],
  [URF[1], UR[1], UBR[2]],
  [UBR[1], UB[1], ULB[2]],
  [ULB[1], UL[1], UFL[2]],
];

export const countYellowTops = (facelets, positions) =>
  positions.filter(([topIndex]) => facelets[topIndex] === YELLOW).length;

export const countHeadlightSides = (facelets) =>
  TOP_SIDE_ROWS.filter(([leftIndex, , rightIndex]) => facelets[leftIndex] === facelets[rightIndex])
    .length;

/** Returns the colors of the 2 centers beside the front right slot. */
export const getSlotColors = (facelets) =>
  getCenterColor(facelets, 'F') + getCenterColor(facelets, 'R');

/** True when the corner or edge that has `pieceColors` belongs in the front right slot. */
export const isSlotPiece = (facelets, pieceColors) =>
  getSlotColors(facelets)
    .split('')
    .every((color) => pieceColors.includes(color));

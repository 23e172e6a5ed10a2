// The rules that lessons 3 to 10 state in words, as predicates on the cube as it is held.
import { getCenterColor, SOLVED_FACELETS } from '../../cube/facelets';
import { parseSequence } from '../../cube/notation';
import { CORNER_FACELET_INDEXES, EDGE_FACELET_INDEXES, getPieceColors } from '../../cube/pieces';
import { getAlgorithm } from '../../domain/algorithms';
import { STAGE_GOALS, WHITE, YELLOW } from '../../domain/stageGoals';

// A position's name lists the faces of its facelets in order: URF[1] is on the right face.
const [URF, UFL, ULB, UBR, DFR] = CORNER_FACELET_INDEXES;
const [UR, UF, UL, UB, , DF, , , FR, FL] = EDGE_FACELET_INDEXES;
const TOP_CORNERS = [URF, UFL, ULB, UBR];
const TOP_EDGES = [UR, UF, UL, UB];
const BACK_CORNER_PAIR = [ULB[2], UBR[1]];
const CORNER_PAIRS = [BACK_CORNER_PAIR, [URF[2], UFL[1]], [UFL[2], ULB[1]], [UBR[2], URF[1]]];

const RIGHT_TRIGGER = getAlgorithm('right-trigger').moves;
const LEFT_TRIGGER = getAlgorithm('left-trigger').moves;
const RIGHT_INSERT = getAlgorithm('f2l-26').moves;
const LEFT_INSERT = getAlgorithm('left-insert').moves;
const CROSS_ALGORITHM = getAlgorithm('oll-45').moves;
const SUNE = getAlgorithm('oll-27').moves;
const AA_PERM = getAlgorithm('pll-aa').moves;
const UA_PERM = getAlgorithm('pll-ua').moves;

const isCenterColor = (facelets, index) =>
  facelets[index] === getCenterColor(facelets, SOLVED_FACELETS[index]);
const isSolvedAt = (facelets, position) =>
  position.every((index) => isCenterColor(facelets, index));
const hasColor = (facelets, position, color) => getPieceColors(facelets, position).includes(color);
const countYellowTops = (facelets, positions) =>
  positions.filter(([topIndex]) => facelets[topIndex] === YELLOW).length;
const hasHeadlights = (facelets, [firstIndex, secondIndex]) =>
  facelets[firstIndex] === facelets[secondIndex];

// A masked piece has no color of a face, so it is neither a middle edge nor a white corner.
const isMiddleEdge = (facelets, position) => /^[RFLB]+$/.test(getPieceColors(facelets, position));

const matchWhiteEdge = (whiteIndex, freePosition) => (facelets) =>
  facelets[whiteIndex] === WHITE && facelets[freePosition[0]] !== WHITE;

const isMatchedPetal = (facelets) => facelets[UF[0]] === WHITE && isCenterColor(facelets, UF[1]);

const matchCornerAboveSlot = (whiteIndex) => (facelets) =>
  facelets[whiteIndex] === WHITE &&
  ['F', 'R'].every((face) => hasColor(facelets, URF, getCenterColor(facelets, face)));

const isCornerStuck = (facelets) =>
  !TOP_CORNERS.some((corner) => hasColor(facelets, corner, WHITE)) && !isSolvedAt(facelets, DFR);

const matchEdgeAboveCenter = (targetFace) => (facelets) =>
  isCenterColor(facelets, UF[1]) && facelets[UF[0]] === getCenterColor(facelets, targetFace);

const isEdgeStuck = (facelets) =>
  !TOP_EDGES.some((edge) => isMiddleEdge(facelets, edge)) && !isSolvedAt(facelets, FR);

const matchYellowTops = (positions, count) => (facelets) =>
  countYellowTops(facelets, positions) === count;

const matchYellowCorners = (count, yellowIndex) => (facelets) =>
  countYellowTops(facelets, TOP_CORNERS) === count && facelets[yellowIndex] === YELLOW;

const hasBackHeadlights = (facelets) =>
  CORNER_PAIRS.every((pair) => hasHeadlights(facelets, pair) === (pair === BACK_CORNER_PAIR));

const hasNoHeadlights = (facelets) => !CORNER_PAIRS.some((pair) => hasHeadlights(facelets, pair));

const hasSolvedBackEdge = (facelets) =>
  STAGE_GOALS.lastCorners(facelets) && isSolvedAt(facelets, UB);

const hasNoSolvedEdge = (facelets) =>
  STAGE_GOALS.lastCorners(facelets) && !TOP_EDGES.some((edge) => isSolvedAt(facelets, edge));

const createRule = (name, isMatch, text) => ({ name, isMatch, moves: parseSequence(text) });

/** A rule applies when `isMatch` is true after any y rotation and U turn. */
export const RULES_BY_STAGE = {
  daisy: [
    createRule('white edge on the right', matchWhiteEdge(FR[0], UR), 'R'),
    createRule('white edge on the left', matchWhiteEdge(FL[0], UL), "L'"),
    createRule('white edge facing down', matchWhiteEdge(DF[0], UF), 'F2'),
    createRule('flipped top edge', matchWhiteEdge(UF[1], UF), "F U' R"),
    createRule('flipped bottom edge', matchWhiteEdge(DF[1], UF), "F' U' R"),
  ],
  whiteCross: [createRule('matched petal', isMatchedPetal, 'F2')],
  firstLayer: [
    createRule('white faces right', matchCornerAboveSlot(URF[1]), RIGHT_TRIGGER),
    createRule('white faces front', matchCornerAboveSlot(URF[2]), `y ${LEFT_TRIGGER}`),
    createRule('white faces up', matchCornerAboveSlot(URF[0]), `(${RIGHT_TRIGGER})3`),
    createRule('stuck corner', isCornerStuck, RIGHT_TRIGGER),
  ],
  firstTwoLayers: [
    createRule('edge belongs right', matchEdgeAboveCenter('R'), RIGHT_INSERT),
    createRule('edge belongs left', matchEdgeAboveCenter('L'), LEFT_INSERT),
    createRule('stuck edge', isEdgeStuck, RIGHT_INSERT),
  ],
  yellowCross: [
    createRule('line', matchYellowTops([UL, UR], 2), CROSS_ALGORITHM),
    createRule('L shape', matchYellowTops([UB, UL], 2), CROSS_ALGORITHM),
    createRule('dot', matchYellowTops(TOP_EDGES, 0), CROSS_ALGORITHM),
  ],
  yellowFace: [
    createRule('1 yellow corner', matchYellowCorners(1, UFL[0]), SUNE),
    createRule('2 yellow corners', matchYellowCorners(2, UFL[1]), SUNE),
    createRule('0 yellow corners', matchYellowCorners(0, UFL[2]), SUNE),
  ],
  lastCorners: [
    createRule('headlights on 1 side', hasBackHeadlights, AA_PERM),
    createRule('no headlights', hasNoHeadlights, AA_PERM),
    createRule('headlights on 4 sides', STAGE_GOALS.lastCorners, ''),
  ],
  solved: [
    createRule('1 solved edge', hasSolvedBackEdge, UA_PERM),
    createRule('no solved edge', hasNoSolvedEdge, UA_PERM),
  ],
};

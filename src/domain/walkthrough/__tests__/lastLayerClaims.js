import { SIDES } from './cubeInspection';

const COUNT_BY_WORD = { no: 0, one: 1, two: 2, four: 4, 'all four': 4 };
const DIRECTION_BY_WORD = { up: 'top', left: 'left', you: 'front' };

const parseCount = (word) => COUNT_BY_WORD[word.toLowerCase()];
const countYellow = (pieces) => pieces.filter(({ top }) => top === 'yellow').length;
const isCubeSolved = (cube) => SIDES.every(cube.isFaceSolved);

const listYellowEdgeSides = (cube) =>
  SIDES.filter((side) => cube.getPieceAt(`top ${side}`).top === 'yellow').join(' ');

const hasLine = (cube) => ['front back', 'right left'].includes(listYellowEdgeSides(cube));
const hasLShape = (cube) => countYellow(cube.topEdges) === 2 && !hasLine(cube);

const hasFrontLeftYellow = (cube, word) =>
  cube.getPieceAt('top front left')[DIRECTION_BY_WORD[word]] === 'yellow';

/** The claims of the last layer, in the form of PIECE_CLAIMS. */
export const LAST_LAYER_CLAIMS = [
  [/The yellow edges form a line/, ({ before }) => hasLine(before)],
  [/The yellow edges form an L shape/, ({ before }) => hasLShape(before)],
  [/until it runs from left to right/, ({ after }) => listYellowEdgeSides(after) === 'right left'],
  [/that runs from left to right/, ({ before }) => listYellowEdgeSides(before) === 'right left'],
  [
    /until it points to the back and the left/,
    ({ after }) => listYellowEdgeSides(after) === 'back left',
  ],
  [
    /that points to the back and the left/,
    ({ before }) => listYellowEdgeSides(before) === 'back left',
  ],
  [
    /No edge has yellow on top, so this is the dot/,
    ({ before }) => countYellow(before.topEdges) === 0,
  ],
  [/to make an L shape/, ({ after }) => hasLShape(after)],
  [/to make a line/, ({ after }) => hasLine(after)],
  [/to finish the cross/, ({ after }) => countYellow(after.topEdges) === 4],
  [
    /(\w+) corners? ha(?:s|ve) yellow on top/,
    ({ before }, count) => countYellow(before.topCorners) === parseCount(count),
  ],
  [/a fish shape/, ({ before }) => countYellow(before.topCorners) === 1],
  [
    /until the front left corner has yellow facing (\w+)/,
    ({ after }, word) => hasFrontLeftYellow(after, word),
  ],
  [
    /The front left corner has yellow facing (\w+)/,
    ({ before }, word) => hasFrontLeftYellow(before, word),
  ],
  [/to finish the face/, ({ after }) => after.isFaceSolved('top')],
  [/count again/, ({ after }) => !after.isFaceSolved('top')],
  [
    /(No|One|All four) sides? ha(?:s|ve) headlights(?: \(two corners that show the same colour\))?/,
    ({ before }, count) => before.headlights.length === parseCount(count),
  ],
  [
    /One side has (\w+) headlights \(two corners that show the same colour\)/,
    ({ before: { headlights } }, color) => headlights.length === 1 && headlights[0].color === color,
  ],
  [/to put them at the back/, ({ after }) => after.headlights[0].side === 'back'],
  [
    /The (\w+) headlights are at the back/,
    ({ before: { headlights } }, color) =>
      headlights[0].side === 'back' && headlights[0].color === color,
  ],
  [/to get headlights on all four sides/, ({ after }) => after.headlights.length === 4],
  [/until the corners match the centres/, ({ after }) => after.topCorners.every(after.isSolved)],
  [/anyway, and look again/, ({ after }) => !isCubeSolved(after)],
  [
    /The (\w+) side is solved/,
    ({ before }, color) =>
      SIDES.some((side) => before.isFaceSolved(side) && before.getCenter(side) === color),
  ],
  [/No side is solved yet/, ({ before }) => !SIDES.some(before.isFaceSolved)],
  [/to put it at the back/, ({ after }) => after.isFaceSolved('back')],
  [/and at the back/, ({ before }) => before.isFaceSolved('back')],
  [/to move the other three edges/, ({ after }) => after.isFaceSolved('back')],
  [/That solves the cube|A PLL skip/, ({ after }) => isCubeSolved(after)],
  [/You will need it once more/, ({ after }) => !isCubeSolved(after)],
  [
    /Yellow is up on (\w+) edges? and (\w+) corners?/,
    ({ before }, edgeCount, cornerCount) =>
      countYellow(before.topEdges) === parseCount(edgeCount) &&
      countYellow(before.topCorners) === parseCount(cornerCount),
  ],
];

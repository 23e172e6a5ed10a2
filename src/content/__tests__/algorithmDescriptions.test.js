// Checks the recurring positional phrases of the descriptions against the state that each
// algorithm solves. With yellow on top and green in front, orange is on the right.
import { SOLVED_FACELETS } from '../../cube/facelets';
import { findPiece } from '../../cube/pieces';
import { getCaseFacelets } from '../../domain/algorithms';
import algorithms from '../algorithms.json';

const [WHITE, YELLOW, GREEN, ORANGE] = 'UDFL';
const FACE_BY_WORD = { up: 'U', you: 'F', front: 'F', back: 'B', left: 'L', right: 'R' };
const TOP_INDEX_BY_POSITION = {
  'back left': 0,
  back: 1,
  'back right': 2,
  left: 3,
  right: 5,
  'front left': 6,
  front: 7,
  'front right': 8,
};

/** Returns the faces on which the piece shows `colors`, in their order. */
const findFaces = (facelets, colors) =>
  findPiece(facelets, colors)
    .map((index) => SOLVED_FACELETS[index])
    .join('');

const findCornerFaces = (facelets) => findFaces(facelets, WHITE + GREEN + ORANGE);

const findEdgeFaces = (facelets) => findFaces(facelets, GREEN + ORANGE);

/** Returns the 3 facelets that the top layer shows on `side`. */
const getSideRow = (facelets, side) => {
  const startIndex = SOLVED_FACELETS.indexOf(FACE_BY_WORD[side]);
  return [...facelets.slice(startIndex, startIndex + 3)];
};

const countYellowFacelets = (facelets, side) =>
  getSideRow(facelets, side).filter((color) => color === YELLOW).length;

const isYellowOnTop = (facelets, ...positions) =>
  positions.every((position) => facelets[TOP_INDEX_BY_POSITION[position]] === YELLOW);

const hasRowShape = (facelets, shape, side) => {
  const [first, middle, last] = getSideRow(facelets, side);
  return first === last && (shape === 'bar' ? middle === first : middle !== first);
};

// Each claim is `[idPrefix, pattern, isTrue(facelets, ...captures)]`.
const CLAIMS = [
  ['f2l', /^The corner is solved/, (facelets) => findCornerFaces(facelets) === 'DFR'],
  ['f2l', /^The edge is solved/, (facelets) => findEdgeFaces(facelets) === 'FR'],
  ['f2l', /^The edge is flipped/, (facelets) => findEdgeFaces(facelets) === 'RF'],
  [
    'f2l',
    /^[^.]*white fac(?:es|ing) (you|right|up)/i,
    (facelets, side) => findCornerFaces(facelets).startsWith(FACE_BY_WORD[side]),
  ],
  [
    'f2l',
    /^[^.]*the edge [^.,]*?(?:on|at) the (front|back|left|right)/,
    (facelets, side) => findEdgeFaces(facelets).replace('U', '') === FACE_BY_WORD[side],
  ],
  ['f2l', /with green on top/, (facelets) => findEdgeFaces(facelets).startsWith('U')],
  ['f2l', /with orange on top/, (facelets) => findEdgeFaces(facelets).endsWith('U')],
  ['oll', /the (front|back|left|right) and (front|back|left|right) edges/i, isYellowOnTop],
  ['oll', /(?:corner|square) at the ((?:front|back) (?:left|right))/, isYellowOnTop],
  ['oll', /line runs left to right/, (facelets) => isYellowOnTop(facelets, 'left', 'right')],
  [
    'oll',
    /one yellow sticker fac(?:es|ing) you/i,
    (facelets) => countYellowFacelets(facelets, 'front') === 1,
  ],
  [
    'oll',
    /two yellow stickers face you/i,
    (facelets) => countYellowFacelets(facelets, 'front') === 2,
  ],
  [
    'oll',
    /Hold the (?:yellow )?(bar|headlights) (?:on the|facing) (left|right|you)/,
    (facelets, shape, side) =>
      hasRowShape(facelets, shape, side) && getSideRow(facelets, side)[0] === YELLOW,
  ],
  ['pll', /(bar|headlights) (?:on the|at the|facing) (back|left|right|you)/, hasRowShape],
];

it.each(CLAIMS)(
  'each %s description that matches %s agrees with its case',
  (idPrefix, pattern, isTrue) => {
    const matchingAlgorithms = algorithms.filter(
      ({ id, description }) => id.startsWith(idPrefix) && pattern.test(description),
    );
    const contradictedAlgorithms = matchingAlgorithms.filter((algorithm) => {
      const [, ...captures] = pattern.exec(algorithm.description);
      return !isTrue(getCaseFacelets(algorithm), ...captures);
    });

    expect(matchingAlgorithms).not.toEqual([]);
    expect(contradictedAlgorithms).toEqual([]);
  },
);

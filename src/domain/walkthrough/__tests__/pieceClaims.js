// A claim is `[pattern, isTrue]`. `isTrue` takes `{ before, after, moves }`, which are the inspected
// cube around a step and the step's notation, and then the groups that `pattern` captured.
import { isAtPosition, SIDES } from './cubeInspection';

const hasColor = (piece, color) => Object.values(piece).includes(color);
const isPetal = (piece) => piece.top === 'white';
const getSide = (piece) => SIDES.find((side) => piece[side]);
const getLiftingSide = (edge) => ['right', 'left', 'front'].find((side) => edge[side]);
const isAboveSlot = (cube) => 'top' in cube.subject && cube.isBetweenOwnCenters(cube.subject);
const isStuck = (cube) => !cube.subject.top && !cube.isSolved(cube.subject);

const isAboveCenter = ({ subject, getCenter }, color) =>
  'top' in subject && subject[getSide(subject)] === color && getCenter(getSide(subject)) === color;

const findPairEdge = (cube, corner) =>
  cube.findPiece(Object.values(corner).filter((color) => color !== 'white'));

const hasReadyPair = (cube) =>
  SIDES.some((side, index) => {
    const colors = [side, SIDES[(index + 1) % SIDES.length]].map(cube.getCenter);
    const pair = [cube.findPiece(['white', ...colors]), cube.findPiece(colors)];
    return (
      !pair.every(cube.isSolved) &&
      pair.every((piece) => piece.top || cube.isBetweenOwnCenters(piece))
    );
  });

/** The claims of the first two layers. */
export const PIECE_CLAIMS = [
  [
    /Start with (\w+) on top and (\w+) in front/,
    ({ before }, top, front) =>
      before.getCenter('top') === top && before.getCenter('front') === front,
  ],
  [
    /so that yellow is on top: you solve white on the bottom/,
    ({ after }) => after.getCenter('top') === 'yellow',
  ],
  [/(?:Find the|[Tt]he) \w+-\w+ edge/, ({ before }) => !before.isSolved(before.subject)],
  [/(?:Find the|[Tt]he) \w+-\w+-\w+ corner/, ({ before }) => hasColor(before.subject, 'white')],
  [/(?:Find the|The) \w+-\w+ petal/, ({ before }) => isPetal(before.subject)],
  [/is at the (\w+ \w+)/, ({ before }, position) => isAtPosition(before.subject, position)],
  [/is on the (right|left)/, ({ before }, side) => isAtPosition(before.subject, `front ${side}`)],
  [/white facing you/, ({ before }) => before.subject.front === 'white'],
  [/white facing down/, ({ before }) => before.subject.bottom === 'white'],
  [/white facing up/, ({ before }) => before.subject.top === 'white'],
  [/white facing right/, ({ before }) => before.subject.right === 'white'],
  [/until its white side faces you/, ({ after }) => after.subject.front === 'white'],
  [/to bring it to the front(?! right)/, ({ after }) => 'front' in after.subject],
  [
    /to move a petal out of its way/,
    ({ after }) => !isPetal(after.getPieceAt(`top ${getLiftingSide(after.subject)}`)),
  ],
  [
    /to make it a petal: white up, beside the yellow centre/,
    ({ before, after }) =>
      isPetal(after.subject) &&
      after.topEdges.filter(isPetal).length > before.topEdges.filter(isPetal).length,
  ],
  [/until it is above the (\w+) centre/, ({ after }, color) => isAboveCenter(after, color)],
  [/(?<=petal )is above the (\w+) centre/, ({ before }, color) => isAboveCenter(before, color)],
  [/send it down to the white centre/, ({ after }) => after.isSolved(after.subject)],
  [/until it is above its slot/, ({ before, after }) => !isAboveSlot(before) && isAboveSlot(after)],
  [
    /(?<=corner )is above its slot/,
    ({ before, after }) => isAboveSlot(before) && after.isSolved(after.subject),
  ],
  [
    /to bring it to the front right/,
    ({ after }) => 'front' in after.subject && 'right' in after.subject,
  ],
  [
    /has (\w+) on top, which matches the (\w+) centre/,
    ({ before, after }, color, side) =>
      before.subject.top === color &&
      before.getCenter(side) === color &&
      after.isSolved(after.subject),
  ],
  [
    /No top corner has white/,
    ({ before }) => !before.topCorners.some((corner) => hasColor(corner, 'white')),
  ],
  [
    /Every top edge has yellow/,
    ({ before }) => before.topEdges.every((edge) => hasColor(edge, 'yellow')),
  ],
  [/is stuck below/, ({ before }) => isStuck(before)],
  [
    /(?:(?<=corner )is twisted|(?<=edge )is flipped) in its slot/,
    ({ before }) => isStuck(before) && before.isBetweenOwnCenters(before.subject),
  ],
  [
    /is in the wrong slot/,
    ({ before }) => isStuck(before) && !before.isBetweenOwnCenters(before.subject),
  ],
  [/lift it (?:to the top|out first)/, ({ after }) => 'top' in after.subject],
  [
    /Bring the four white edges to the bottom, each matching its centre/,
    ({ after }) =>
      after.getCenter('bottom') === 'white' &&
      SIDES.every((side) => after.isSolved(after.getPieceAt(`bottom ${side}`))),
  ],
  [/No pair is ready/, ({ before }) => !hasReadyPair(before)],
  [
    /\(([\w ]+)\) and its edge \(([\w ]+)\)/,
    ({ before }, cornerPosition, edgePosition) =>
      isAtPosition(before.subject, cornerPosition) &&
      isAtPosition(findPairEdge(before, before.subject), edgePosition),
  ],
  [
    /Join|in their slot/,
    ({ after }) => [after.subject, findPairEdge(after, after.subject)].every(after.isSolved),
  ],
];

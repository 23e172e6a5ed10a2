import { parseSequence } from '../cube/notation';

const FACE_TURN_DIRECTIONS = ['clockwise', 'anticlockwise'];

// The layers that a family turns, and the direction of its plain and its prime move.
const WORDING_BY_FAMILY = {
  U: ['Top face', FACE_TURN_DIRECTIONS],
  D: ['Bottom face', FACE_TURN_DIRECTIONS],
  L: ['Left face', FACE_TURN_DIRECTIONS],
  R: ['Right face', FACE_TURN_DIRECTIONS],
  F: ['Front face', FACE_TURN_DIRECTIONS],
  B: ['Back face', FACE_TURN_DIRECTIONS],
  u: ['Top two layers', FACE_TURN_DIRECTIONS],
  d: ['Bottom two layers', FACE_TURN_DIRECTIONS],
  l: ['Left two layers', FACE_TURN_DIRECTIONS],
  r: ['Right two layers', FACE_TURN_DIRECTIONS],
  f: ['Front two layers', FACE_TURN_DIRECTIONS],
  b: ['Back two layers', FACE_TURN_DIRECTIONS],
  M: ['Middle slice', ['down', 'up']],
  E: ['Equator slice', ['to the right', 'to the left']],
  S: ['Standing slice', FACE_TURN_DIRECTIONS],
  x: ['Tilt the cube', ['front to top', 'top to front']],
  y: ['Turn the cube', ['right to front', 'left to front']],
  z: ['Roll the cube', ['top to right', 'top to left']],
};

/** Returns a move in words, such as "Right face, clockwise". */
export const describeMove = ({ family, quarterTurns }) => {
  const [subject, [plainDirection, primeDirection]] = WORDING_BY_FAMILY[family];
  if (Math.abs(quarterTurns) === 2) return `${subject}, half turn`;
  return `${subject}, ${quarterTurns > 0 ? plainDirection : primeDirection}`;
};

/** Returns notation `text` in words, one sentence per move. */
export const describeSequence = (text) => parseSequence(text).map(describeMove).join('. ');

import algorithms from '../content/algorithms.json';
import {
  SOLVED_FACELETS,
  YELLOW_TOP_FACELETS,
  applySequence,
  getCenterColor,
} from '../cube/facelets';
import { invertSequence, isRotation, parseSequence } from '../cube/notation';

const ALGORITHM_BY_ID = new Map(algorithms.map((algorithm) => [algorithm.id, algorithm]));

export const getAlgorithm = (algorithmId) => {
  const algorithm = ALGORITHM_BY_ID.get(algorithmId);
  if (!algorithm) throw new RangeError(`unknown algorithmId "${algorithmId}"`);
  return algorithm;
};

/** Counts in the slice turn metric: a face, wide or slice move is 1 turn and a rotation is 0. */
export const countTurns = (algorithm) =>
  parseSequence(algorithm.moves).filter((move) => !isRotation(move)).length;

/**
 * Returns the state that `algorithm` solves, with yellow on top and green in front. The inverse
 * is applied from the orientation in which the algorithm ends, since its moves may carry centers.
 */
export const getCaseFacelets = (algorithm) => {
  const moves = parseSequence(algorithm.moves);
  const movedFacelets = applySequence(YELLOW_TOP_FACELETS, moves);
  const endFacelets = SOLVED_FACELETS.split('')
    .map((face) => getCenterColor(movedFacelets, face))
    .join('');
  return applySequence(endFacelets, invertSequence(moves));
};

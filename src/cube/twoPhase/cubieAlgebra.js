import {
  CORNER_ORIENTATION_COUNT,
  EDGE_ORIENTATION_COUNT,
  convertFaceletsToCubies,
} from '../cubies';
import { SOLVED_FACELETS, applySequence } from '../facelets';
import { MOVES } from './moves';

export const getSequenceCubies = (moves) =>
  convertFaceletsToCubies(applySequence(SOLVED_FACELETS, moves));

const MOVE_CUBIES = MOVES.map((move) => getSequenceCubies([move]));

const multiplyOrbits = (first, second, orientationCount) => {
  const pieceCount = first.permutation.length;
  const permutation = Array(pieceCount);
  const orientation = Array(pieceCount);
  for (let position = 0; position < pieceCount; position += 1) {
    const source = second.permutation[position];
    permutation[position] = first.permutation[source];
    orientation[position] =
      (first.orientation[source] + second.orientation[position]) % orientationCount;
  }
  return { permutation, orientation };
};

/** Returns the state that the moves of `first`, followed by those of `second`, produce. */
export const multiplyCubies = (first, second) => ({
  corners: multiplyOrbits(first.corners, second.corners, CORNER_ORIENTATION_COUNT),
  edges: multiplyOrbits(first.edges, second.edges, EDGE_ORIENTATION_COUNT),
});

export const applyMoveToCubies = (cubies, moveIndex) =>
  multiplyCubies(cubies, MOVE_CUBIES[moveIndex]);

const invertOrbit = ({ permutation, orientation }, orientationCount) => {
  const positions = permutation.map((_, piece) => permutation.indexOf(piece));
  return {
    permutation: positions,
    orientation: positions.map(
      (position) => (orientationCount - orientation[position]) % orientationCount,
    ),
  };
};

export const invertCubies = ({ corners, edges }) => ({
  corners: invertOrbit(corners, CORNER_ORIENTATION_COUNT),
  edges: invertOrbit(edges, EDGE_ORIENTATION_COUNT),
});

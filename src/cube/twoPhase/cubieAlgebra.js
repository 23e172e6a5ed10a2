import {
  CORNER_ORIENTATION_COUNT,
  EDGE_ORIENTATION_COUNT,
  convertFaceletsToCubies,
} from '../cubies';
import { SOLVED_FACELETS, applySequence } from '../facelets';
import { MOVES } from './moves';

const MOVE_CUBIES = MOVES.map((move) =>
  convertFaceletsToCubies(applySequence(SOLVED_FACELETS, [move])),
);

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

export const applyMoveToCubies = ({ corners, edges }, moveIndex) => ({
  corners: multiplyOrbits(corners, MOVE_CUBIES[moveIndex].corners, CORNER_ORIENTATION_COUNT),
  edges: multiplyOrbits(edges, MOVE_CUBIES[moveIndex].edges, EDGE_ORIENTATION_COUNT),
});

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

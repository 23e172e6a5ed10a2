import {
  CORNER_ORIENTATION_COUNT,
  EDGE_ORIENTATION_COUNT,
  convertCubiesToFacelets,
  getPermutationParity,
  sumOrientation,
} from './cubies';
import { formatSequence } from './notation';
import { CORNER_FACELET_INDEXES, EDGE_FACELET_INDEXES } from './pieces';
import { getRandomInteger, shuffleArray } from './random';

const MOVE_SCRAMBLE_LENGTH = 20;
const AXIS_FACES = ['UD', 'RL', 'FB'];
const QUARTER_TURN_CHOICES = [1, 2, -1];

const selectRandomItem = (items, random) => items[getRandomInteger(items.length, random)];

const generateOrbit = (positions, orientationCount, random) => {
  const orientation = positions.slice(1).map(() => getRandomInteger(orientationCount, random));
  const remainder = sumOrientation(orientation, orientationCount);
  orientation.push((orientationCount - remainder) % orientationCount);
  return { permutation: shuffleArray([...positions.keys()], random), orientation };
};

/** Returns a uniformly distributed solvable state, with white on top and green in front. */
export const generateRandomFacelets = (random) => {
  const corners = generateOrbit(CORNER_FACELET_INDEXES, CORNER_ORIENTATION_COUNT, random);
  const edges = generateOrbit(EDGE_FACELET_INDEXES, EDGE_ORIENTATION_COUNT, random);
  const { permutation } = edges;
  if (getPermutationParity(permutation) !== getPermutationParity(corners.permutation)) {
    [permutation[0], permutation[1]] = [permutation[1], permutation[0]];
  }
  return convertCubiesToFacelets({ corners, edges });
};

/** Returns notation text of 20 face moves in which no two consecutive moves share an axis. */
export const generateMoveScramble = (random) => {
  const moves = [];
  let allowedAxes = AXIS_FACES;
  while (moves.length < MOVE_SCRAMBLE_LENGTH) {
    const axisFaces = selectRandomItem(allowedAxes, random);
    moves.push({
      family: selectRandomItem(axisFaces, random),
      quarterTurns: selectRandomItem(QUARTER_TURN_CHOICES, random),
    });
    allowedAxes = AXIS_FACES.filter((faces) => faces !== axisFaces);
  }
  return formatSequence(moves);
};

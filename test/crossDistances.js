// An exhaustive breadth-first search over the white cross that shares no code with the planner's.
// A state is the facelet indexes of the 4 white edge facelets, with white on top.
import { applyNotation, FACES, SOLVED_FACELETS } from '../src/cube/facelets';
import { findPiece } from '../src/cube/pieces';

const WHITE_EDGES = ['UF', 'UR', 'UB', 'UL'];
const FACELET_LABELS = SOLVED_FACELETS.split('').map((_, index) => String.fromCharCode(index));

const getState = (facelets) => WHITE_EDGES.map((edge) => findPiece(facelets, edge)[0]);

const getStateKey = (state) => state.reduce((key, index) => key * FACELET_LABELS.length + index);

const getDestinations = (notation) => {
  const movedLabels = applyNotation(FACELET_LABELS.join(''), notation);
  return FACELET_LABELS.map((label) => movedLabels.indexOf(label));
};

/** Returns `{ stateCount, getDistance(facelets) }`, for cubes held white top, green front. */
export const computeCrossDistances = () => {
  const permutations = FACES.flatMap((face) => [face, `${face}'`, `${face}2`]).map(getDestinations);
  const queue = [getState(SOLVED_FACELETS)];
  const distanceByKey = new Map([[getStateKey(queue[0]), 0]]);
  for (let queueIndex = 0; queueIndex < queue.length; queueIndex += 1) {
    const state = queue[queueIndex];
    const nextDistance = distanceByKey.get(getStateKey(state)) + 1;
    for (const destinations of permutations) {
      const nextState = state.map((index) => destinations[index]);
      const nextKey = getStateKey(nextState);
      if (!distanceByKey.has(nextKey)) {
        distanceByKey.set(nextKey, nextDistance);
        queue.push(nextState);
      }
    }
  }
  return {
    stateCount: queue.length,
    getDistance: (facelets) => distanceByKey.get(getStateKey(getState(facelets))),
  };
};

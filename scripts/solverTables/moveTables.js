import { convertFaceletsToCubies } from '../../src/cube/cubies';
import { SOLVED_FACELETS } from '../../src/cube/facelets';
import { applyMoveToCubies } from '../../src/cube/twoPhase/cubieAlgebra';

/**
 * Returns the value of a coordinate after each move, indexed by value * moveCount + move index.
 * A breadth-first traversal finds one state for each value, so a coordinate needs no decoder.
 */
export const createMoveTable = ({ valueCount, encodeCubies }, moveCount) => {
  const moveTable = new Uint16Array(valueCount * moveCount);
  const cubiesByValue = new Map([[0, convertFaceletsToCubies(SOLVED_FACELETS)]]);
  // A Map iterator also visits the entries that are added during the iteration.
  for (const [value, cubies] of cubiesByValue) {
    for (let moveIndex = 0; moveIndex < moveCount; moveIndex += 1) {
      const nextCubies = applyMoveToCubies(cubies, moveIndex);
      const nextValue = encodeCubies(nextCubies);
      moveTable[value * moveCount + moveIndex] = nextValue;
      if (!cubiesByValue.has(nextValue)) cubiesByValue.set(nextValue, nextCubies);
    }
  }
  return moveTable;
};

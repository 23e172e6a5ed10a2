import { SYMMETRY_COUNT } from '../../src/cube/twoPhase/tables';
import { SYMMETRIES } from './symmetries';

/**
 * Returns the conjugate of each value, indexed by value * SYMMETRY_COUNT + symmetry. If a sequence
 * leads from the solved state to a value, the conjugated sequence leads to its conjugate.
 */
const computeConjugates = (valueCount, moveCount, getNextValue) => {
  const conjugates = new Uint32Array(valueCount * SYMMETRY_COUNT);
  const isVisited = new Uint8Array(valueCount);
  const queue = [0];
  isVisited[0] = 1;
  for (const value of queue) {
    for (let moveIndex = 0; moveIndex < moveCount; moveIndex += 1) {
      const nextValue = getNextValue(value, moveIndex);
      if (isVisited[nextValue]) continue;
      isVisited[nextValue] = 1;
      queue.push(nextValue);
      SYMMETRIES.forEach((conjugateMoves, symmetry) => {
        conjugates[nextValue * SYMMETRY_COUNT + symmetry] = getNextValue(
          conjugates[value * SYMMETRY_COUNT + symmetry],
          conjugateMoves[moveIndex],
        );
      });
    }
  }
  return conjugates;
};

const getConjugateRow = (conjugates, value) =>
  conjugates.subarray(value * SYMMETRY_COUNT, (value + 1) * SYMMETRY_COUNT);

/**
 * Fills `cornerSymCoordinates` and `cornerMoves`. The symmetry of a sym-coordinate conjugates its
 * raw coordinate to the representative of its class, which is the smallest member.
 */
export const fillCornerTables = ({ moveCount, cornerSymCoordinates, cornerMoves }, rawMoves) => {
  const getNextValue = (value, moveIndex) => rawMoves[value * moveCount + moveIndex];
  const conjugates = computeConjugates(cornerSymCoordinates.length, moveCount, getNextValue);
  const classByRepresentative = new Map();
  for (const value of cornerSymCoordinates.keys()) {
    const row = getConjugateRow(conjugates, value);
    const representative = Math.min(...row);
    if (representative === value) classByRepresentative.set(value, classByRepresentative.size);
    cornerSymCoordinates[value] =
      classByRepresentative.get(representative) * SYMMETRY_COUNT + row.indexOf(representative);
  }
  cornerSymCoordinates.forEach((symCoordinate, value) => {
    for (let moveIndex = 0; moveIndex < moveCount; moveIndex += 1) {
      cornerMoves[symCoordinate * moveCount + moveIndex] =
        cornerSymCoordinates[getNextValue(value, moveIndex)];
    }
  });
};

/**
 * Fills `edgeConjugates` and `sliceConjugates`. A quarter rotation about U-D changes the flip of
 * the edges that are in the wrong layer, so the two coordinates are conjugated as a pair, packed
 * as `slice << edgeBits | edge`. The conjugate of a pair is the XOR of the conjugates of its parts.
 */
export const fillConjugationTables = (phase) => {
  const { coordinates, moveCount, edgeMoves, sliceMoves, edgeConjugates, sliceConjugates } = phase;
  const edgeBits = Math.ceil(Math.log2(coordinates.edge.valueCount));
  const edgeMask = (1 << edgeBits) - 1;
  const sliceCount = coordinates.slice.valueCount;
  const getNextPair = (pair, moveIndex) =>
    (sliceMoves[(pair >> edgeBits) * moveCount + moveIndex] << edgeBits) |
    edgeMoves[(pair & edgeMask) * moveCount + moveIndex];
  const conjugates = computeConjugates(sliceCount << edgeBits, moveCount, getNextPair);
  edgeConjugates.set(conjugates.subarray(0, edgeConjugates.length));
  for (let slice = 0; slice < sliceCount; slice += 1) {
    sliceConjugates.set(getConjugateRow(conjugates, slice << edgeBits), slice * SYMMETRY_COUNT);
  }
};

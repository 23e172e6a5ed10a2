import {
  CORNER_ORIENTATION_COUNT,
  EDGE_ORIENTATION_COUNT,
  INVALID_PIECE,
  convertFaceletsToCubies,
  getPermutationParity,
  sumOrientation,
} from './cubies';
import { FACELETS_PER_FACE, FACES, SOLVED_FACELETS, getCenterIndex } from './facelets';
import { CORNER_FACELET_INDEXES, EDGE_FACELET_INDEXES } from './pieces';

const createFault = (code, faceletIndexes) =>
  faceletIndexes.length > 0 ? { code, faceletIndexes } : null;

const isRepeated = (values, value) => values.indexOf(value) !== values.lastIndexOf(value);

// A missing color implies an unset facelet or a surplus color, and those are the ones to correct.
const findColorCountFault = (facelets) => {
  const colors = facelets.split('');
  const acceptedColors = FACES.filter(
    (face) => colors.filter((color) => color === face).length <= FACELETS_PER_FACE,
  );
  return createFault(
    'colorCount',
    colors.flatMap((color, index) => (acceptedColors.includes(color) ? [] : [index])),
  );
};

const findCenterFault = (facelets) => {
  const centerIndexes = FACES.map(getCenterIndex);
  const centerColors = centerIndexes.map((index) => facelets[index]);
  return createFault(
    'duplicateCenter',
    centerIndexes.filter((index) => isRepeated(centerColors, facelets[index])),
  );
};

const findPieceFault = ({ corners, edges }) => {
  const selectFaceletIndexes = (isFaulty) =>
    [
      ...CORNER_FACELET_INDEXES.filter((_, position) => isFaulty(corners.permutation, position)),
      ...EDGE_FACELET_INDEXES.filter((_, position) => isFaulty(edges.permutation, position)),
    ].flat();
  const isInvalid = (permutation, position) => permutation[position] === INVALID_PIECE;
  const isDuplicate = (permutation, position) => isRepeated(permutation, permutation[position]);
  return (
    createFault('invalidPiece', selectFaceletIndexes(isInvalid)) ??
    createFault('duplicatePiece', selectFaceletIndexes(isDuplicate))
  );
};

// Flip, twist and parity are sums over an orbit, so each of these faults lists the whole orbit.
const findInvariantFault = ({ corners, edges }) => {
  if (sumOrientation(edges.orientation, EDGE_ORIENTATION_COUNT) !== 0) {
    return createFault('edgeFlip', EDGE_FACELET_INDEXES.flat());
  }
  if (sumOrientation(corners.orientation, CORNER_ORIENTATION_COUNT) !== 0) {
    return createFault('cornerTwist', CORNER_FACELET_INDEXES.flat());
  }
  if (getPermutationParity(corners.permutation) !== getPermutationParity(edges.permutation)) {
    return createFault('permutationParity', [CORNER_FACELET_INDEXES, EDGE_FACELET_INDEXES].flat(2));
  }
  return null;
};

/**
 * Returns null when `facelets` is solvable, in any orientation. Otherwise returns the first fault
 * as `{ code, faceletIndexes }`. An unset facelet is a `colorCount` fault.
 */
export const validateFacelets = (facelets) => {
  if (facelets.length !== SOLVED_FACELETS.length) {
    throw new RangeError(
      `facelets must have length ${SOLVED_FACELETS.length}, got ${facelets.length}`,
    );
  }
  const colorFault = findColorCountFault(facelets) ?? findCenterFault(facelets);
  if (colorFault) return colorFault;
  const cubies = convertFaceletsToCubies(facelets);
  return findPieceFault(cubies) ?? findInvariantFault(cubies);
};

import { FACELETS_PER_FACE, FACES, applySequence } from './facelets';

export const getFirstFaceletIndex = (face) => FACES.indexOf(face) * FACELETS_PER_FACE;

export const getFaceFacelets = (facelets, face) =>
  facelets.slice(getFirstFaceletIndex(face), getFirstFaceletIndex(face) + FACELETS_PER_FACE);

export const countFacelets = (facelets, color) => facelets.split(color).length - 1;

/** Overwrites `facelets` from `startIndex` with the characters of `replacement`. */
export const replaceFacelets = (facelets, startIndex, replacement) =>
  facelets.slice(0, startIndex) + replacement + facelets.slice(startIndex + replacement.length);

/** Rotates the 9 facelets of `face` clockwise and, unlike a move, leaves the other faces alone. */
export const rotateFace = (facelets, face, quarterTurns) => {
  const turnedFacelets = applySequence(facelets, [{ family: face, quarterTurns }]);
  return replaceFacelets(
    facelets,
    getFirstFaceletIndex(face),
    getFaceFacelets(turnedFacelets, face),
  );
};

import { applyNotation, SOLVED_FACELETS } from '../cube/facelets';

/** Returns the scrambled cube; null if `scramble` is not notation, as an imported one may be. */
export const getScrambleFacelets = (scramble) => {
  try {
    return applyNotation(SOLVED_FACELETS, scramble);
  } catch {
    return null;
  }
};

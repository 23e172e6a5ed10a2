import { COLOR_NAME_BY_FACE } from '../cube/colors';
import { getCenterColor, isCubeSolved } from '../cube/facelets';

/** Returns the capitalized name of `color`, such as "White". */
export const formatColorName = (color) =>
  COLOR_NAME_BY_FACE[color].replace(/^./, (initial) => initial.toUpperCase());

/** Returns how to hold a cube so that its centers match `facelets`: "White top, green front". */
export const describeHold = (facelets) => {
  const topColor = getCenterColor(facelets, 'U').toUpperCase();
  const frontColor = getCenterColor(facelets, 'F').toUpperCase();
  return `${formatColorName(topColor)} top, ${COLOR_NAME_BY_FACE[frontColor]} front`;
};

export const describeCube = (facelets) =>
  `${isCubeSolved(facelets.toUpperCase()) ? 'Solved' : 'Scrambled'} cube. ${describeHold(facelets)}`;

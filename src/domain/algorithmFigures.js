import { FACELETS_PER_FACE, YELLOW_TOP_FACELETS } from '../cube/facelets';
import {
  CORNER_FACELET_INDEXES,
  EDGE_FACELET_INDEXES,
  dimFacelets,
  findPiece,
  getPieceColors,
} from '../cube/pieces';
import { getCaseFacelets } from './algorithms';
import { YELLOW } from './stageGoals';
import { STAGE_MASKS } from './stageMasks';

const MASK_BY_CATEGORY = {
  trigger: STAGE_MASKS.firstTwoLayers,
  cfop: STAGE_MASKS.firstTwoLayers,
  oll: STAGE_MASKS.yellowFace,
  pll: ({ pieceColors }) => pieceColors.length === 1 || pieceColors.includes(YELLOW),
};

const TOP_POSITIONS = [...CORNER_FACELET_INDEXES, ...EDGE_FACELET_INDEXES].filter(
  ([firstIndex]) => firstIndex < FACELETS_PER_FACE,
);

export const getDimmedCaseFacelets = (algorithm) =>
  dimFacelets(getCaseFacelets(algorithm), MASK_BY_CATEGORY[algorithm.category]);

/** Returns `[fromFaceletIndex, toFaceletIndex]` on the U face for each piece that a PLL moves. */
export const getPermutationArrows = (algorithm) => {
  const facelets = getCaseFacelets(algorithm);
  return TOP_POSITIONS.map((faceletIndexes) => {
    const [homeIndex] = findPiece(YELLOW_TOP_FACELETS, getPieceColors(facelets, faceletIndexes));
    return [faceletIndexes[0], homeIndex];
  }).filter(([fromIndex, toIndex]) => fromIndex !== toIndex);
};

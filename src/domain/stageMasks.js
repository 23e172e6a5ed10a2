import { dimFacelets, findPiece } from '../cube/pieces';
import { WHITE, YELLOW } from './stageGoals';

const isCenter = ({ pieceColors }) => pieceColors.length === 1;
const isEdge = ({ pieceColors }) => pieceColors.length === 2;
const isLastLayerPiece = (facelet) => !isCenter(facelet) && facelet.pieceColors.includes(YELLOW);

/** The `isRelevant` predicate of `dimFacelets` by stage id. Centers are relevant in every stage. */
export const STAGE_MASKS = {
  daisy: (facelet) => isCenter(facelet) || (isEdge(facelet) && facelet.color === WHITE),
  whiteCross: (facelet) =>
    isCenter(facelet) || (isEdge(facelet) && facelet.pieceColors.includes(WHITE)),
  firstLayer: (facelet) => isCenter(facelet) || facelet.pieceColors.includes(WHITE),
  firstTwoLayers: (facelet) => !isLastLayerPiece(facelet),
  yellowCross: (facelet) =>
    !isLastLayerPiece(facelet) || (isEdge(facelet) && facelet.color === YELLOW),
  yellowFace: (facelet) => !isLastLayerPiece(facelet) || facelet.color === YELLOW,
  lastCorners: (facelet) =>
    !isLastLayerPiece(facelet) || !isEdge(facelet) || facelet.color === YELLOW,
  solved: () => true,
};

/** Dims the facelets that the goal of stageId does not constrain. */
export const dimForStage = (facelets, stageId) => dimFacelets(facelets, STAGE_MASKS[stageId]);

/** Dims everything but the centers and `pieces`, each given by its colors (such as `'UFR'`). */
export const dimForPieces = (facelets, pieces) => {
  const pieceFaceletIndexes = pieces.flatMap((colors) => findPiece(facelets, colors));
  return dimFacelets(
    facelets,
    (facelet) => isCenter(facelet) || pieceFaceletIndexes.includes(facelet.faceletIndex),
  );
};

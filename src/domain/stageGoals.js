import { getCenterColor, getCenterIndex, isCubeSolved, SOLVED_FACELETS } from '../cube/facelets';
import { FACELET_GEOMETRY } from '../cube/geometry';
import { CORNER_FACELET_INDEXES, EDGE_FACELET_INDEXES } from '../cube/pieces';

export const WHITE = 'U';
export const YELLOW = 'D';

const CENTER_INDEX_BY_FACELET_INDEX = SOLVED_FACELETS.split('').map(getCenterIndex);

// layerY is 1 for the top layer and -1 for the bottom layer. In both, a piece's first facelet is
// the one on the top or bottom face.
const getLayerPieces = (pieces, layerY) =>
  pieces.filter(([faceletIndex]) => FACELET_GEOMETRY[faceletIndex].position[1] === layerY);

const TOP_EDGES = getLayerPieces(EDGE_FACELET_INDEXES, 1);
const MIDDLE_EDGES = getLayerPieces(EDGE_FACELET_INDEXES, 0);
const BOTTOM_EDGES = getLayerPieces(EDGE_FACELET_INDEXES, -1);
const TOP_CORNERS = getLayerPieces(CORNER_FACELET_INDEXES, 1);
const BOTTOM_CORNERS = getLayerPieces(CORNER_FACELET_INDEXES, -1);

const isYellowOnTop = (facelets) => getCenterColor(facelets, 'U') === YELLOW;

const isCenterColor = (facelets, faceletIndex) =>
  facelets[faceletIndex] === facelets[CENTER_INDEX_BY_FACELET_INDEX[faceletIndex]];

// faceletIndexes is checked first: in a search, most states still satisfy isPreviousGoalMet.
const extendGoal = (isPreviousGoalMet, faceletIndexes) => (facelets) =>
  faceletIndexes.every((faceletIndex) => isCenterColor(facelets, faceletIndex)) &&
  isPreviousGoalMet(facelets);

const getFirstFacelets = (pieces) => pieces.map(([faceletIndex]) => faceletIndex);

/** True when each white edge is a petal or already solved. */
const hasDaisy = (facelets) => {
  const petals = TOP_EDGES.filter(([topIndex]) => facelets[topIndex] === WHITE);
  const solvedEdges = BOTTOM_EDGES.filter(
    ([bottomIndex, sideIndex]) =>
      facelets[bottomIndex] === WHITE && isCenterColor(facelets, sideIndex),
  );
  return isYellowOnTop(facelets) && petals.length + solvedEdges.length === BOTTOM_EDGES.length;
};

const hasWhiteCross = extendGoal(isYellowOnTop, BOTTOM_EDGES.flat());
const hasFirstLayer = extendGoal(hasWhiteCross, BOTTOM_CORNERS.flat());
const hasFirstTwoLayers = extendGoal(hasFirstLayer, MIDDLE_EDGES.flat());
const hasYellowCross = extendGoal(hasFirstTwoLayers, getFirstFacelets(TOP_EDGES));
const hasYellowFace = extendGoal(hasYellowCross, getFirstFacelets(TOP_CORNERS));
const hasLastCorners = extendGoal(hasYellowFace, TOP_CORNERS.flat());

/**
 * Predicates on facelets by stage id, in solving order. Each implies all earlier ones on a
 * yellow-top cube with any color in front; `solved` also accepts every other orientation.
 */
export const STAGE_GOALS = {
  daisy: hasDaisy,
  whiteCross: hasWhiteCross,
  firstLayer: hasFirstLayer,
  firstTwoLayers: hasFirstTwoLayers,
  yellowCross: hasYellowCross,
  yellowFace: hasYellowFace,
  lastCorners: hasLastCorners,
  solved: isCubeSolved,
};

export const STAGE_IDS = Object.keys(STAGE_GOALS);

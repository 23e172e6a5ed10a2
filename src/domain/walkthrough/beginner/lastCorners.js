import { COLOR_NAME_BY_FACE } from '../../../cube/colors';
import { getPieceColors } from '../../../cube/pieces';
import { STAGE_GOALS } from '../../stageGoals';
import { countHeadlightSides, TOP_CORNERS, UBR, ULB } from '../positions';
import { TOP_SETUPS } from '../setups';

const getPieces = (facelets, positions) =>
  positions.map((position) => getPieceColors(facelets, position));

const matchAlignedCorners = (facelets) => {
  if (!STAGE_GOALS.lastCorners(facelets)) return null;

  return {
    moves: '',
    pieces: getPieces(facelets, TOP_CORNERS),
    explainMoves: () =>
      'All four sides have headlights (two corners that show the same colour). Turn the top until the corners match the centres.',
  };
};

const matchBackHeadlights = (facelets, [aaPerm]) => {
  const color = facelets[UBR[1]];
  if (color !== facelets[ULB[2]]) return null;

  const headlights = `${COLOR_NAME_BY_FACE[color]} headlights`;
  return {
    moves: aaPerm.moves,
    algorithmId: aaPerm.id,
    pieces: getPieces(facelets, [ULB, UBR]),
    explainSetup: () =>
      `One side has ${headlights} (two corners that show the same colour). Turn the top to put them at the back.`,
    explainMoves: () =>
      `The ${headlights} are at the back: do the Aa-perm algorithm to get headlights on all four sides.`,
  };
};

const matchNoHeadlights = (facelets, [aaPerm]) => {
  if (countHeadlightSides(facelets) > 0) return null;

  return {
    moves: aaPerm.moves,
    algorithmId: aaPerm.id,
    pieces: getPieces(facelets, TOP_CORNERS),
    explainMoves: () =>
      'No side has headlights (two corners that show the same colour). Do the Aa-perm algorithm anyway, and look again.',
  };
};

export const LAST_CORNERS_STAGE = {
  id: 'lastCorners',
  label: 'Last corners',
  lessonId: 9,
  isGoalMet: STAGE_GOALS.lastCorners,
  algorithmIds: ['pll-aa'],
  setups: TOP_SETUPS,
  rules: [matchAlignedCorners, matchBackHeadlights, matchNoHeadlights],
};

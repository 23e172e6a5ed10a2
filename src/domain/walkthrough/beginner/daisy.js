import { getPieceColors, isPieceSolved } from '../../../cube/pieces';
import { STAGE_GOALS, WHITE } from '../../stageGoals';
import { DF, FL, FR, UF, UL, UR } from '../positions';
import { ROTATION_THEN_TOP_SETUPS } from '../setups';
import { describePiece, describePiecePosition, describeSetup } from '../wording';

const TO_FRONT_PURPOSE = 'to bring it to the front';
const WHITE_IN_FRONT_PURPOSE = 'until its white side faces you';
const GAP_PURPOSE = 'to move a petal out of its way';
const TOP_EDGE_PURPOSES = { rotationPurpose: TO_FRONT_PURPOSE, topPurpose: WHITE_IN_FRONT_PURPOSE };
const MIDDLE_EDGE_PURPOSES = { rotationPurpose: WHITE_IN_FRONT_PURPOSE, topPurpose: GAP_PURPOSE };
const BOTTOM_EDGE_PURPOSES = { rotationPurpose: TO_FRONT_PURPOSE, topPurpose: GAP_PURPOSE };

// `gap` is the top edge position that must not hold a petal.
const EDGE_CASES = [
  {
    position: FR,
    whiteIndex: FR[0],
    gap: UR,
    moves: 'R',
    purposes: MIDDLE_EDGE_PURPOSES,
    observation: 'is on the right, white facing you',
  },
  {
    position: FL,
    whiteIndex: FL[0],
    gap: UL,
    moves: "L'",
    purposes: MIDDLE_EDGE_PURPOSES,
    observation: 'is on the left, white facing you',
  },
  {
    position: DF,
    whiteIndex: DF[0],
    gap: UF,
    moves: 'F2',
    purposes: BOTTOM_EDGE_PURPOSES,
    observation: 'is at the bottom front, white facing down',
  },
  {
    position: UF,
    whiteIndex: UF[1],
    gap: UF,
    moves: "F U' R",
    purposes: TOP_EDGE_PURPOSES,
    observation: 'is at the top front, white facing you',
  },
  {
    position: DF,
    whiteIndex: DF[1],
    gap: UF,
    moves: "F' U' R",
    purposes: BOTTOM_EDGE_PURPOSES,
    observation: 'is at the bottom front, white facing you',
  },
];

const matchWhiteEdge = (facelets) => {
  const edgeCase = EDGE_CASES.find(
    ({ position, whiteIndex, gap }) =>
      facelets[whiteIndex] === WHITE &&
      facelets[gap[0]] !== WHITE &&
      !isPieceSolved(facelets, getPieceColors(facelets, position)),
  );
  if (!edgeCase) return null;

  const { position, moves, purposes, observation } = edgeCase;
  const edge = getPieceColors(facelets, position);
  return {
    moves,
    pieces: [edge],
    explainSetup: (step) =>
      `The ${describePiece(edge)} is at the ${describePiecePosition(step.facelets, edge)}. ${describeSetup(step.moves, purposes)}`,
    explainMoves: () =>
      `The ${describePiece(edge)} ${observation}. Do \`${moves}\` to make it a petal: white up, beside the yellow centre.`,
  };
};

export const DAISY_STAGE = {
  id: 'daisy',
  label: 'Daisy',
  lessonId: 3,
  isGoalMet: STAGE_GOALS.daisy,
  algorithmIds: [],
  setups: ROTATION_THEN_TOP_SETUPS,
  rules: [matchWhiteEdge],
};

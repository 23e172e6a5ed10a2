import { getPieceColors, isPieceSolved } from '../../../cube/pieces';
import { STAGE_GOALS, WHITE } from '../../stageGoals';
import { DF, FL, FR, UF, UL, UR } from '../positions';
import { ROTATION_THEN_TOP_SETUPS } from '../setups';
import { describePiece, describePiecePosition, describeSetup } from '../wording';

const BOTTOM_EDGE_PURPOSES = {
  rotationPurpose: 'to hold it in front',
  topPurpose: 'to put a gap above it',
};

// `gap` is the top edge position that must not hold a petal.
const EDGE_CASES = [
  {
    position: FR,
    whiteIndex: FR[0],
    gap: UR,
    moves: 'R',
    purposes: {
      rotationPurpose: 'until its white faces you',
      topPurpose: 'for a gap on the right',
    },
    instruction: 'is on the right, with white facing you: lift it into the gap',
  },
  {
    position: FL,
    whiteIndex: FL[0],
    gap: UL,
    moves: "L'",
    purposes: { rotationPurpose: 'until its white faces you', topPurpose: 'for a gap on the left' },
    instruction: 'is on the left, with white facing you: lift it into the gap',
  },
  {
    position: DF,
    whiteIndex: DF[0],
    gap: UF,
    moves: 'F2',
    purposes: BOTTOM_EDGE_PURPOSES,
    instruction: 'is at the bottom front, with white facing down: lift it into the gap',
  },
  {
    position: UF,
    whiteIndex: UF[1],
    gap: UF,
    moves: "F U' R",
    purposes: { rotationPurpose: 'to hold it in front', topPurpose: 'until its white faces you' },
    instruction: 'is at the top front, with white facing you: flip it into a petal',
  },
  {
    position: DF,
    whiteIndex: DF[1],
    gap: UF,
    moves: "F' U' R",
    purposes: BOTTOM_EDGE_PURPOSES,
    instruction: 'is at the bottom front, with white facing you: lift it into the gap',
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

  const { position, moves, purposes, instruction } = edgeCase;
  const edge = getPieceColors(facelets, position);
  return {
    moves,
    pieces: [edge],
    explainSetup: (step) =>
      `The ${describePiece(edge)} is at the ${describePiecePosition(step.facelets, edge)}. ${describeSetup(step.moves, purposes)}`,
    explainMoves: () => `The ${describePiece(edge)} ${instruction} with \`${moves}\`.`,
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

import { applySequence } from '../../../cube/facelets';
import { STAGE_GOALS, YELLOW } from '../../stageGoals';
import { countYellowTops, TOP_CORNERS, UFL } from '../positions';
import { TOP_SETUPS } from '../setups';
import { describeSetup } from '../wording';

// Indexed by the count of corners with yellow on top.
const CORNER_CASES = [
  { yellowIndex: UFL[2], direction: 'left', observation: 'No corner has yellow on top' },
  {
    yellowIndex: UFL[0],
    direction: 'up',
    observation: 'One corner has yellow on top: a fish shape',
  },
  { yellowIndex: UFL[1], direction: 'you', observation: 'Two corners have yellow on top' },
];

const describeOutcome = ({ facelets, moves }) =>
  STAGE_GOALS.yellowFace(applySequence(facelets, moves)) ? 'to finish the face' : 'and count again';

const matchFrontLeftCorner = (facelets, [sune]) => {
  const { yellowIndex, direction, observation } =
    CORNER_CASES[countYellowTops(facelets, TOP_CORNERS)];
  if (facelets[yellowIndex] !== YELLOW) return null;

  const alignment = `front left corner has yellow facing ${direction}`;
  return {
    moves: sune.moves,
    algorithmId: sune.id,
    explainSetup: ({ moves }) =>
      `${observation}. ${describeSetup(moves, { topPurpose: `until the ${alignment}` })}`,
    explainMoves: (step) =>
      `${observation}. The ${alignment}, so do the Sune algorithm ${describeOutcome(step)}.`,
  };
};

export const YELLOW_FACE_STAGE = {
  id: 'yellowFace',
  label: 'Yellow face',
  lessonId: 8,
  isGoalMet: STAGE_GOALS.yellowFace,
  maskId: 'yellowFace',
  algorithmIds: ['oll-27'],
  setups: TOP_SETUPS,
  rules: [matchFrontLeftCorner],
};

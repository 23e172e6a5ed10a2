import { STAGE_GOALS } from '../../stageGoals';
import { countYellowTops, TOP_EDGES, UB, UL, UR } from '../positions';
import { TOP_SETUPS } from '../setups';
import { describeSetup } from '../wording';

const SHAPES = [
  {
    isMatch: (facelets) => countYellowTops(facelets, [UL, UR]) === 2,
    name: 'a line',
    alignment: 'runs from left to right',
    outcome: 'finish the cross',
  },
  {
    isMatch: (facelets) => countYellowTops(facelets, [UB, UL]) === 2,
    name: 'an L shape',
    alignment: 'points to the back and the left',
    outcome: 'make a line',
  },
];

const matchShape = (facelets, [algorithm]) => {
  const shape = SHAPES.find(({ isMatch }) => isMatch(facelets));
  if (!shape) return null;

  const { name, alignment, outcome } = shape;
  return {
    moves: algorithm.moves,
    algorithmId: algorithm.id,
    explainSetup: ({ moves }) =>
      `The yellow edges form ${name}. ${describeSetup(moves, { topPurpose: `until it ${alignment}` })}`,
    explainMoves: () =>
      `The yellow edges form ${name} that ${alignment}: do the cross algorithm to ${outcome}.`,
  };
};

const matchDot = (facelets, [algorithm]) => {
  if (countYellowTops(facelets, TOP_EDGES) > 0) return null;

  return {
    moves: algorithm.moves,
    algorithmId: algorithm.id,
    explainMoves: () =>
      'No edge has yellow on top, so this is the dot: do the cross algorithm to make an L shape.',
  };
};

export const YELLOW_CROSS_STAGE = {
  id: 'yellowCross',
  label: 'Yellow cross',
  lessonId: 7,
  isGoalMet: STAGE_GOALS.yellowCross,
  maskId: 'yellowCross',
  algorithmIds: ['oll-45'],
  setups: TOP_SETUPS,
  rules: [matchShape, matchDot],
};

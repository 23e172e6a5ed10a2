import { applySequence, UNSET_FACELET, YELLOW_TOP_FACELETS } from '../../cube/facelets';
import { parseSequence } from '../../cube/notation';
import { getAlgorithm } from '../../domain/algorithms';
import { STAGE_GOALS, STAGE_IDS } from '../../domain/stageGoals';
import { dimForStage } from '../../domain/stageMasks';
import { RULES_BY_STAGE } from './lessonRules';

const ALIGNMENTS = ['', 'y', 'y2', "y'"].flatMap((rotation) =>
  ['', 'U', 'U2', "U'"].map((turn) => parseSequence(`${rotation} ${turn}`)),
);
const SLOT_GENERATORS = ['U', "R U R'", "F U F'", "L U L'", "B U B'"];
const RIGHT_INSERT = getAlgorithm('f2l-26').moves;
const UA_PERM = getAlgorithm('pll-ua').moves;

// stateCount is the combinatorial number of start states, which proves that `generators` reach all
// of them. maxRuleCount is the worst case over every choice that the rules leave to the learner.
const STAGES = [
  {
    stageId: 'daisy',
    generators: ['U', 'R', 'F', 'D', 'L', 'B'],
    stateCount: ((12 * 11 * 10 * 9) / (4 * 3 * 2)) * 2 ** 4,
    maxRuleCount: 4,
  },
  {
    stageId: 'whiteCross',
    generators: ['U', 'R2', 'F2', 'L2', 'B2'],
    // The terms count the states with 0, 1, 2, 3 and 4 petals.
    stateCount: 1 + 4 * 4 + 6 * 12 + 4 * 24 + 24,
    maxRuleCount: 4,
  },
  {
    stageId: 'firstLayer',
    generators: SLOT_GENERATORS,
    stateCount: 8 * 7 * 6 * 5 * 3 ** 4,
    maxRuleCount: 8,
  },
  {
    stageId: 'firstTwoLayers',
    generators: [
      'U',
      RIGHT_INSERT,
      `y ${RIGHT_INSERT} y'`,
      `y2 ${RIGHT_INSERT} y ${RIGHT_INSERT} y`,
    ],
    stateCount: 8 * 7 * 6 * 5 * 2 ** 4,
    maxRuleCount: 8,
  },
  {
    stageId: 'yellowCross',
    generators: ['U', getAlgorithm('oll-45').moves],
    stateCount: 2 ** 3,
    maxRuleCount: 3,
  },
  {
    stageId: 'yellowFace',
    generators: ['U', getAlgorithm('oll-27').moves],
    stateCount: 3 ** 3,
    maxRuleCount: 3,
  },
  {
    stageId: 'lastCorners',
    generators: ['U', getAlgorithm('pll-aa').moves],
    stateCount: 4 * 3 * 2,
    maxRuleCount: 3,
  },
  {
    stageId: 'solved',
    generators: [UA_PERM, `y ${UA_PERM} y'`],
    stateCount: (4 * 3 * 2) / 2,
    maxRuleCount: 3,
  },
];

/** Returns every arrangement of the stage's relevant facelets that meets the previous goal. */
const enumerateStartStates = (stageId, generators) => {
  const generatorMoves = generators.map(parseSequence);
  const goalState = dimForStage(YELLOW_TOP_FACELETS, stageId).replace(/[a-z]/g, UNSET_FACELET);
  const states = new Set([goalState]);
  for (const state of states) {
    generatorMoves.forEach((moves) => states.add(applySequence(state, moves)));
  }
  const previousStageId = STAGE_IDS[STAGE_IDS.indexOf(stageId) - 1];
  return previousStageId ? [...states].filter(STAGE_GOALS[previousStageId]) : [...states];
};

/** Returns Infinity when some choice of rules cycles or reaches a state that no rule matches. */
const computeMaxRuleCount = (facelets, stageId, countByState) => {
  if (STAGE_GOALS[stageId](facelets)) return 0;
  if (countByState.has(facelets)) return countByState.get(facelets);
  countByState.set(facelets, Infinity);
  const alignedStates = ALIGNMENTS.map((moves) => applySequence(facelets, moves));
  const nextCounts = RULES_BY_STAGE[stageId].flatMap(({ isMatch, moves }) =>
    alignedStates
      .filter(isMatch)
      .map((state) => computeMaxRuleCount(applySequence(state, moves), stageId, countByState)),
  );
  const count = nextCounts.length === 0 ? Infinity : 1 + Math.max(...nextCounts);
  alignedStates.forEach((state) => countByState.set(state, count));
  return count;
};

describe.each(STAGES)('the $stageId rules', ({ stageId, generators, stateCount, maxRuleCount }) => {
  it(`solve all ${stateCount} states in at most ${maxRuleCount} applications`, () => {
    const countByState = new Map();
    const counts = enumerateStartStates(stageId, generators).map((state) =>
      computeMaxRuleCount(state, stageId, countByState),
    );
    expect(counts.length).toBe(stateCount);
    expect(Math.max(...new Set(counts))).toBe(maxRuleCount);
  });
});

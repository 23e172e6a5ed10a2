import { computeCrossDistances } from '../../../../test/crossDistances';
import { applyNotation, SOLVED_FACELETS } from '../../../cube/facelets';
import { countTurns, getAlgorithm, getCaseFacelets } from '../../algorithms';
import { getAlgorithmIds } from '../cfop/libraryCases';
import { planWalkthrough } from '../planWalkthrough';
import { createCase, planSteps, RANDOM_STATES } from './walkthroughFixtures';

const OUTER_SETUP_PATTERN = /^([Uy][2']? )+|( U[2']?)$/g;

const trimSetup = (notation) => notation.replace(OUTER_SETUP_PATTERN, '');

describe('cross', () => {
  const { stateCount, getDistance } = computeCrossDistances();
  const getCrossLength = (facelets) => countTurns(planWalkthrough(facelets, 'cfop')[0]);

  it('is checked against all 190,080 states of the white edges', () => {
    expect(stateCount).toBe(12 * 11 * 10 * 9 * 2 ** 4);
  });

  it('is as short as an exhaustive search finds', () => {
    expect(RANDOM_STATES.map(getCrossLength)).toEqual(RANDOM_STATES.map(getDistance));
  });

  it('takes 8 moves from a state at the maximum distance', () => {
    const facelets = applyNotation(
      SOLVED_FACELETS,
      "F2 L' B' U L' F2 R' D2 B U' R B' D2 B' U' R' B' R2 B R'",
    );

    expect([getCrossLength(facelets), getDistance(facelets)]).toEqual([8, 8]);
  });

  it('is the same in the cross method', () => {
    const [facelets] = RANDOM_STATES;

    expect(planWalkthrough(facelets, 'cross')).toEqual([planWalkthrough(facelets, 'cfop')[0]]);
  });
});

it.each([
  ['f2l', 41],
  ['oll', 57],
  ['pll', 21],
])('recognizes each %s case from another side, after a U turn', (setName, caseCount) => {
  const recognizedIds = getAlgorithmIds(setName).filter((algorithmId) => {
    const facelets = applyNotation(getCaseFacelets(getAlgorithm(algorithmId)), "y2 U'");
    return planSteps(facelets, 'cfop')[0].algorithmId === algorithmId;
  });

  expect(recognizedIds).toHaveLength(caseCount);
});

it('plays the library entry that a step links to, apart from setup and AUF', () => {
  const steps = RANDOM_STATES.flatMap((facelets) => planSteps(facelets, 'cfop')).filter(
    ({ algorithmId }) => algorithmId,
  );

  expect(steps.map(({ moves }) => trimSetup(moves))).toEqual(
    steps.map(({ algorithmId }) => trimSetup(getAlgorithm(algorithmId).moves)),
  );
});

it('merges the setup with the opening U turn of an algorithm', () => {
  expect(planSteps(createCase("R U' R'"), 'cfop')).toMatchObject([
    { algorithmId: 'f2l-1', moves: "R U' R'" },
  ]);
});

it('ends a PLL skip with its AUF', () => {
  expect(planWalkthrough(createCase('U2'), 'cfop')).toMatchObject([
    { stageId: 'pll', moves: 'U2' },
  ]);
});

import { applyNotation, isCubeSolved, SOLVED_FACELETS } from '../../../cube/facelets';
import { countTurns, getAlgorithm } from '../../algorithms';
import { getMethodStages } from '../methods';
import { planWalkthrough } from '../planWalkthrough';
import { createCase, planSteps, RANDOM_STATES } from './walkthroughFixtures';

const [RANDOM_FACELETS] = RANDOM_STATES;
const SUNE_FACELETS = createCase(getAlgorithm('oll-27').moves);

const joinMoves = (items) => items.map(({ moves }) => moves).join(' ');

describe.each([
  { methodId: 'beginner', maxMeanLength: 160, suneStageId: 'yellowFace' },
  { methodId: 'cfop', maxMeanLength: 65, suneStageId: 'oll' },
])('$methodId', ({ methodId, maxMeanLength, suneStageId }) => {
  const plans = RANDOM_STATES.map((facelets) => planWalkthrough(facelets, methodId));
  const getStage = (stageId) => getMethodStages(methodId).find(({ id }) => id === stageId);

  it('solves every random state', () => {
    const unsolvedStates = RANDOM_STATES.filter(
      (facelets, index) => !isCubeSolved(applyNotation(facelets, joinMoves(plans[index]))),
    );

    expect(unsolvedStates).toEqual([]);
  });

  it(`has a mean length of at most ${maxMeanLength} without rotations`, () => {
    const turnCount = plans.flat().reduce((sum, stage) => sum + countTurns(stage), 0);

    expect(turnCount / plans.length).toBeLessThanOrEqual(maxMeanLength);
  });

  it('meets the goal of each stage at its end', () => {
    const failedStages = plans.flat().filter(({ stageId, moves, steps }) => {
      const endFacelets = applyNotation(steps[0].facelets.toUpperCase(), moves);
      return !getStage(stageId).isGoalMet(endFacelets);
    });

    expect(failedStages).toEqual([]);
  });

  it('gives each step the cube that the earlier steps leave', () => {
    const steps = planSteps(RANDOM_FACELETS, methodId);

    expect(steps.map(({ facelets }) => facelets.toUpperCase())).toEqual(
      steps.map((_, index) => applyNotation(RANDOM_FACELETS, joinMoves(steps.slice(0, index)))),
    );
  });

  it('opens with the rotation from white on top', () => {
    expect(planSteps(RANDOM_FACELETS, methodId)[0].moves).toBe('z2');
  });

  it.each(['x', "x'", 'z', "z'", 'x2', 'y'])('solves a cube rotated by %s', (rotation) => {
    const facelets = applyNotation(RANDOM_FACELETS, rotation);
    const solution = joinMoves(planWalkthrough(facelets, methodId));

    expect(isCubeSolved(applyNotation(facelets, solution))).toBe(true);
  });

  it('skips the finished stages of a cube entered with white on top', () => {
    expect(planWalkthrough(applyNotation(SUNE_FACELETS, 'z2'), methodId)).toMatchObject([
      { stageId: suneStageId, moves: "z2 R U R' U R U2 R'" },
    ]);
  });

  it('does not rotate a cube that has yellow on top', () => {
    expect(joinMoves(planWalkthrough(SUNE_FACELETS, methodId))).toBe("R U R' U R U2 R'");
  });

  it('returns no stage for a solved cube', () => {
    expect(planWalkthrough(SOLVED_FACELETS, methodId)).toEqual([]);
  });
});

it('names the fault of an unsolvable cube', () => {
  expect(() => planWalkthrough(`R${SOLVED_FACELETS.slice(1)}`, 'beginner')).toThrow(
    'facelets must be solvable, got fault colorCount',
  );
});

it('names an unknown methodId', () => {
  expect(() => planWalkthrough(SOLVED_FACELETS, 'roux')).toThrow('unknown methodId "roux"');
});

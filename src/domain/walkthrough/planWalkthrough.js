import { applyNotation, getCenterColor } from '../../cube/facelets';
import { validateFacelets } from '../../cube/validation';
import { YELLOW } from '../stageGoals';
import { getMethodStages } from './methods';
import { planStage } from './planStage';
import { getCenterName } from './wording';

const ROTATION_TO_TOP_BY_FACE = { U: '', D: 'z2', F: 'x', B: "x'", L: 'z', R: "z'" };

const createOrientationStep = (facelets) => {
  const yellowFace = Object.keys(ROTATION_TO_TOP_BY_FACE).find(
    (face) => getCenterColor(facelets, face) === YELLOW,
  );
  const hold = `${getCenterName(facelets, 'U')} on top and ${getCenterName(facelets, 'F')} in front`;
  return {
    facelets,
    moves: ROTATION_TO_TOP_BY_FACE[yellowFace],
    explanation: `Start with ${hold}. Turn the whole cube so that yellow is on top: you solve white on the bottom.`,
  };
};

/**
 * Returns the stages of `methodId` that `facelets` still needs, as `{ stageId, moves, steps }`.
 * A step is `{ facelets, moves, explanation, algorithmId }`: `facelets` is the cube before the step,
 * dimmed but for the pieces in question. Every `moves` is notation text, rotations included.
 */
export const planWalkthrough = (facelets, methodId) => {
  const stages = getMethodStages(methodId);
  const fault = validateFacelets(facelets);
  if (fault) throw new RangeError(`facelets must be solvable, got fault ${fault.code}`);

  const orientationStep = createOrientationStep(facelets);
  const plan = [];
  let stageFacelets = applyNotation(facelets, orientationStep.moves);
  for (const stage of stages) {
    const { steps, endFacelets } = planStage(stageFacelets, stage);
    if (steps.length === 0) continue;
    if (plan.length === 0 && orientationStep.moves !== '') steps.unshift(orientationStep);
    plan.push({ stageId: stage.id, moves: steps.map(({ moves }) => moves).join(' '), steps });
    stageFacelets = endFacelets;
  }
  return plan;
};

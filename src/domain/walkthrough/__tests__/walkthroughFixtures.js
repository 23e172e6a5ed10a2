import { applySequence, YELLOW_TOP_FACELETS } from '../../../cube/facelets';
import { invertSequence, parseSequence } from '../../../cube/notation';
import { createSeededRandom } from '../../../cube/random';
import { generateRandomFacelets } from '../../../cube/scramble';
import { planWalkthrough } from '../planWalkthrough';

const random = createSeededRandom('walkthrough tests');

export const RANDOM_STATES = Array.from({ length: 200 }, () => generateRandomFacelets(random));

/** Returns the yellow-top cube that `notation` solves. */
export const createCase = (notation) =>
  applySequence(YELLOW_TOP_FACELETS, invertSequence(parseSequence(notation)));

export const planSteps = (facelets, methodId) =>
  planWalkthrough(facelets, methodId).flatMap(({ stageId, steps }) =>
    steps.map((step) => ({ ...step, stageId })),
  );

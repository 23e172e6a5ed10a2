import { COLOR_NAME_BY_FACE } from '../../../cube/colors';
import { applyNotation } from '../../../cube/facelets';
import { inspectCube } from './cubeInspection';
import { LAST_LAYER_CLAIMS } from './lastLayerClaims';
import { MOVE_CLAIMS } from './moveClaims';
import { PIECE_CLAIMS } from './pieceClaims';
import { createCase, planSteps, RANDOM_STATES } from './walkthroughFixtures';

const CLAIMS = [...PIECE_CLAIMS, ...LAST_LAYER_CLAIMS, ...MOVE_CLAIMS];
const ANY_CLAIM_PATTERN = new RegExp(CLAIMS.map(([{ source }]) => source).join('|'), 'g');
const CONNECTIVE_PATTERN = /\b(and|so|with|do)\b|[ .,:]/gi;
const COLOR_PATTERN = `(?:${Object.values(COLOR_NAME_BY_FACE).join('|')})`;
const PIECE_NAME_PATTERN = new RegExp(`${COLOR_PATTERN}(?:-${COLOR_PATTERN})+`);

const steps = [
  ...RANDOM_STATES.slice(0, 50).flatMap((facelets) => planSteps(facelets, 'beginner')),
  ...[...RANDOM_STATES, createCase('U')].flatMap((facelets) => planSteps(facelets, 'cfop')),
];

const getSubjectColors = (explanation) =>
  explanation.match(PIECE_NAME_PATTERN)?.[0].split('-') ?? [];

const findFalseClaims = (step) => {
  const facelets = step.facelets.toUpperCase();
  const [before, after] = [facelets, applyNotation(facelets, step.moves)].map((state) =>
    inspectCube(state, getSubjectColors(step.explanation)),
  );
  return CLAIMS.flatMap(([pattern, isTrue]) => {
    const [claim, ...groups] = step.explanation.match(pattern) ?? [];
    return claim && !isTrue({ ...step, before, after }, ...groups) ? [{ claim, step }] : [];
  });
};

it('makes only claims that are true of the cube', () => {
  expect(steps.flatMap(findFalseClaims)).toEqual([]);
});

it('has no wording that a claim does not check', () => {
  const uncheckedExplanations = steps
    .map(({ explanation }) => explanation)
    .filter((text) => text.replace(ANY_CLAIM_PATTERN, '').replace(CONNECTIVE_PATTERN, '') !== '');

  expect(uncheckedExplanations).toEqual([]);
});

it('exercises every claim', () => {
  const unusedClaims = CLAIMS.filter(
    ([pattern]) => !steps.some(({ explanation }) => pattern.test(explanation)),
  );

  expect(unusedClaims).toEqual([]);
});

// A dimmed facelet has no color name, so inspectCube finds only a fully highlighted subject.
it('highlights the piece that it names', () => {
  const stepsWithDimmedSubject = steps.filter(({ facelets, explanation }) => {
    const subjectColors = getSubjectColors(explanation);
    return subjectColors.length > 0 && !inspectCube(facelets, subjectColors).subject;
  });

  expect(stepsWithDimmedSubject).toEqual([]);
});

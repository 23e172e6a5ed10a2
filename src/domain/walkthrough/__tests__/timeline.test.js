import { applyNotation, YELLOW_TOP_FACELETS } from '../../../cube/facelets';
import { dimForPieces } from '../../stageMasks';
import { buildTimeline, getCurrentStep, getHighlightedFacelets } from '../timeline';
import { createCase } from './walkthroughFixtures';

const START_FACELETS = createCase("U2 R U R' U'");
const timeline = buildTimeline(START_FACELETS, 'beginner');
const [setupStep, triggerStep] = timeline.steps;

it('gives each step its range of moves', () => {
  expect(timeline.steps).toMatchObject([
    { startIndex: 0, endIndex: 1 },
    { startIndex: 1, endIndex: 5 },
  ]);
});

it('gives only the stages that need moves a startIndex', () => {
  expect(timeline.stages.filter(({ startIndex }) => startIndex !== null)).toEqual([
    { id: 'firstLayer', label: 'White corners', startIndex: 0 },
  ]);
});

it.each([
  ['keeps a step while its last move turns', { stepIndex: 0, direction: 1 }, setupStep],
  ['selects the next step at rest between 2 steps', { stepIndex: 1, direction: 0 }, triggerStep],
  ['selects the step of a move that is being undone', { stepIndex: 1, direction: -1 }, setupStep],
  ['keeps the last step at the end', { stepIndex: 5, direction: 0 }, triggerStep],
])('%s', (_, playback, expectedStep) => {
  expect(getCurrentStep(timeline, playback)).toBe(expectedStep);
});

it('keeps the highlight on a piece while it moves', () => {
  expect(getHighlightedFacelets(timeline, { stepIndex: 3, direction: 0 })).toBe(
    dimForPieces(applyNotation(START_FACELETS, 'U2 R U'), ['UFL']),
  );
});

it('does not dim the solved cube', () => {
  expect(getHighlightedFacelets(timeline, { stepIndex: 5, direction: 0 })).toBe(
    YELLOW_TOP_FACELETS,
  );
});

import { RULES_BY_STAGE } from '../../../content/__tests__/lessonRules';
import { formatSequence } from '../../../cube/notation';
import { getLesson } from '../../lessons';
import { STAGE_IDS } from '../../stageGoals';
import { getMethodStages } from '../methods';
import { createCase, planSteps, RANDOM_STATES } from './walkthroughFixtures';

const SETUP_PATTERN = /^(z2|[Uy][2']?( [Uy][2']?)?)$/;

const ruleSteps = RANDOM_STATES.flatMap((facelets) => planSteps(facelets, 'beginner')).filter(
  ({ moves }) => !SETUP_PATTERN.test(moves),
);

const findLessonRule = ({ stageId, facelets, moves }) =>
  RULES_BY_STAGE[stageId].find(
    (rule) => rule.isMatch(facelets.toUpperCase()) && formatSequence(rule.moves) === moves,
  );

it('has the stages of the lessons, in their order', () => {
  expect(getMethodStages('beginner').map(({ id }) => id)).toEqual(STAGE_IDS);
});

it('links each stage to the lesson that teaches it', () => {
  const lessons = getMethodStages('beginner').map(({ lessonId }) => getLesson(lessonId));

  expect(lessons.map(({ cover }) => cover.stageId)).toEqual(STAGE_IDS);
});

it('makes every step a setup or a rule of its lesson', () => {
  expect(ruleSteps.filter((step) => !findLessonRule(step))).toEqual([]);
});

it('uses every lesson rule that has moves', () => {
  const usedRules = new Set(ruleSteps.map(findLessonRule));
  const unusedRules = Object.values(RULES_BY_STAGE)
    .flat()
    .filter((rule) => rule.moves.length > 0 && !usedRules.has(rule));

  expect(unusedRules).toEqual([]);
});

it('does not lift a solved white edge into the daisy', () => {
  const steps = planSteps(createCase('B'), 'beginner');

  expect(
    steps.filter(({ stageId }) => stageId === 'daisy').map(({ moves }) => moves),
  ).not.toContain('F2');
});

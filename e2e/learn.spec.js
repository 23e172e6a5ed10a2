import { getLesson } from '../src/domain/lessons';
import { doubleTapButton } from './support/doubleTap';
import { expect, test } from './support/fixtures';
import { answerQuiz } from './support/quiz';
import { dragFingers, getCenter, openTab, tapButton } from './support/touch';

const { substeps, quiz } = getLesson(1);

const openFirstLesson = async (page) => {
  await openTab(page, 'Learn');
  await tapButton(page, 'Start lesson 1');
};

const expectVisibleSubstep = (page, substep) =>
  expect(page.getByText(substep.instruction)).toBeInViewport({ ratio: 1 });

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await page.getByRole('tab', { name: 'Learn' }).waitFor();
});

test('completing lesson 1 offline earns 10 XP per sub-step and 50 XP for the quiz', async ({
  context,
  page,
}) => {
  await context.setOffline(true);
  await openFirstLesson(page);
  for (const substep of substeps) {
    await expectVisibleSubstep(page, substep);
    await tapButton(page, substep === substeps.at(-1) ? 'Start quiz' : 'Next');
  }
  await answerQuiz(page, quiz, quiz.length);

  const expectedXp = 10 * substeps.length + 50;
  await expect(page.getByText(`+${expectedXp} XP`)).toBeVisible();
  await tapButton(page, 'Back to lessons');
  await openTab(page, 'Home');
  await expect(
    page.getByText(`${expectedXp} XP`, { exact: true }).filter({ visible: true }),
  ).toBeVisible();
});

test('dragging the cube rotates it and does not turn the lesson page', async ({ page }) => {
  await openFirstLesson(page);
  const { x, y } = await getCenter(page.getByRole('img', { name: /^Solved cube/ }));
  await dragFingers(page, [{ from: { x: x + 130, y }, to: { x: x - 130, y } }]);

  await expect(page.getByRole('button', { name: 'Reset view' })).toBeVisible();
  await expectVisibleSubstep(page, substeps[0]);
});

test('a double tap on Next advances the lesson by one page', async ({ page }) => {
  await openFirstLesson(page);
  await doubleTapButton(page, 'Next');

  await expect(page.getByText('Lesson 1 · Page 2 of')).toBeVisible();
});

test('Home resumes a lesson at the saved sub-step after a restart', async ({ page }) => {
  await openFirstLesson(page);
  await tapButton(page, 'Next');
  await tapButton(page, 'Next');
  await expectVisibleSubstep(page, substeps[2]);

  await page.reload();
  await page.getByRole('button', { name: 'Continue lesson 1:' }).tap();
  await expectVisibleSubstep(page, substeps[2]);
});

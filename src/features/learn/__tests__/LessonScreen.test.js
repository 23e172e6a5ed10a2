import { fireEventAsync, screen } from '@testing-library/react-native';
import { activateKeepAwakeAsync } from 'expo-keep-awake';
import { AccessibilityInfo } from 'react-native';
import PagerView from 'react-native-pager-view';
import { answerQuiz } from '../../../../test/answerQuiz';
import { pressButton, renderApp } from '../../../../test/renderApp';
import { seedStorage } from '../../../../test/seedStorage';
import { getLesson } from '../../../domain/lessons';

const LESSON_ID = 4;
const { substeps, quiz } = getLesson(LESSON_ID);

const renderLesson = async (substepIndex = 0) => {
  await seedStorage([{ type: 'substepOpened', lessonId: LESSON_ID, substepIndex }]);
  await renderApp({ route: 'Lesson', params: { lessonId: LESSON_ID } });
};

const submitAnswers = (correctCount) =>
  answerQuiz(quiz, { questionCount: quiz.length, correctCount });

const renderResult = async (correctCount) => {
  await renderLesson(substeps.length - 1);
  await pressButton('Start quiz');
  await submitAnswers(correctCount);
};

const getHeading = (name) => screen.getByRole('heading', { name });

// Keeps the frame loop of a started turn from advancing between assertions.
jest.useFakeTimers();

describe('lesson pages', () => {
  it('moves the pager to the following page on Next', async () => {
    await renderLesson();
    const setPage = jest.spyOn(screen.UNSAFE_getByType(PagerView).instance, 'setPage');
    await pressButton('Next');
    expect(setPage).toHaveBeenCalledWith(1);
  });

  it('shows the previous sub-step on Back', async () => {
    await renderLesson(2);
    await pressButton('Back');
    expect(getHeading(substeps[1].title)).toBeOnTheScreen();
  });

  it('jumps to a sub-step from the summary', async () => {
    await renderLesson();
    await pressButton('Lesson summary');
    await pressButton(/^Page 4:/);
    expect(getHeading(substeps[3].title)).toBeOnTheScreen();
  });

  it('opens the last page when the saved sub-step was removed', async () => {
    await renderLesson(substeps.length);
    expect(getHeading(substeps.at(-1).title)).toBeOnTheScreen();
  });

  it('exposes only the current page to screen readers', async () => {
    await renderLesson(1);
    expect(screen.getAllByRole('button', { name: 'Play' })).toHaveLength(1);
  });

  it('replaces the instruction with the cue of the current move', async () => {
    const { instruction, cues } = substeps[1];
    await renderLesson(1);
    await pressButton(/^Move 2:/);
    expect(screen.getByText(cues[1].text)).toBeVisible();
    expect(screen.queryByText(instruction)).toBeNull();
  });

  it('announces a cue to a screen reader with its first move', async () => {
    await renderLesson(1);
    await pressButton('Next move');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      expect.stringContaining(substeps[1].cues[0].text),
    );
  });

  it('stops playback on a page that is no longer visible', async () => {
    await renderLesson(2);
    await pressButton('Play');
    await pressButton('Next');
    expect(screen.queryByLabelText('Pause', { includeHiddenElements: true })).toBeNull();
  });

  it('keeps the selected speed on the following page', async () => {
    await renderLesson();
    await fireEventAsync(screen.getByLabelText('Animation speed'), 'valueChange', 0.5);
    await pressButton('Next');
    expect(screen.getByLabelText('Animation speed')).toHaveProp('value', 0.5);
  });

  it('keeps the display awake', async () => {
    await renderLesson();
    expect(activateKeepAwakeAsync).toHaveBeenCalled();
  });
});

describe('lesson result', () => {
  it('shows 10 XP for the last sub-step plus 50 XP for 4 of 5', async () => {
    await renderResult(4);
    expect(screen.getByText('+60 XP')).toBeOnTheScreen();
  });

  it('shows no quiz XP for 3 of 5', async () => {
    await renderResult(3);
    expect(screen.getByText('+10 XP')).toBeOnTheScreen();
  });

  it('lets a failed quiz be passed on a retry', async () => {
    await renderResult(3);
    await pressButton('Retry quiz');
    await submitAnswers(5);
    expect(getHeading('Quiz passed')).toBeOnTheScreen();
  });

  it('leads back to Learn, which counts the lesson', async () => {
    await renderResult(5);
    await pressButton('Back to lessons');
    expect(screen.getByText('1 of 10 lessons complete')).toBeOnTheScreen();
  });
});

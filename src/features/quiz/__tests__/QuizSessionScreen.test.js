import { act, fireEvent, fireEventAsync, screen } from '@testing-library/react-native';
import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { AccessibilityInfo, ScrollView, Text } from 'react-native';
import { createPremiumAction } from '../../../../test/actions';
import { answerQuestion, answerQuiz, getVisibleQuestion } from '../../../../test/answerQuiz';
import { pressButton, renderApp } from '../../../../test/renderApp';
import { readStoredState, seedStorage } from '../../../../test/seedStorage';
import { YELLOW_TOP_FACELETS, applyNotation } from '../../../cube/facelets';
import { QUIZ_QUESTIONS } from '../../../domain/quizQuestions';
import { describeDiagram } from '../../../utils/diagramDescriptions';
import { getSpokenText } from '../../../utils/inlineNotation';

const TestAdBanner = () => <Text>Test banner</Text>;

const renderSession = (category = 'concepts') =>
  renderApp({ route: 'QuizSession', params: { category }, services: { AdBanner: TestAdBanner } });

const playSession = (correctCount) =>
  answerQuiz(QUIZ_QUESTIONS, { questionCount: 10, correctCount });

const layOutQuestion = async ({ viewportHeight, contentHeight }) => {
  const scrollView = screen.UNSAFE_getAllByType(ScrollView).at(-1);
  await fireEventAsync(scrollView, 'layout', {
    nativeEvent: { layout: { height: viewportHeight } },
  });
  await fireEventAsync(scrollView, 'contentSizeChange', 320, contentHeight);
};

beforeEach(() => jest.useFakeTimers());

describe('quiz question', () => {
  it('hides Next question until the question is answered', async () => {
    await renderSession();

    expect(screen.queryByRole('button', { name: 'Next question' })).toBeNull();
  });

  it('offers to scroll when the choices overflow the viewport', async () => {
    await renderSession();

    await layOutQuestion({ viewportHeight: 400, contentHeight: 500 });

    expect(screen.getByRole('button', { name: 'Show all choices' })).toBeVisible();
  });

  it('does not offer to scroll when the choices fit the viewport', async () => {
    await renderSession();

    await layOutQuestion({ viewportHeight: 400, contentHeight: 400 });

    expect(screen.queryByRole('button', { name: 'Show all choices' })).toBeNull();
  });

  it('shows the explanation after an answer', async () => {
    await renderSession();

    const { explanation } = await answerQuestion(QUIZ_QUESTIONS, true);

    expect(screen.getByLabelText(getSpokenText(explanation))).toBeVisible();
  });

  it.each([
    [NotificationFeedbackType.Success, true],
    [NotificationFeedbackType.Error, false],
  ])('plays the %s haptic when correct is %s', async (expectedType, isCorrect) => {
    await renderSession();

    await answerQuestion(QUIZ_QUESTIONS, isCorrect);

    expect(notificationAsync.mock.calls).toEqual([[expectedType]]);
  });

  it('labels the correct choice after a wrong answer', async () => {
    await renderSession();

    const { choices, answerIndex } = await answerQuestion(QUIZ_QUESTIONS, false);

    expect(screen.getByLabelText(`Correct answer: ${choices[answerIndex]}`)).toBeVisible();
  });

  it('announces the correct choice to a screen reader after a wrong answer', async () => {
    await renderSession();

    const { choices, answerIndex } = await answerQuestion(QUIZ_QUESTIONS, false);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      expect.stringContaining(`The answer is: ${choices[answerIndex]}`),
    );
  });

  it('records one answer for two presses within one render', async () => {
    await renderSession();
    const choice = screen.getByRole('button', {
      name: getVisibleQuestion(QUIZ_QUESTIONS).choices[0],
    });

    await act(async () => {
      fireEvent.press(choice);
      fireEvent.press(choice);
    });

    expect((await readStoredState()).counters.answerCount).toBe(1);
  });

  it('plays a Sequence Match question automatically', async () => {
    await renderSession('sequence_match');

    expect(await screen.findByRole('button', { name: 'Pause' })).toBeVisible();
  });

  it('hides the move list of a Sequence Match question', async () => {
    await renderSession('sequence_match');

    expect(screen.queryByRole('button', { name: /^Move 1/ })).toBeNull();
  });

  it('describes the stickers of a diagram to a screen reader', async () => {
    await renderSession('next_step');
    const { setup, view } = getVisibleQuestion(QUIZ_QUESTIONS).figure;
    const expectedLabel = describeDiagram(applyNotation(YELLOW_TOP_FACELETS, setup), view);

    expect(screen.getByRole('img', { name: expectedLabel })).toBeVisible();
  });
});

describe('quiz summary', () => {
  it('shows the score', async () => {
    await renderSession();

    await playSession(7);

    expect(screen.getByLabelText('7 of 10 correct')).toBeVisible();
  });

  it('shows 5 XP per correct answer', async () => {
    await renderSession();

    await playSession(7);

    expect(screen.getByText('+35 XP')).toBeVisible();
  });

  it('shows a badge that the session unlocked', async () => {
    await renderSession();

    await playSession(10);

    expect(screen.getByLabelText(/^Flawless\./)).toBeVisible();
  });

  it('shows the ad banner on the free tier', async () => {
    await renderSession();

    await playSession(7);

    expect(screen.getByText('Test banner')).toBeVisible();
  });

  it('shows no ad banner with premium', async () => {
    await seedStorage([createPremiumAction()]);
    await renderSession();

    await playSession(7);

    expect(screen.queryByText('Test banner')).toBeNull();
  });

  it('asks the missed questions after Play again', async () => {
    await renderSession();
    const missedQuestions = (await playSession(7)).slice(7);

    await pressButton('Play again');

    expect(await playSession(10)).toEqual(expect.arrayContaining(missedQuestions));
  });
});

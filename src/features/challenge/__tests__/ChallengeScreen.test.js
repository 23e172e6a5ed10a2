import { act, screen } from '@testing-library/react-native';
import { createSolveAction, createStreakActions } from '../../../../test/actions';
import { answerQuiz } from '../../../../test/answerQuiz';
import { advanceToMidnight, setLocalDate } from '../../../../test/fakeClock';
import { pressButton, renderApp } from '../../../../test/renderApp';
import { readStoredState, seedStorage } from '../../../../test/seedStorage';
import { timeSolve } from '../../../../test/timerTouches';
import { createDailyChallenge, getChallengeQuestions } from '../../../domain/dailyChallenge';
import { selectRecentSolves } from '../../../store/solveSelectors';
import { DATE_BY_TYPE, attemptSolve } from './challengeFixtures';

const renderChallenge = async (type, createActions = () => []) => {
  setLocalDate(DATE_BY_TYPE[type]);
  await seedStorage(createActions());
  return renderApp({ route: 'Challenge' });
};

/** One earlier solve of 20 s makes the target 22 s. */
const renderTimedChallenge = () =>
  renderChallenge('timed_solve', () => [createSolveAction(20_000)]);

const attemptQuestions = async (type, correctCount) => {
  const questions = getChallengeQuestions(createDailyChallenge(DATE_BY_TYPE[type], []));
  await pressButton('Start');
  await answerQuiz(questions, { questionCount: questions.length, correctCount });
};

const getCompleteButton = () => screen.getByRole('button', { name: 'Complete' });

describe.each([
  ['quiz', 4],
  ['identify', 3],
])('%s challenge', (type, requiredCount) => {
  it(`enables Complete after ${requiredCount} correct answers`, async () => {
    await renderChallenge(type);

    await attemptQuestions(type, requiredCount);

    expect(getCompleteButton()).toBeEnabled();
  });

  it('keeps Complete disabled after one correct answer fewer', async () => {
    await renderChallenge(type);

    await attemptQuestions(type, requiredCount - 1);

    expect(getCompleteButton()).toBeDisabled();
  });
});

describe('stored challenge after a content update', () => {
  it.each([
    ['question', 'quiz', { questionIds: ['concepts-basics-1', 'removed-1'] }],
    ['algorithm', 'identify', { cases: [{ algorithmId: 'removed', distractorIds: ['pll-t'] }] }],
    ['distractor', 'identify', { cases: [{ algorithmId: 'pll-t', distractorIds: ['removed'] }] }],
  ])('can be completed when its %s was removed', async (_, type, payload) => {
    const challenge = { date: DATE_BY_TYPE[type], type, payload };
    await renderChallenge(type, () => [{ type: 'challengeOpened', challenge }]);

    await attemptQuestions(type);

    expect(getCompleteButton()).toBeEnabled();
  });
});

describe('timed challenge', () => {
  it('keeps Complete disabled after a solve at the target time', async () => {
    await renderTimedChallenge();

    await attemptSolve(22_000);

    expect(getCompleteButton()).toBeDisabled();
  });

  it('enables Complete after a retry under the target time', async () => {
    await renderTimedChallenge();

    await attemptSolve(25_000);
    await attemptSolve(21_990);

    expect(getCompleteButton()).toBeEnabled();
  });

  it('records only the first attempt as a solve', async () => {
    await renderChallenge('timed_solve');

    await attemptSolve(700_000);
    await attemptSolve(300_000);

    expect(selectRecentSolves(await readStoredState())).toMatchObject([
      { timeMs: 700_000, source: 'challenge' },
    ]);
  });

  it('keeps the target that it first showed after a slower solve', async () => {
    const { navigation } = await renderTimedChallenge();
    await attemptSolve(90_000);

    await pressButton('Go back');
    await act(async () => navigation.navigate('Challenge'));

    expect(screen.getByLabelText('Target: 22.00')).toBeVisible();
  });
});

describe('Complete', () => {
  it('awards 40 XP', async () => {
    await renderTimedChallenge();
    await attemptSolve(15_000);
    const previousXp = (await readStoredState()).profile.xp;

    await pressButton('Complete');

    expect((await readStoredState()).profile.xp).toBe(previousXp + 40);
  });

  it('extends the streak', async () => {
    await renderChallenge('quiz', () => createStreakActions(4));
    await attemptQuestions('quiz', 5);

    await pressButton('Complete');

    expect(screen.getByText('5-day streak')).toBeVisible();
  });
});

describe('at midnight on the free tier', () => {
  it('lets an attempt in progress finish', async () => {
    await renderTimedChallenge();
    await pressButton('Start');

    await advanceToMidnight();
    await timeSolve(15_000);

    expect(screen.getByLabelText('Last try: 15.00')).toBeVisible();
  });

  it('offers the challenge of the new date', async () => {
    await renderTimedChallenge();

    await advanceToMidnight();
    await pressButton('Open today’s challenge');

    expect(screen.getByRole('heading', { name: 'Mixed quiz' })).toBeVisible();
  });
});

import { QUIZ_SET_QUESTION_COUNT, REQUIRED_CORRECT_COUNT_BY_TYPE } from '../domain/dailyChallenge';

export const CHALLENGE_DESCRIPTION_BY_TYPE = {
  timed_solve: {
    title: 'Beat the clock',
    goal: 'Solve a scramble under your target.',
    icon: 'timer-outline',
  },
  quiz: {
    title: 'Mixed quiz',
    goal: `Get ${REQUIRED_CORRECT_COUNT_BY_TYPE.quiz} of ${QUIZ_SET_QUESTION_COUNT} questions right.`,
    icon: 'help-circle-outline',
  },
  identify: {
    title: 'Name that algorithm',
    goal: 'Identify a trigger, an OLL and a PLL.',
    icon: 'eye-outline',
  },
};

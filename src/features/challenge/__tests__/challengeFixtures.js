import { pressButton } from '../../../../test/renderApp';
import { timeSolve } from '../../../../test/timerTouches';

export const DATE_BY_TYPE = {
  timed_solve: '2027-01-08',
  quiz: '2027-01-09',
  identify: '2027-01-10',
};

export const attemptSolve = async (timeMs) => {
  await pressButton(/^(Start|Try again)$/);
  await timeSolve(timeMs);
};

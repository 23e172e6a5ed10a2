import { applyRewards } from './rewards';
import { ACCOUNT_REDUCERS } from './slices/account';
import { CHALLENGE_REDUCERS } from './slices/challenges';
import { FAVORITE_REDUCERS } from './slices/favorites';
import { LESSON_REDUCERS } from './slices/lessons';
import { QUIZ_REDUCERS } from './slices/quiz';
import { SOLVER_REDUCERS } from './slices/solver';
import { SOLVE_REDUCERS } from './slices/solves';
import { TIMER_SESSION_REDUCERS } from './slices/timerSessions';

// Each reducer takes the whole state and returns only the slices that it changes.
const REDUCERS_BY_ACTION_TYPE = {
  ...ACCOUNT_REDUCERS,
  ...CHALLENGE_REDUCERS,
  ...FAVORITE_REDUCERS,
  ...LESSON_REDUCERS,
  ...QUIZ_REDUCERS,
  ...SOLVER_REDUCERS,
  ...SOLVE_REDUCERS,
  ...TIMER_SESSION_REDUCERS,
  clockTicked: () => ({}),
  drillFinished: () => ({}),
};

/** `action` carries `id`, `timestamp` and `localDate` besides its `type` and its own fields. */
export const applyAction = (state, action) => {
  const reduceSlices = REDUCERS_BY_ACTION_TYPE[action.type];
  if (!reduceSlices) throw new TypeError(`Unknown action type "${action.type}"`);

  const clock = { timestamp: action.timestamp, localDate: action.localDate };
  return applyRewards(state, { ...state, ...reduceSlices(state, action), clock }, action);
};

import { createClock } from '../src/store/createStore';
import { INITIAL_STATE } from '../src/store/initialState';
import { applyAction } from '../src/store/rootReducer';

/**
 * Applies `actions` to `initialState`. An action may set its own `id` and `timestamp`; by default
 * the actions have the ids `action-0`, `action-1`… and are 1 ms apart, ending now.
 */
export const buildState = (actions, initialState = INITIAL_STATE) => {
  const startTimeMs = Date.now() - actions.length;
  return actions.reduce((state, action, index) => {
    const clock = createClock(new Date(action.timestamp ?? startTimeMs + index));
    return applyAction(state, { id: `action-${index}`, ...action, ...clock });
  }, initialState);
};

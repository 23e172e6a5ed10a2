import { findNewUnlocks } from '../domain/achievements';
import { formatLocalDate } from '../domain/localDate';
import { applyAction } from './rootReducer';

export const createClock = (date) => ({
  timestamp: date.toISOString(),
  localDate: formatLocalDate(date),
});

/**
 * `dispatch` adds `id`, `timestamp` and `localDate` to an action and returns the result.
 * `onUnlock(achievement, state)` is called once for each achievement that an action earns.
 */
export const createStore = ({ initialState, createId, getDate, onUnlock }) => {
  const listeners = new Set();
  let state = { ...initialState, clock: createClock(getDate()) };

  return {
    getState: () => state,

    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    dispatch: (fields) => {
      const action = { ...fields, id: createId(), ...createClock(getDate()) };
      const previousProgress = state.achievementProgress;
      state = applyAction(state, action);

      // A restored backup brings unlocks with earlier timestamps; this action did not earn those.
      const earnedAchievements = findNewUnlocks(previousProgress, state.achievementProgress).filter(
        ({ id }) => state.achievementProgress[id].unlockedAt === action.timestamp,
      );
      listeners.forEach((listener) => listener(action));
      earnedAchievements.forEach((achievement) => onUnlock(achievement, state));
      return action;
    },
  };
};

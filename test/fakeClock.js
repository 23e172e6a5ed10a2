import { act } from '@testing-library/react-native';
import { startOfTomorrow } from 'date-fns/startOfTomorrow';

/** Switches to fake timers at noon of the local `date`, given as `YYYY-MM-DD`. */
export const setLocalDate = (date) => jest.useFakeTimers({ now: new Date(`${date}T12:00`) });

export const advanceToMidnight = () =>
  act(async () => jest.advanceTimersByTime(startOfTomorrow() - Date.now()));

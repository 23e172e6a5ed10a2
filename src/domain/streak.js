import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';

const countDaysSince = (lastActiveDate, localDate) =>
  lastActiveDate === null
    ? Infinity
    : differenceInCalendarDays(parseISO(localDate), parseISO(lastActiveDate));

/** The day before `lastActiveDate` counts as the same day, since westward travel reaches it. */
export const isActiveOnDate = ({ lastActiveDate }, localDate) =>
  [0, -1].includes(countDaysSince(lastActiveDate, localDate));

/** Returns 0 once a whole calendar day has passed without an activity. */
export const getCurrentStreak = ({ streak, lastActiveDate }, localDate) =>
  countDaysSince(lastActiveDate, localDate) > 1 ? 0 : streak;

/** Applies an activity on `localDate`. Dates are `YYYY-MM-DD`. */
export const advanceStreak = ({ streak, longestStreak, lastActiveDate }, localDate) => {
  if (isActiveOnDate({ lastActiveDate }, localDate)) {
    return { streak, longestStreak, lastActiveDate };
  }

  const dayCount = countDaysSince(lastActiveDate, localDate);
  const isClockCorrection = dayCount < 0;
  if (isClockCorrection) return { streak, longestStreak, lastActiveDate: localDate };

  const nextStreak = dayCount === 1 ? streak + 1 : 1;
  return {
    streak: nextStreak,
    longestStreak: Math.max(longestStreak, nextStreak),
    lastActiveDate: localDate,
  };
};

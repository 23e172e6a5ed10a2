/**
 * @jest-environment ./test/TimeZoneEnvironment.js
 * @jest-environment-options { "timeZone": "America/Los_Angeles" }
 */
import { formatLocalDate } from '../localDate';
import { advanceStreak, getCurrentStreak } from '../streak';

const createStreak = (lastActiveDate) => ({ streak: 4, longestStreak: 4, lastActiveDate });

describe('advanceStreak', () => {
  it('starts at 1 on the first activity', () => {
    const noStreak = { streak: 0, longestStreak: 0, lastActiveDate: null };
    expect(advanceStreak(noStreak, '2027-01-08')).toEqual({
      streak: 1,
      longestStreak: 1,
      lastActiveDate: '2027-01-08',
    });
  });

  it.each([
    ['an ordinary night', '2027-01-07', '2027-01-08'],
    ['a month end', '2027-02-28', '2027-03-01'],
    ['a leap day', '2028-02-29', '2028-03-01'],
    ['a year end', '2026-12-31', '2027-01-01'],
    ['a 23-hour day', '2027-03-14', '2027-03-15'],
    ['a 25-hour day', '2027-11-07', '2027-11-08'],
  ])('rises by 1 after %s', (_, lastActiveDate, localDate) => {
    expect(advanceStreak(createStreak(lastActiveDate), localDate)).toEqual({
      streak: 5,
      longestStreak: 5,
      lastActiveDate: localDate,
    });
  });

  it('is unchanged at 23:30 on the same local day, when the UTC date is the next one', () => {
    const localDate = formatLocalDate(new Date('2027-01-08T23:30:00-08:00'));
    expect(advanceStreak(createStreak('2027-01-08'), localDate)).toEqual(
      createStreak('2027-01-08'),
    );
  });

  it.each([
    ['a missed day', '2027-01-06', '2027-01-08'],
    ['a missed 23-hour day', '2027-03-13', '2027-03-15'],
    ['a missed leap day', '2028-02-28', '2028-03-01'],
  ])('resets to 1 and keeps longestStreak after %s', (_, lastActiveDate, localDate) => {
    expect(advanceStreak(createStreak(lastActiveDate), localDate)).toEqual({
      streak: 1,
      longestStreak: 4,
      lastActiveDate: localDate,
    });
  });

  it('rises when eastward travel reaches the next date early', () => {
    const localDate = formatLocalDate(new Date('2027-01-08T23:00:00-10:00'));
    expect(advanceStreak(createStreak('2027-01-08'), localDate).streak).toBe(5);
  });

  it('is unchanged when westward travel returns to the previous date', () => {
    const localDate = formatLocalDate(new Date('2027-01-08T12:00:00+09:00'));
    expect(advanceStreak(createStreak('2027-01-08'), localDate)).toEqual(
      createStreak('2027-01-08'),
    );
  });

  it('keeps the streak and adopts the date after a clock correction', () => {
    expect(advanceStreak(createStreak('2030-01-08'), '2027-01-08')).toEqual(
      createStreak('2027-01-08'),
    );
  });
});

describe('getCurrentStreak', () => {
  it('returns the streak on the day after the last activity', () => {
    expect(getCurrentStreak(createStreak('2027-01-07'), '2027-01-08')).toBe(4);
  });

  it('returns 0 once a day is missed', () => {
    expect(getCurrentStreak(createStreak('2027-01-06'), '2027-01-08')).toBe(0);
  });
});

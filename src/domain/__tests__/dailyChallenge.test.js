import { createSolves } from '../../../test/createSolves';
import {
  createDailyChallenge,
  getChallengeQuestions,
  getChallengeType,
  isUnderTarget,
  listPreviousDates,
} from '../dailyChallenge';

const DATES = listPreviousDates('2028-01-01', 365);
const CHALLENGES = DATES.map((date) => createDailyChallenge(date, []));

describe('getChallengeType', () => {
  it('returns all 3 types within any 5 consecutive days', () => {
    const types = DATES.map(getChallengeType);
    const typeCounts = types
      .slice(4)
      .map((_, index) => new Set(types.slice(index, index + 5)).size);

    expect(new Set(typeCounts)).toEqual(new Set([3]));
  });
});

describe('createDailyChallenge', () => {
  it('returns the same challenge for the same date', () => {
    expect(DATES.map((date) => createDailyChallenge(date, []))).toEqual(CHALLENGES);
  });

  it('returns a different payload for every date of a year', () => {
    expect(new Set(CHALLENGES.map(({ payload }) => JSON.stringify(payload))).size).toBe(365);
  });

  it.each([
    ['no solves', []],
    ['fast solves', createSolves([9, 10, 11])],
  ])('gives a user with %s the fixed scramble of 2027-01-08', (_, solves) => {
    expect(createDailyChallenge('2027-01-08', solves).payload.scramble).toBe(
      "B2 R D' L' B' L2 D' L D' B2 D L2 B' L' F R2 B' D2 F' L",
    );
  });
});

describe('getChallengeQuestions', () => {
  it('returns questions from 5 different categories for a quiz', () => {
    const categoryCounts = CHALLENGES.filter(({ type }) => type === 'quiz')
      .map(getChallengeQuestions)
      .map((questions) => new Set(questions.map(({ category }) => category)).size);

    expect(new Set(categoryCounts)).toEqual(new Set([5]));
  });
});

describe('isUnderTarget', () => {
  it.each([
    [true, 19_999, 'none'],
    [false, 20_000, 'none'],
    [false, 19_000, 'plus2'],
    [false, 10_000, 'dnf'],
  ])('returns %s for %i ms with penalty %s and a 20 s target', (expected, timeMs, penalty) => {
    expect(isUnderTarget({ timeMs, penalty }, 20_000)).toBe(expected);
  });
});

describe('listPreviousDates', () => {
  it('starts at the day before date and crosses a leap day', () => {
    expect(listPreviousDates('2028-03-02', 3)).toEqual(['2028-03-01', '2028-02-29', '2028-02-28']);
  });
});

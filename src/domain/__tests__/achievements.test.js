import ACHIEVEMENTS from '../../content/achievements.json';
import { updateAchievementProgress } from '../achievements';

const FIRST_TIMESTAMP = '2027-01-08T10:00:00.000Z';
const SECOND_TIMESTAMP = '2027-01-09T10:00:00.000Z';

const listDistinctValues = (field) => [...new Set(ACHIEVEMENTS.map((record) => record[field]))];

it.each(['id', 'name', 'icon'])('has 29 achievements, each with its own %s', (field) => {
  expect(ACHIEVEMENTS).toHaveLength(29);
  expect(listDistinctValues(field)).toHaveLength(29);
});

it('has the six categories', () => {
  expect(listDistinctValues('category')).toEqual([
    'learning',
    'solving',
    'practice',
    'quiz',
    'streak',
    'mastery',
  ]);
});

it('leaves an achievement locked below its target', () => {
  const progressById = updateAchievementProgress({}, { favoriteCount: 4 }, FIRST_TIMESTAMP);
  expect(progressById['five-favorites']).toMatchObject({ value: 4, unlockedAt: null });
});

it.each([0, 6])('keeps an unlock and its timestamp when the metric becomes %i', (favoriteCount) => {
  const unlocked = updateAchievementProgress({}, { favoriteCount: 5 }, FIRST_TIMESTAMP);
  const progressById = updateAchievementProgress(unlocked, { favoriteCount }, SECOND_TIMESTAMP);
  expect(progressById['five-favorites']).toMatchObject({ value: 5, unlockedAt: FIRST_TIMESTAMP });
});

import { getLevel, getLevelProgress, getRank } from '../xp';

it.each([
  [0, 1],
  [99, 1],
  [100, 2],
  [299, 2],
  [300, 3],
  [999, 4],
  [1000, 5],
  [18_999, 19],
  [19_000, 20],
  [1_000_000, 20],
])('maps %i XP to level %i', (xp, expectedLevel) => {
  expect(getLevel(xp)).toBe(expectedLevel);
});

it.each([
  [1, 'Cube Cadet'],
  [4, 'Cube Cadet'],
  [5, 'Layer Builder'],
  [10, 'Algorithm Ace'],
  [19, 'Speed Solver'],
  [20, 'Cube Master'],
])('names level %i %s', (level, expectedName) => {
  expect(getRank(level).name).toBe(expectedName);
});

it('measures progress from the start of the current level', () => {
  expect(getLevelProgress(150)).toMatchObject({ level: 2, fraction: 0.25, remainingXp: 150 });
});

it('reports full progress at the top level', () => {
  expect(getLevelProgress(25_000)).toMatchObject({ level: 20, fraction: 1, remainingXp: 0 });
});

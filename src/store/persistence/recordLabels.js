import { getSliceName } from './records';

const LABELS_BY_SLICE = {
  profile: 'XP and settings',
  entitlement: 'premium status',
  counters: 'achievements',
  achievementProgress: 'achievements',
  finishedQuizCategories: 'achievements',
  solver: 'entered cube',
  solverRuns: 'solutions',
  timer: 'timer sessions',
  solves: 'solves',
  drillSolves: 'drill times',
  favorites: 'Favorites',
  lessonProgress: 'lessons',
  dailyChallenges: 'daily challenges',
  quizAttempts: 'quiz answers',
};

/** Returns what the user would call the records, such as `solves, lessons`. */
export const describeRecords = (recordNames) => {
  const labels = recordNames.map((name) => LABELS_BY_SLICE[getSliceName(name)] ?? 'other data');
  return [...new Set(labels)].join(', ');
};

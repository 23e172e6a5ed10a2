import ACHIEVEMENTS from '../../content/achievements.json';

export const ACHIEVEMENT_GROUPS = [
  { category: 'learning', title: 'Learning', color: 'info' },
  { category: 'solving', title: 'Solving', color: 'success' },
  { category: 'practice', title: 'Practice', color: 'danger' },
  { category: 'quiz', title: 'Quiz', color: 'foreground' },
  { category: 'streak', title: 'Streak', color: 'streak' },
  { category: 'mastery', title: 'Mastery', color: 'primary' },
].map((group) => ({
  ...group,
  achievements: ACHIEVEMENTS.filter(({ category }) => category === group.category),
}));

export const getAchievementGroup = (achievement) =>
  ACHIEVEMENT_GROUPS.find(({ category }) => category === achievement.category);

import ACHIEVEMENTS from '../content/achievements.json';

/**
 * Raises each achievement's value to its metric, capped at its target, so an unlock is permanent.
 * Returns `progressById` itself when no value rises.
 */
export const updateAchievementProgress = (progressById, metrics, timestamp) => {
  const updates = {};
  for (const { id, metric, target } of ACHIEVEMENTS) {
    const value = Math.min(metrics[metric], target);
    if (value > (progressById[id]?.value ?? 0)) {
      updates[id] = { achievementId: id, value, unlockedAt: value === target ? timestamp : null };
    }
  }
  return Object.keys(updates).length === 0 ? progressById : { ...progressById, ...updates };
};

export const getUnlockedAchievements = (progressById) =>
  ACHIEVEMENTS.filter(({ id }) => progressById[id]?.unlockedAt);

export const findNewUnlocks = (previousProgressById, progressById) =>
  getUnlockedAchievements(progressById).filter(({ id }) => !previousProgressById[id]?.unlockedAt);

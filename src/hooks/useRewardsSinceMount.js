import { useState } from 'react';
import { useSelector } from '../contexts/StoreContext';
import { findNewUnlocks } from '../domain/achievements';
import { selectAchievementProgress, selectXp } from '../store/selectors';

/** Returns the XP and the achievements earned since the calling component mounted. */
export const useRewardsSinceMount = () => {
  const xp = useSelector(selectXp);
  const achievementProgress = useSelector(selectAchievementProgress);
  const [initialValues] = useState({ xp, achievementProgress });

  return {
    xpGained: xp - initialValues.xp,
    achievements: findNewUnlocks(initialValues.achievementProgress, achievementProgress),
  };
};

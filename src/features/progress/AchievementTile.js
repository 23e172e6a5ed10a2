import { memo } from 'react';
import AppText from '../../components/AppText';
import Touchable from '../../components/Touchable';
import { tw } from '../../utils/tw';
import AchievementRing from './AchievementRing';
import { useAchievementProgress } from './useAchievementProgress';

const AchievementTile = ({ achievement, onSelect }) => {
  const { fraction, progressText, unlockedAt } = useAchievementProgress(achievement);

  return (
    <Touchable
      aria-label={`${achievement.name}, ${unlockedAt ? 'unlocked' : progressText}`}
      accessibilityHint={achievement.description}
      onPress={() => onSelect(achievement)}
      style={tw`w-[33.3%] items-center gap-1.5 px-1 py-2`}
    >
      <AchievementRing achievement={achievement} fraction={fraction} size={60} />
      <AppText
        variant="label"
        color={unlockedAt ? 'foreground' : 'muted'}
        style={tw`text-center text-[12px] leading-[16px]`}
      >
        {achievement.name}
      </AppText>
    </Touchable>
  );
};

export default memo(AchievementTile);

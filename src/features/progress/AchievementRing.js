import { View } from 'react-native';
import Icon from '../../components/Icon';
import ProgressRing from '../../components/ProgressRing';
import { tw } from '../../utils/tw';
import { getAchievementGroup } from './achievementGroups';

const AchievementRing = ({ achievement, fraction, size }) => {
  const { color } = getAchievementGroup(achievement);
  const isComplete = fraction >= 1;

  return (
    <ProgressRing fraction={fraction} size={size} color={color}>
      <View
        style={tw.style(
          'h-3/4 w-3/4 items-center justify-center rounded-full',
          isComplete && `bg-${color}`,
        )}
      >
        <Icon
          name={achievement.icon}
          size={size * 0.43}
          color={isComplete ? 'background' : 'muted'}
        />
      </View>
    </ProgressRing>
  );
};

export default AchievementRing;

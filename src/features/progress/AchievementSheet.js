import { format } from 'date-fns/format';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import BottomSheet from '../../components/BottomSheet';
import { tw } from '../../utils/tw';
import AchievementRing from './AchievementRing';
import { useAchievementProgress } from './useAchievementProgress';

const AchievementSheet = ({ achievement, onClose }) => {
  const { fraction, progressText, unlockedAt } = useAchievementProgress(achievement);

  return (
    <BottomSheet title={achievement.name} onClose={onClose}>
      <View style={tw`flex-row items-center gap-4 pb-4`}>
        <AchievementRing achievement={achievement} fraction={fraction} size={88} />
        <View style={tw`flex-1 gap-1`}>
          <AppText>{achievement.description}</AppText>
          <AppText variant="label" color={unlockedAt ? 'success' : 'muted'}>
            {unlockedAt ? `Unlocked ${format(unlockedAt, 'd MMM yyyy')}` : progressText}
          </AppText>
        </View>
      </View>
    </BottomSheet>
  );
};

export default AchievementSheet;

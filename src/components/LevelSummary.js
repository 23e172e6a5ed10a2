import { View } from 'react-native';
import { useSelector } from '../contexts/StoreContext';
import { selectLevelProgress } from '../store/selectors';
import { formatNumber } from '../utils/formatCount';
import { tw } from '../utils/tw';
import AppText from './AppText';
import LevelBadge from './LevelBadge';
import ProgressBar from './ProgressBar';

const LevelSummary = () => {
  const { xp, level, rankName, fraction, remainingXp } = useSelector(selectLevelProgress);
  const xpText = `${formatNumber(xp)} XP`;
  const nextLevelText =
    remainingXp === 0 ? 'Top level' : `${formatNumber(remainingXp)} to level ${level + 1}`;

  return (
    <View
      accessible
      aria-label={`Level ${level}, ${rankName}, ${xpText}. ${nextLevelText}`}
      style={tw`flex-row items-center gap-3`}
    >
      <LevelBadge level={level} size={52} />
      <View style={tw`flex-1 gap-1.5`}>
        <View style={tw`flex-row flex-wrap items-baseline justify-between gap-x-2`}>
          <AppText variant="heading">{rankName}</AppText>
          <AppText variant="caption" color="muted">
            Level {level}
          </AppText>
        </View>
        <ProgressBar label="Progress to the next level" fraction={fraction} />
        <View style={tw`flex-row flex-wrap justify-between gap-x-2`}>
          <AppText variant="caption" color="primary" style={tw`font-strong`}>
            {xpText}
          </AppText>
          <AppText variant="caption" color="muted">
            {nextLevelText}
          </AppText>
        </View>
      </View>
    </View>
  );
};

export default LevelSummary;

import { View } from 'react-native';
import AppText from '../../components/AppText';
import LevelBadge from '../../components/LevelBadge';
import { useSelector } from '../../contexts/StoreContext';
import { getRank, RANKS } from '../../domain/xp';
import { selectLevelProgress } from '../../store/selectors';
import { tw } from '../../utils/tw';

const selectLevel = (state) => selectLevelProgress(state).level;

/** Returns how far `level` is from the rank before `rankIndex` to that rank, from 0 to 100. */
const getSegmentPercentage = (level, rankIndex) => {
  const startLevel = RANKS[rankIndex - 1].level;
  const fraction = (level - startLevel) / (RANKS[rankIndex].level - startLevel);
  return 100 * Math.min(1, Math.max(0, fraction));
};

const LevelPath = () => {
  const level = useSelector(selectLevel);

  return (
    <View style={tw`-mx-3.5 flex-row border-t border-border pt-3`}>
      <View style={[tw`absolute top-[26px] h-1 flex-row bg-raised`, { left: '10%', right: '10%' }]}>
        {RANKS.slice(1).map((rank, index) => (
          <View key={rank.level} style={tw`flex-1`}>
            <View
              style={[tw`h-1 bg-primary`, { width: `${getSegmentPercentage(level, index + 1)}%` }]}
            />
          </View>
        ))}
      </View>
      {RANKS.map((rank) => (
        <View
          key={rank.level}
          accessible
          aria-label={`${rank.name}: ${rank.level <= level ? 'reached' : 'starts'} at level ${rank.level}`}
          style={tw`flex-1 items-center gap-1`}
        >
          <LevelBadge level={rank.level} size={32} isReached={rank.level <= level} />
          {/* Five names fill 320 points, so they do not follow the system font scale. */}
          <AppText
            color={rank === getRank(level) ? 'foreground' : 'muted'}
            allowFontScaling={false}
            style={tw`text-center text-[11px] leading-[14px]`}
          >
            {rank.name.replace(' ', '\n')}
          </AppText>
        </View>
      ))}
    </View>
  );
};

export default LevelPath;

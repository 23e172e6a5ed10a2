import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import Icon from '../../components/Icon';
import { COLORS, tw } from '../../utils/tw';
import { getAchievementGroup } from './achievementGroups';

const RING = { cx: 50, cy: 50, r: 46, fill: 'none', strokeWidth: 7 };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

/** The ring fills clockwise with `fraction`; at 1 the center fills too. */
const AchievementRing = ({ achievement, fraction, size }) => {
  const color = COLORS[getAchievementGroup(achievement).color];
  const isComplete = fraction >= 1;

  return (
    <View style={[tw`items-center justify-center`, { width: size, height: size }]}>
      <Svg width={size} height={size} viewBox="0 0 100 100" style={tw`absolute`}>
        <Circle {...RING} stroke={COLORS.raised} />
        {fraction > 0 && (
          <Circle
            {...RING}
            stroke={color}
            strokeLinecap="round"
            strokeDasharray={`${fraction * CIRCUMFERENCE} ${CIRCUMFERENCE}`}
            transform="rotate(-90 50 50)"
          />
        )}
        {isComplete && <Circle cx={50} cy={50} r={37} fill={color} />}
      </Svg>
      <Icon
        name={achievement.icon}
        size={size * 0.43}
        color={isComplete ? 'background' : 'muted'}
      />
    </View>
  );
};

export default AchievementRing;

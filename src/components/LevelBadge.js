import { View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';
import { COLORS, tw } from '../utils/tw';
import AppText from './AppText';

const CUBE_SILHOUETTE_POINTS = '50,6 88,28 88,72 50,94 12,72 12,28';

/** The level inside the silhouette of a cube. The enclosing view carries the accessible label. */
const LevelBadge = ({ level, size, isReached = true }) => (
  <View aria-hidden style={[tw`items-center justify-center`, { width: size, height: size }]}>
    <Svg width={size} height={size} viewBox="0 0 100 100" style={tw`absolute`}>
      <Polygon
        points={CUBE_SILHOUETTE_POINTS}
        fill={isReached ? COLORS.primary : COLORS.raised}
        stroke={isReached ? COLORS.primary : COLORS.raised}
        strokeWidth={12}
        strokeLinejoin="round"
      />
    </Svg>
    <AppText
      variant="heading"
      color={isReached ? 'background' : 'muted'}
      allowFontScaling={false}
      style={{ fontSize: size * 0.42, lineHeight: size * 0.6 }}
    >
      {level}
    </AppText>
  </View>
);

export default LevelBadge;

import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { COLORS, tw } from '../utils/tw';

const RING = { cx: 50, cy: 50, r: 46, fill: 'none', strokeWidth: 7 };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

/** Fills clockwise as `fraction` goes from 0 to 1, around `children`. `color` is a token name. */
const ProgressRing = ({ fraction, size, color = 'primary', children }) => (
  <View style={[tw`items-center justify-center`, { width: size, height: size }]}>
    <Svg width={size} height={size} viewBox="0 0 100 100" style={tw`absolute`}>
      <Circle {...RING} stroke={COLORS.raised} />
      {fraction > 0 && (
        <Circle
          {...RING}
          stroke={COLORS[color]}
          strokeLinecap="round"
          strokeDasharray={`${fraction * CIRCUMFERENCE} ${CIRCUMFERENCE}`}
          transform="rotate(-90 50 50)"
        />
      )}
    </Svg>
    {children}
  </View>
);

export default ProgressRing;

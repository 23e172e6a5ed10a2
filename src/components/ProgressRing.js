import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { COLORS, tw } from '../utils/tw';

const THICKNESS_RATIO = 0.07;

const RingArc = ({ fraction, size, thickness, color }) => {
  const center = size / 2;
  const radius = center - thickness / 2;
  const circumference = 2 * Math.PI * radius;

  return (
    <Svg width={size} height={size} style={tw`absolute`}>
      <Circle
        cx={center}
        cy={center}
        r={radius}
        fill="none"
        stroke={COLORS[color]}
        strokeWidth={thickness}
        strokeLinecap="round"
        strokeDasharray={`${fraction * circumference} ${circumference}`}
        transform={`rotate(-90 ${center} ${center})`}
      />
    </Svg>
  );
};

/** Fills clockwise as `fraction` goes from 0 to 1, around `children`. `color` is a token name. */
const ProgressRing = ({ fraction, size, color = 'primary', children }) => {
  const thickness = Math.round(size * THICKNESS_RATIO);
  const isFull = fraction >= 1;

  return (
    <View style={[tw`items-center justify-center`, { width: size, height: size }]}>
      {/* Android allocates a bitmap for each Svg, so an empty or full ring is only a border. */}
      <View
        style={[
          tw`absolute inset-0 rounded-full`,
          { borderWidth: thickness, borderColor: COLORS[isFull ? color : 'raised'] },
        ]}
      />
      {fraction > 0 && !isFull && (
        <RingArc fraction={fraction} size={size} thickness={thickness} color={color} />
      )}
      {children}
    </View>
  );
};

export default ProgressRing;

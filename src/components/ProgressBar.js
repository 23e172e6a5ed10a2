import { View } from 'react-native';
import { tw } from '../utils/tw';

/** `fraction` is between 0 and 1. */
const ProgressBar = ({ label, fraction, color = 'primary', style }) => {
  const percentage = Math.round(fraction * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[tw`h-2 overflow-hidden rounded-full bg-raised`, style]}
    >
      <View style={[tw.style(`h-full rounded-full bg-${color}`), { width: `${percentage}%` }]} />
    </View>
  );
};

export default ProgressBar;

import Slider from '@react-native-community/slider';
import { View } from 'react-native';
import { COLORS, tw } from '../utils/tw';
import AppText from './AppText';

const MIN_SPEED = 0.25;
const MAX_SPEED = 2;
const SPEED_STEP = 0.25;

export const SpeedLabel = ({ value, style }) => (
  <AppText
    aria-hidden
    variant="mono"
    color="muted"
    style={[tw`min-w-11 text-right text-[14px] leading-[18px]`, style]}
  >
    {value}×
  </AppText>
);

/** With `isLabelHidden`, the parent places the SpeedLabel. */
const SpeedSlider = ({ value, onChange, isLabelHidden = false, style }) => (
  <View style={[tw`flex-row items-center gap-2`, style]}>
    <Slider
      // Slider passes its props straight to a native view, which does not read aria-* props.
      accessibilityLabel="Animation speed"
      accessibilityValue={{ text: `${value} times normal speed` }}
      minimumValue={MIN_SPEED}
      maximumValue={MAX_SPEED}
      step={SPEED_STEP}
      value={value}
      onValueChange={onChange}
      tapToSeek
      minimumTrackTintColor={COLORS.primary}
      maximumTrackTintColor={COLORS.muted}
      thumbTintColor={COLORS.foreground}
      style={tw`h-11 flex-1`}
    />
    {!isLabelHidden && <SpeedLabel value={value} />}
  </View>
);

export default SpeedSlider;

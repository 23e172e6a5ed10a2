import { View } from 'react-native';
import { tw } from '../utils/tw';
import Chip from './Chip';

/** `options` are `{ value, label, icon? }`. */
const SegmentedControl = ({ label, options, value, onChange }) => (
  <View
    role="radiogroup"
    aria-label={label}
    style={tw`flex-row rounded-xl border border-border bg-surface`}
  >
    {options.map((option) => (
      <Chip
        key={option.value}
        role="radio"
        label={option.label}
        icon={option.icon}
        isSelected={option.value === value}
        onPress={() => onChange(option.value)}
        style={tw`flex-1 rounded-[11px] border-0 px-1`}
      />
    ))}
  </View>
);

export default SegmentedControl;

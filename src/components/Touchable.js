import { Pressable } from 'react-native';
import { tw } from '../utils/tw';

/** Base of every control: a 44-point minimum target that dims while pressed or disabled. */
const Touchable = ({ role = 'button', disabled = false, style, ...pressableProps }) => (
  <Pressable
    role={role}
    disabled={disabled}
    style={({ pressed }) => [
      tw`min-h-11 min-w-11`,
      style,
      pressed && tw`opacity-70`,
      disabled && tw`opacity-40`,
    ]}
    {...pressableProps}
  />
);

export default Touchable;

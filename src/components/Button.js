import { ActivityIndicator } from 'react-native';
import { COLORS, tw } from '../utils/tw';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const VARIANTS = {
  primary: { classNames: 'bg-primary', color: 'background' },
  secondary: { classNames: 'bg-raised', color: 'foreground' },
  danger: { classNames: 'bg-danger', color: 'background' },
  text: { classNames: 'min-h-11 px-2', color: 'primary' },
};

const Button = ({
  label,
  icon,
  variant = 'primary',
  isBusy = false,
  disabled = false,
  style,
  ...touchableProps
}) => {
  const { classNames, color } = VARIANTS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[
        tw`min-h-12 flex-row items-center justify-center gap-2 rounded-xl px-4 py-2`,
        tw.style(classNames),
        style,
      ]}
      {...touchableProps}
    >
      {isBusy && <ActivityIndicator color={COLORS[color]} />}
      {!isBusy && icon && <Icon name={icon} size={20} color={color} />}
      <AppText variant="label" color={color} style={tw`shrink text-center`}>
        {label}
      </AppText>
    </Touchable>
  );
};

export default Button;

import { tw } from '../utils/tw';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

// Chips share one row, which leaves their labels little room to grow.
const MAX_FONT_SCALE = 1.1;

/** A toggle. Pass `role="radio"` when the chips of a row exclude each other. */
const Chip = ({ label, icon, isSelected, color = 'primary', style, ...touchableProps }) => {
  const contentColor = isSelected ? 'background' : 'foreground';

  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isSelected}
      style={[
        tw`flex-row items-center justify-center gap-1.5 rounded-full border px-4`,
        isSelected ? tw.style(`border-${color} bg-${color}`) : tw`border-border bg-surface`,
        style,
      ]}
      {...touchableProps}
    >
      {icon && <Icon name={icon} size={18} color={contentColor} />}
      <AppText
        variant="label"
        color={contentColor}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={tw`shrink text-[14px]`}
      >
        {label}
      </AppText>
    </Touchable>
  );
};

export default Chip;

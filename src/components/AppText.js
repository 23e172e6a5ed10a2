import { Text } from 'react-native';
import { tw } from '../utils/tw';

export const MAX_FONT_SCALE = 1.5;

const CLASS_NAMES_BY_VARIANT = {
  display: 'font-display text-[40px] leading-[48px]',
  title: 'font-display text-[26px] leading-[32px]',
  heading: 'font-display text-[18px] leading-[24px]',
  label: 'font-strong text-[15px] leading-[20px]',
  body: 'font-regular text-[15px] leading-[22px]',
  caption: 'font-regular text-[13px] leading-[18px]',
  overline: 'font-strong text-[12px] leading-[16px] uppercase tracking-wider',
  mono: 'font-mono text-[15px] leading-[22px]',
};

/** `color` is a token name from tailwind.config.js. */
const AppText = ({ variant = 'body', color = 'foreground', style, ...textProps }) => (
  <Text
    maxFontSizeMultiplier={MAX_FONT_SCALE}
    style={[tw.style(CLASS_NAMES_BY_VARIANT[variant], `text-${color}`), style]}
    {...textProps}
  />
);

export default AppText;

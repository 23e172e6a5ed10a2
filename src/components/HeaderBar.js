import { View } from 'react-native';
import { tw } from '../utils/tw';
import AppText from './AppText';
import IconButton from './IconButton';

const SINGLE_LINE_PROPS = {
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
  maxFontSizeMultiplier: 1.1,
};

/** Shows a back button and a smaller title when `onBack` is set. */
const HeaderBar = ({ title, subtitle, actions, onBack }) => (
  <View style={tw.style('min-h-[52px] flex-row items-center pr-2', onBack ? 'pl-1' : 'pl-4')}>
    {onBack && <IconButton icon="arrow-left" label="Go back" onPress={onBack} />}
    <View style={tw`flex-1 pr-2`}>
      <AppText role="heading" variant={onBack ? 'heading' : 'title'} {...SINGLE_LINE_PROPS}>
        {title}
      </AppText>
      {subtitle && (
        <AppText variant="caption" color="muted" {...SINGLE_LINE_PROPS}>
          {subtitle}
        </AppText>
      )}
    </View>
    {actions}
  </View>
);

export default HeaderBar;

import { View } from 'react-native';
import { tw } from '../utils/tw';
import AppText from './AppText';
import IconButton from './IconButton';

/** Shows a back button and a smaller title when `onBack` is set. */
const HeaderBar = ({ title, subtitle, actions, onBack }) => (
  <View style={tw.style('min-h-[52px] flex-row items-center pr-2', onBack ? 'pl-1' : 'pl-4')}>
    {onBack && <IconButton icon="arrow-left" label="Go back" onPress={onBack} />}
    <View style={tw`flex-1 pr-2`}>
      <AppText role="heading" variant={onBack ? 'heading' : 'title'} numberOfLines={1}>
        {title}
      </AppText>
      {subtitle && (
        <AppText variant="caption" color="muted" numberOfLines={1}>
          {subtitle}
        </AppText>
      )}
    </View>
    {actions}
  </View>
);

export default HeaderBar;

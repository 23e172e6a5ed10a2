import { View } from 'react-native';
import { tw } from '../utils/tw';
import AppText from './AppText';
import Icon from './Icon';

const Badge = ({ label, icon, color = 'primary', style }) => (
  <View
    style={[
      tw.style(`flex-row items-center gap-1 self-start rounded-full px-2 py-0.5 bg-${color}`),
      style,
    ]}
  >
    {icon && <Icon name={icon} size={13} color="background" />}
    <AppText variant="label" color="background" style={tw`text-[12px] leading-[16px]`}>
      {label}
    </AppText>
  </View>
);

export default Badge;

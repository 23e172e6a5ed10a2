import { View } from 'react-native';
import { tw } from '../utils/tw';
import Icon from './Icon';

const IconTile = ({ icon, color = 'primary' }) => (
  <View style={tw.style(`h-[52px] w-[52px] items-center justify-center rounded-xl bg-${color}`)}>
    <Icon name={icon} size={28} color="background" />
  </View>
);

export default IconTile;

import { View } from 'react-native';
import { tw } from '../src/utils/tw';

/** Occupies the height of a standard mobile banner. */
const BlankAdBanner = () => (
  <View accessible aria-label="Advertisement" style={tw`h-[50px] rounded-lg bg-surface`} />
);

export default BlankAdBanner;

import { ActivityIndicator, View } from 'react-native';
import { COLORS, tw } from '../utils/tw';
import AppText from './AppText';

const LoadingState = ({ message }) => (
  <View accessible aria-busy style={tw`grow items-center justify-center gap-3 p-8`}>
    <ActivityIndicator size="large" color={COLORS.primary} />
    <AppText color="muted" style={tw`text-center`}>
      {message}
    </AppText>
  </View>
);

export default LoadingState;

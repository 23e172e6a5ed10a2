import { View } from 'react-native';
import { tw } from '../utils/tw';
import AppText from './AppText';

/** A centered title and message, shown under a picture. */
const Headline = ({ title, message }) => (
  <View style={tw`mt-1 gap-1`}>
    <AppText role="heading" variant="title" style={tw`text-center`}>
      {title}
    </AppText>
    <AppText color="muted" style={tw`text-center`}>
      {message}
    </AppText>
  </View>
);

export default Headline;

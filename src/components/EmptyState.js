import { View } from 'react-native';
import { tw } from '../utils/tw';
import AppText from './AppText';
import Icon from './Icon';

/** `message` says what to do next; `children` hold the action, if there is one. */
const EmptyState = ({ icon, title, message, children }) => (
  <View style={tw`grow items-center justify-center gap-2 px-4 py-8`}>
    <View style={tw`mb-1 h-16 w-16 items-center justify-center rounded-full bg-raised`}>
      <Icon name={icon} size={32} color="muted" />
    </View>
    <AppText variant="heading" style={tw`text-center`}>
      {title}
    </AppText>
    <AppText color="muted" style={tw`mb-2 text-center`}>
      {message}
    </AppText>
    {children}
  </View>
);

export default EmptyState;

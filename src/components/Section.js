import { View } from 'react-native';
import { tw } from '../utils/tw';
import AppText from './AppText';

/** A titled group. `detail` is short text at the trailing edge of the title. */
const Section = ({ title, detail, children }) => (
  <View style={tw`mt-2 gap-2`}>
    <View style={tw`flex-row justify-between gap-3`}>
      <AppText role="heading" variant="overline" color="muted" style={tw`shrink`}>
        {title}
      </AppText>
      {detail && (
        <AppText variant="overline" color="muted">
          {detail}
        </AppText>
      )}
    </View>
    {children}
  </View>
);

export default Section;

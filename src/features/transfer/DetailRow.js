import { View } from 'react-native';
import AppText from '../../components/AppText';
import { tw } from '../../utils/tw';

/** A line of a card. A `value` that does not fit beside `label` moves under it. */
const DetailRow = ({ label, value }) => (
  <View
    accessible
    aria-label={`${label}: ${value}`}
    style={tw`flex-row flex-wrap items-center justify-between gap-x-3 border-t border-border pt-2.5`}
  >
    <AppText variant="label">{label}</AppText>
    <AppText variant="caption" color="muted">
      {value}
    </AppText>
  </View>
);

export default DetailRow;

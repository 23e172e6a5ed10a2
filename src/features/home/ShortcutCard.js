import { View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import { tw } from '../../utils/tw';

/** `children` are the illustration above the title. */
const ShortcutCard = ({ title, description, onPress, children }) => (
  <Card
    aria-label={title}
    accessibilityHint={description}
    onPress={onPress}
    style={tw`flex-1 p-1.5`}
  >
    <View aria-hidden style={tw`h-28 items-center justify-center rounded-lg bg-background px-1`}>
      {children}
    </View>
    <View style={tw`gap-0.5 p-2`}>
      <AppText variant="label">{title}</AppText>
      <AppText variant="caption" color="muted">
        {description}
      </AppText>
    </View>
  </Card>
);

export default ShortcutCard;

import { View } from 'react-native';
import { tw } from '../utils/tw';
import AppText from './AppText';
import Card from './Card';
import Icon from './Icon';
import IconTile from './IconTile';

/** A card that opens another screen. `children` render under the description. */
const NavigationCard = ({ icon, color, title, description, children, style, ...cardProps }) => (
  <Card
    aria-label={title}
    accessibilityHint={description}
    style={[tw`flex-row items-center gap-3`, style]}
    {...cardProps}
  >
    <IconTile icon={icon} color={color} />
    <View style={tw`flex-1 gap-0.5`}>
      <AppText variant="heading">{title}</AppText>
      <AppText variant="caption" color="muted">
        {description}
      </AppText>
      {children}
    </View>
    <Icon name="chevron-right" color="muted" />
  </Card>
);

export default NavigationCard;

import AppText from '../../components/AppText';
import Card from '../../components/Card';
import IconTile from '../../components/IconTile';
import { tw } from '../../utils/tw';

const ShortcutCard = ({ icon, color, title, description, onPress }) => (
  <Card aria-label={title} accessibilityHint={description} onPress={onPress} style={tw`flex-1`}>
    <IconTile icon={icon} color={color} />
    <AppText variant="label" style={tw`mt-3`}>
      {title}
    </AppText>
    <AppText variant="caption" color="muted" style={tw`mt-0.5`}>
      {description}
    </AppText>
  </Card>
);

export default ShortcutCard;

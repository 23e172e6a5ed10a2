import { View } from 'react-native';
import { tw } from '../utils/tw';
import AppText from './AppText';
import Card from './Card';
import Icon from './Icon';

/** `children` render at the trailing edge; a pressable row without them shows a chevron. */
const ListRow = ({ icon, title, description, color, onPress, children, ...cardProps }) => (
  <Card
    onPress={onPress}
    aria-label={onPress && title}
    accessibilityHint={onPress && description}
    style={tw`min-h-14 flex-row items-center gap-3 py-2.5`}
    {...cardProps}
  >
    {icon && <Icon name={icon} color={color ?? 'muted'} />}
    <View style={tw`flex-1`}>
      <AppText variant="label" color={color}>
        {title}
      </AppText>
      {description && (
        <AppText variant="caption" color="muted">
          {description}
        </AppText>
      )}
    </View>
    {children ?? (onPress && <Icon name="chevron-right" color="muted" />)}
  </Card>
);

export default ListRow;

import { View } from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import { FACES } from '../../cube/facelets';
import { tw } from '../../utils/tw';

const ThemeOption = ({ theme, isSelected, isLocked, onPress }) => (
  <Touchable
    role="radio"
    aria-label={isLocked ? `${theme.name}, premium` : theme.name}
    aria-checked={isSelected}
    onPress={onPress}
    style={[
      tw`w-[33.3%] items-center gap-1.5 rounded-lg border py-2`,
      isSelected ? tw`border-primary bg-raised` : tw`border-transparent`,
    ]}
  >
    <View style={[tw`flex-row gap-0.5 rounded p-1`, { backgroundColor: theme.colors.body }]}>
      {[...FACES].map((face) => (
        <View
          key={face}
          style={[tw`h-4 w-2 rounded-sm`, { backgroundColor: theme.colors[face] }]}
        />
      ))}
    </View>
    <View style={tw`flex-row items-center gap-1`}>
      {isLocked && <Icon name="lock" size={12} color="muted" />}
      <AppText variant="caption" numberOfLines={1} maxFontSizeMultiplier={1.15} style={tw`shrink`}>
        {theme.name}
      </AppText>
    </View>
  </Touchable>
);

export default ThemeOption;

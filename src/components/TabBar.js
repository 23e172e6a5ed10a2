import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { tw } from '../utils/tw';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

// iOS maps the `tablist` role to no accessibility trait.
const CONTAINER_ROLE_PROPS =
  Platform.OS === 'ios' ? { accessibilityRole: 'tabbar' } : { role: 'tablist' };

/** `tabs` are `{ name, icon }`. */
const TabBar = ({ tabs, selectedIndex, onSelect }) => {
  const insets = useSafeAreaInsets();

  return (
    <View
      {...CONTAINER_ROLE_PROPS}
      collapsable={false}
      style={[
        tw`flex-row border-t border-border bg-surface pr-1`,
        { paddingBottom: insets.bottom },
      ]}
    >
      {tabs.map(({ name, icon }, index) => {
        const color = index === selectedIndex ? 'primary' : 'muted';

        return (
          <Touchable
            key={name}
            role="tab"
            aria-label={name}
            aria-selected={index === selectedIndex}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={name}
            onPress={() => onSelect(name)}
            style={tw`h-[52px] grow items-center justify-center gap-0.5`}
          >
            <Icon name={icon} color={color} />
            {/* Seven labels fill 320 points, so they do not follow the system font scale. */}
            <AppText
              variant="label"
              color={color}
              allowFontScaling={false}
              style={tw`text-[10px] leading-[12px] tracking-[-0.35px]`}
            >
              {name}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
};

export default TabBar;

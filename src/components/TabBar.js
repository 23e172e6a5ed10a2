import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsImmersive } from '../contexts/ImmersiveModeContext';
import { tw } from '../utils/tw';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

// iOS maps the `tablist` role to no accessibility trait.
const CONTAINER_ROLE_PROPS =
  Platform.OS === 'ios' ? { accessibilityRole: 'tabbar' } : { role: 'tablist' };

/** Selects on touch down, ahead of the release. A screen reader or a keyboard sends only `onPress`. */
const TabButton = ({ name, icon, isSelected, onSelect }) => {
  const color = isSelected ? 'primary' : 'muted';
  const selectTab = () => {
    if (!isSelected) onSelect(name);
  };

  return (
    <Touchable
      role="tab"
      aria-label={name}
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={name}
      delayPressIn={0}
      onPressIn={selectTab}
      onPress={selectTab}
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
};

/** `tabs` are `{ name, icon }`. */
const TabBar = ({ tabs, selectedIndex, onSelect }) => {
  const insets = useSafeAreaInsets();
  const isImmersive = useIsImmersive();

  return (
    <View
      {...CONTAINER_ROLE_PROPS}
      aria-hidden={isImmersive}
      collapsable={false}
      style={[
        tw`flex-row border-t border-border bg-surface pr-1`,
        { paddingBottom: insets.bottom },
      ]}
    >
      {tabs.map(({ name, icon }, index) => (
        <TabButton
          key={name}
          name={name}
          icon={icon}
          isSelected={index === selectedIndex}
          onSelect={onSelect}
        />
      ))}
    </View>
  );
};

export default TabBar;

import { createNavigatorFactory, TabRouter, useNavigationBuilder } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { Screen as NativeScreen, ScreenContainer } from 'react-native-screens';
import { useIsImmersive } from '../contexts/ImmersiveModeContext';
import { tw } from '../utils/tw';
import TabBar from './TabBar';

/** Mounts a tab when it is first focused and keeps it mounted, so that its state persists. */
const TabNavigator = ({ children }) => {
  const { state, descriptors, navigation, render } = useNavigationBuilder(TabRouter, { children });
  const isImmersive = useIsImmersive();
  const focusedKey = state.routes[state.index].key;
  const [mountedKeys, setMountedKeys] = useState([focusedKey]);

  if (!mountedKeys.includes(focusedKey)) {
    setMountedKeys([...mountedKeys, focusedKey]);
  }

  const tabs = state.routes.map(({ key, name }) => ({ name, ...descriptors[key].options }));

  return render(
    <View style={tw`flex-1`}>
      <ScreenContainer style={tw`flex-1`}>
        {mountedKeys.map((key) => (
          <NativeScreen
            key={key}
            enabled
            activityState={key === focusedKey ? 2 : 0}
            style={tw`absolute inset-0`}
          >
            {descriptors[key].render()}
          </NativeScreen>
        ))}
      </ScreenContainer>
      {!isImmersive && (
        <TabBar tabs={tabs} selectedIndex={state.index} onSelect={navigation.navigate} />
      )}
    </View>,
  );
};

export const createTabNavigator = createNavigatorFactory(TabNavigator);

import { createNavigatorFactory, TabRouter, useNavigationBuilder } from '@react-navigation/native';
import { View } from 'react-native';
import { Screen as NativeScreen, ScreenContainer } from 'react-native-screens';
import { useIsImmersive } from '../contexts/ImmersiveModeContext';
import { useMountedTabKeys } from '../hooks/useMountedTabKeys';
import { tw } from '../utils/tw';
import TabBar from './TabBar';

/** Keeps hidden tabs mounted, so that their state persists. */
const TabNavigator = ({ children }) => {
  const { state, descriptors, navigation, render } = useNavigationBuilder(TabRouter, { children });
  const isImmersive = useIsImmersive();
  const focusedKey = state.routes[state.index].key;
  const mountedKeys = useMountedTabKeys(state);
  const tabs = state.routes.map(({ key, name }) => ({ name, ...descriptors[key].options }));

  return render(
    <View style={tw`flex-1`}>
      <ScreenContainer style={tw`flex-1`}>
        {mountedKeys.map((key) => (
          <NativeScreen
            key={key}
            enabled
            aria-hidden={key !== focusedKey}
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

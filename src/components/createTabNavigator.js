import { createNavigatorFactory, TabRouter, useNavigationBuilder } from '@react-navigation/native';
import { View } from 'react-native';
import { Screen as NativeScreen, ScreenContainer } from 'react-native-screens';
import { DeferredStoreProvider } from '../contexts/StoreContext';
import { useMountedTabKeys } from '../hooks/useMountedTabKeys';
import { tw } from '../utils/tw';
import TabBar from './TabBar';

const TabScreen = ({ descriptor, isSelected }) => (
  <NativeScreen
    enabled
    aria-hidden={!isSelected}
    activityState={isSelected ? 2 : 0}
    style={tw`absolute inset-0`}
  >
    <DeferredStoreProvider isDeferred={!isSelected}>{descriptor.render()}</DeferredStoreProvider>
  </NativeScreen>
);

/** Keeps hidden tabs mounted, so that their state persists. */
const TabNavigator = ({ children }) => {
  const { state, descriptors, navigation, render } = useNavigationBuilder(TabRouter, { children });
  const selectedKey = state.routes[state.index].key;
  const mountedKeys = useMountedTabKeys(state);
  const tabs = state.routes.map(({ key, name }) => ({ name, ...descriptors[key].options }));

  return render(
    <View style={tw`flex-1`}>
      <ScreenContainer style={tw`flex-1`}>
        {mountedKeys.map((key) => (
          <TabScreen key={key} descriptor={descriptors[key]} isSelected={key === selectedKey} />
        ))}
      </ScreenContainer>
      <TabBar tabs={tabs} selectedIndex={state.index} onSelect={navigation.navigate} />
    </View>,
  );
};

export const createTabNavigator = createNavigatorFactory(TabNavigator);

import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { createTabNavigator } from './components/createTabNavigator';
import { ROUTES } from './features/routes';
import { useReducedMotion } from './hooks/useReducedMotion';
import { COLORS } from './utils/tw';

const Stack = createNativeStackNavigator();
const Tab = createTabNavigator();

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: COLORS.background },
};

// The full-screen back swipe, on by default since iOS 26, takes drags from the cube and the slider.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

const Tabs = () => (
  <Tab.Navigator>
    {ROUTES.filter(({ tabIcon }) => tabIcon).map(({ name, component, tabIcon }) => (
      <Tab.Screen key={name} name={name} component={component} options={{ icon: tabIcon }} />
    ))}
  </Tab.Navigator>
);

const AppNavigator = ({ ref, onReady }) => {
  const animation = useReducedMotion() ? 'fade' : 'default';

  return (
    <NavigationContainer ref={ref} theme={NAVIGATION_THEME} onReady={onReady}>
      <Stack.Navigator screenOptions={{ ...SCREEN_OPTIONS, animation }}>
        <Stack.Screen name="Tabs" component={Tabs} />
        {ROUTES.filter(({ tabIcon }) => !tabIcon).map(({ name, component, options }) => (
          <Stack.Screen key={name} name={name} component={component} options={options} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
};

export default AppNavigator;

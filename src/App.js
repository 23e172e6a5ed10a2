import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { JetBrainsMono_600SemiBold } from '@expo-google-fonts/jetbrains-mono/600SemiBold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import AppNavigator from './AppNavigator';
import ErrorBoundary from './components/ErrorBoundary';
import ToastHost from './components/ToastHost';
import { ImmersiveModeProvider } from './contexts/ImmersiveModeContext';
import { ServicesContext } from './contexts/ServicesContext';
import { StoreProvider } from './contexts/StoreContext';
import { ToastProvider } from './contexts/ToastContext';
import EntitlementRefresher from './features/premium/EntitlementRefresher';
import { tw } from './utils/tw';

const FONTS = {
  Inter_400Regular,
  Inter_600SemiBold,
  Inter_800ExtraBold,
  JetBrainsMono_600SemiBold,
  ...MaterialCommunityIcons.font,
};

// By default the splash screen hides at the first native view, before the saved state has loaded.
SplashScreen.preventAutoHideAsync();

const App = ({ services, navigationRef }) => {
  const [areFontsLoaded, fontError] = useFonts(FONTS);

  if (!areFontsLoaded && !fontError) {
    return null;
  }

  const handleRenderError = (error) => {
    SplashScreen.hide();
    services.reportRenderError?.(error);
  };

  return (
    <GestureHandlerRootView style={tw`flex-1 bg-background`}>
      <StatusBar style="light" />
      <SafeAreaProvider>
        <ErrorBoundary onError={handleRenderError}>
          <ServicesContext value={services}>
            <ToastProvider>
              <StoreProvider>
                <EntitlementRefresher />
                <ImmersiveModeProvider>
                  <AppNavigator ref={navigationRef} onReady={SplashScreen.hide} />
                  <ToastHost />
                </ImmersiveModeProvider>
              </StoreProvider>
            </ToastProvider>
          </ServicesContext>
        </ErrorBoundary>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

export default App;

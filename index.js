import { registerRootComponent, requireNativeModule } from 'expo';
import appConfig from './app.json';
import App from './src/App';
import { createApiClient } from './src/services/apiClient';
import { reportRenderError, startCrashReporting } from './src/services/crashReporting';
import { deviceServices } from './src/services/deviceServices';
import EmptyAdBanner from './src/services/EmptyAdBanner';
import { createStoreBilling } from './src/services/storeBilling';

startCrashReporting({
  dsn: process.env.EXPO_PUBLIC_SENTRY_DSN,
  release: `quarterturn@${appConfig.expo.version}`,
});

const services = {
  ...deviceServices,
  api: createApiClient(process.env.EXPO_PUBLIC_API_URL),
  billing: createStoreBilling(requireNativeModule('StoreBilling')),
  AdBanner: EmptyAdBanner,
  reportRenderError,
};

registerRootComponent(() => <App services={services} />);

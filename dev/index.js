import { registerRootComponent } from 'expo';
import { Alert, NativeModules } from 'react-native';
import App from '../src/App';
import { deviceServices } from '../src/services/deviceServices';
import { createDevServices } from './devServices';
import { CHECKOUT_OUTCOMES } from './fakeBilling';

// Android shows the first three buttons only; dismissing the alert cancels.
const showCheckoutAlert = () =>
  new Promise((resolve) => {
    Alert.alert(
      'Test checkout',
      'Choose how this purchase ends.',
      CHECKOUT_OUTCOMES.map(({ outcome, label }) => ({
        text: label,
        onPress: () => resolve(outcome),
      })),
      { cancelable: true, onDismiss: () => resolve('cancelled') },
    );
  });

// Unlike Expo's `hostUri`, the bundle URL is set in a debug build as well as in Expo Go.
const { scriptURL } = NativeModules.SourceCode.getConstants();

const services = {
  ...deviceServices,
  ...createDevServices({
    hostname: new URL(scriptURL).hostname,
    apiUrl: process.env.EXPO_PUBLIC_API_URL,
    chooseOutcome: showCheckoutAlert,
  }),
};

registerRootComponent(() => <App services={services} />);

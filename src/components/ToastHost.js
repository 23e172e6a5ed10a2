import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsImmersive } from '../contexts/ImmersiveModeContext';
import { useToastQueue } from '../contexts/ToastContext';
import { tw } from '../utils/tw';
import Toast from './Toast';

/**
 * Shows the first queued toast, except in immersive mode. A toast with an action sits above the tab
 * bar, within thumb reach; any other sits at the top, clear of the primary button.
 */
const ToastHost = () => {
  const { currentToast, dismissToast } = useToastQueue();
  const isImmersive = useIsImmersive();
  const insets = useSafeAreaInsets();

  if (!currentToast || isImmersive) {
    return null;
  }

  const placement = currentToast.action
    ? { bottom: insets.bottom + 64 }
    : { top: insets.top + 4, pointerEvents: 'none' };

  return (
    <View style={[tw`absolute inset-x-3`, placement]}>
      <Toast key={currentToast.id} toast={currentToast} onDismiss={dismissToast} />
    </View>
  );
};

export default ToastHost;

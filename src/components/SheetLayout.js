import { KeyboardAvoidingView, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useImmersiveMode } from '../contexts/ImmersiveModeContext';
import { tw } from '../utils/tw';
import AppText from './AppText';
import IconButton from './IconButton';

/** A scrim and a bottom panel that stays above the keyboard. `footer` does not scroll. */
const SheetLayout = ({ title, onClose, onScrimPress = onClose, footer, children }) => {
  const insets = useSafeAreaInsets();
  useImmersiveMode();

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={tw`flex-1 bg-scrim/60`}
    >
      <Pressable
        aria-hidden
        accessible={false}
        onPress={onScrimPress}
        style={[tw`grow`, { minHeight: insets.top + 8 }]}
      />
      <View
        aria-modal
        onAccessibilityEscape={onClose}
        style={[
          tw`shrink rounded-t-2xl border border-b-0 border-border bg-surface`,
          { paddingBottom: insets.bottom },
        ]}
      >
        <View style={tw`flex-row items-center py-2 pl-4 pr-2`}>
          <AppText role="heading" variant="heading" style={tw`flex-1`}>
            {title}
          </AppText>
          <IconButton icon="close" label="Close" color="muted" onPress={onClose} />
        </View>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerStyle={tw`gap-3 px-4 pb-4`}
        >
          {children}
        </ScrollView>
        {footer && <View style={tw`gap-2 border-t border-border px-4 py-3`}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
};

export default SheetLayout;

import { useNavigation } from '@react-navigation/native';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { tw } from '../utils/tw';
import HeaderBar from './HeaderBar';

/**
 * Safe-area insets, header, body and a fixed `footer`. A scrollable body has the standard margins;
 * with `isScrollable={false}` the children fill the body and set their own.
 */
const Screen = ({ title, subtitle, headerActions, footer, isScrollable = true, children }) => {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  // The tab bar covers the bottom inset of a tab screen.
  const isTab = navigation.getState().type === 'tab';

  return (
    <View
      style={[
        tw`flex-1 bg-background`,
        { paddingTop: insets.top, paddingBottom: isTab ? 0 : insets.bottom },
      ]}
    >
      <HeaderBar
        title={title}
        subtitle={subtitle}
        actions={headerActions}
        onBack={isTab ? undefined : () => navigation.goBack()}
      />
      {isScrollable ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerStyle={tw`grow gap-3 px-4 pb-4 pt-1`}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={tw`flex-1`}>{children}</View>
      )}
      {footer && <View style={tw`gap-2 px-4 py-2`}>{footer}</View>}
    </View>
  );
};

export default Screen;

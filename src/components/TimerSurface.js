import { View } from 'react-native';
import { tw } from '../utils/tw';

const SCREEN_READER_ACTIONS = [{ name: 'activate' }];

/**
 * Turns touches into timer events. It uses the responder system because gesture-handler events have
 * no timestamp. A responder is granted on the first finger and released on the last.
 */
const TimerSurface = ({ sendEvent, style, children, ...viewProps }) => {
  const handleGrant = ({ nativeEvent }) => {
    sendEvent('pressed', nativeEvent.timestamp);
    // On Android, true stops an enclosing ScrollView from intercepting the touch.
    return true;
  };
  const handleActivate = () => sendEvent('activated');

  return (
    <View
      accessible
      role="button"
      accessibilityActions={SCREEN_READER_ACTIONS}
      // A double tap arrives as an action from TalkBack and as a tap from VoiceOver.
      onAccessibilityAction={handleActivate}
      onAccessibilityTap={handleActivate}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={handleGrant}
      onResponderRelease={({ nativeEvent }) => sendEvent('released', nativeEvent.timestamp)}
      onResponderTerminate={() => sendEvent('touchCanceled')}
      style={[tw`grow justify-center select-none`, style]}
      {...viewProps}
    >
      <View style={tw`pointer-events-none items-center`}>{children}</View>
    </View>
  );
};

export default TimerSurface;

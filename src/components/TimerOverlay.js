import { Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useImmersiveMode } from '../contexts/ImmersiveModeContext';
import { tw } from '../utils/tw';
import AppText from './AppText';
import Button from './Button';
import TimerDigits from './TimerDigits';
import TimerSurface from './TimerSurface';

const INSPECTION_HINT = 'Inspect the cube, then hold to start';
const HINT_BY_PHASE = {
  inspecting: INSPECTION_HINT,
  holding: INSPECTION_HINT,
  armed: 'Release to start',
  running: 'Touch anywhere to stop',
  stopped: 'Stopped',
};

/** The full-screen timer. It outlasts the stopping touch, so a palm presses nothing under it. */
const TimerOverlay = ({ timerState, sendEvent }) => {
  const insets = useSafeAreaInsets();
  const isInspecting = Boolean(timerState.inspectionInstant);
  const cancelAttempt = () => sendEvent('attemptCanceled');
  useImmersiveMode();

  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={cancelAttempt}>
      <View onAccessibilityEscape={cancelAttempt} style={tw`flex-1 bg-background`}>
        <TimerSurface
          aria-label={isInspecting ? 'Start solve' : 'Stop timer'}
          sendEvent={sendEvent}
        >
          <TimerDigits timerState={timerState} />
          <AppText color="muted" style={tw`px-4 text-center`}>
            {HINT_BY_PHASE[timerState.phase]}
          </AppText>
        </TimerSurface>
        {timerState.phase === 'inspecting' && (
          <Button
            variant="secondary"
            icon="close"
            label="Cancel"
            onPress={cancelAttempt}
            style={[tw`absolute left-4`, { top: insets.top + 12 }]}
          />
        )}
      </View>
    </Modal>
  );
};

export default TimerOverlay;

import { useEffect, useState } from 'react';
import { formatSolveResult } from '../domain/solveTime';
import { isAttemptInProgress } from '../domain/timerMachine';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useKeepAwakeWhileFocused } from '../hooks/useKeepAwakeWhileFocused';
import { useSolveTimer } from '../hooks/useSolveTimer';
import { tw } from '../utils/tw';
import AppText from './AppText';
import TimerDigits from './TimerDigits';
import TimerOverlay from './TimerOverlay';
import TimerSurface from './TimerSurface';

const getHint = (phase, hasInspection) => {
  if (phase === 'armed') return 'Release to start';
  if (phase === 'holding') return 'Keep holding';
  return hasInspection ? 'Tap to start inspection' : 'Hold, then release to start';
};

/**
 * A hold-to-start timer that fills its parent and covers the screen during an attempt. The overlay
 * opens and closes only on a release, so every touch ends on the view where it began.
 *
 * `onFinish({ timeMs, penalty })` fires once per solve, and `onActiveChange(isActive)` when the pad
 * leaves or returns to rest. At rest it shows `children` above `displayedSolve`, which defaults to
 * its own last result; null shows 0.00. While `isDisabled`, no attempt starts.
 */
const TimerPad = ({
  hasInspection = false,
  isDisabled = false,
  displayedSolve,
  onFinish,
  onActiveChange,
  style,
  children,
}) => {
  const [lastResult, setLastResult] = useState(null);
  const { timerState, sendEvent } = useSolveTimer({
    hasInspection,
    isDisabled,
    onFinish: (result) => {
      setLastResult(result);
      onFinish(result);
    },
  });
  const isActive = timerState.phase !== 'idle';
  const isFullScreen = isAttemptInProgress(timerState);
  const idleSolve = displayedSolve === undefined ? lastResult : displayedSolve;

  useKeepAwakeWhileFocused(isFullScreen);
  useAnnouncement([lastResult && formatSolveResult(lastResult)]);
  useEffect(() => {
    onActiveChange?.(isActive);
  }, [isActive, onActiveChange]);

  return (
    <>
      <TimerSurface
        aria-label={hasInspection ? 'Start inspection' : 'Start timer'}
        aria-valuetext={idleSolve ? `Last time ${formatSolveResult(idleSolve)}` : undefined}
        aria-hidden={isFullScreen}
        aria-disabled={isDisabled}
        sendEvent={sendEvent}
        style={[tw.style('min-h-28', isDisabled && 'opacity-40'), style]}
      >
        {!isFullScreen && (
          <>
            {children}
            <TimerDigits timerState={timerState} idleSolve={idleSolve} />
            <AppText variant="caption" color="muted">
              {getHint(timerState.phase, hasInspection)}
            </AppText>
          </>
        )}
      </TimerSurface>
      {isFullScreen && <TimerOverlay timerState={timerState} sendEvent={sendEvent} />}
    </>
  );
};

export default TimerPad;

import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState } from 'react-native';
import {
  HOLD_DURATION_MS,
  IDLE_TIMER_STATE,
  INSPECTION_WARNING_TIMES_MS,
  reduceTimerState,
} from '../domain/timerMachine';
import { useHaptics } from './useHaptics';

/**
 * Runs the timer state machine with its timeouts and haptics. Returns `{ timerState, sendEvent }`;
 * `sendEvent(type, touchMs)` takes the touch's own timestamp when a touch caused the event.
 */
export const useSolveTimer = ({ hasInspection, isDisabled, onFinish }) => {
  const triggerHaptic = useHaptics();
  const [timerState, setTimerState] = useState(IDLE_TIMER_STATE);
  // Queued touch events can arrive together, with no render between them.
  const latestStateRef = useRef(timerState);
  const pendingReportRef = useRef(null);
  const { phase, pressInstant, inspectionInstant } = timerState;

  const flushPendingReport = () => {
    pendingReportRef.current?.();
    pendingReportRef.current = null;
  };

  const sendEvent = (type, touchMs) => {
    if (isDisabled && latestStateRef.current.phase === 'idle') return;

    const instant = { touchMs, clockMs: performance.now() };
    const nextState = reduceTimerState(latestStateRef.current, { type, instant, hasInspection });
    if (nextState === latestStateRef.current) return;

    latestStateRef.current = nextState;
    setTimerState(nextState);
    if (nextState.phase === 'armed') triggerHaptic('impact');
    if (nextState.result) pendingReportRef.current = () => onFinish(nextState.result);
    // The stopped time paints first. `onFinish` follows, at the latest when the finger lifts.
    if (nextState.phase === 'stopped') requestIdleCallback(flushPendingReport);
    else flushPendingReport();
  };
  const sendEffectEvent = useEffectEvent(sendEvent);

  useEffect(() => {
    if (phase !== 'holding') return undefined;
    const timeoutId = setTimeout(() => sendEffectEvent('holdElapsed'), HOLD_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [phase, pressInstant]);

  useEffect(() => {
    if (!inspectionInstant) return undefined;
    const timeoutIds = INSPECTION_WARNING_TIMES_MS.map((delayMs) =>
      setTimeout(() => triggerHaptic('warning'), delayMs),
    );
    return () => timeoutIds.forEach((timeoutId) => clearTimeout(timeoutId));
  }, [inspectionInstant, triggerHaptic]);

  // The device may sleep while the app is in the background, which stops the touch clock.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') sendEffectEvent('attemptCanceled');
    });
    return () => subscription.remove();
  }, []);

  return { timerState, sendEvent };
};

/*
 * The timer's phases:
 *
 *   idle ──press──▶ holding ──300 ms──▶ armed ──release──▶ running ──press──▶ stopped ──release──▶ idle
 *
 * With inspection, a tap comes first: idle ──press──▶ tapping ──release──▶ inspecting ──press──▶ holding.
 *
 * An event's `instant` is `{ clockMs, touchMs }`: when JavaScript handled it, and the operating
 * system's timestamp of the touch. A screen reader's activation has no `touchMs`.
 */
export const HOLD_DURATION_MS = 300;
export const INSPECTION_DURATION_MS = 15_000;
export const INSPECTION_WARNING_TIMES_MS = [8000, 12_000];
const INSPECTION_DNF_MS = 17_000;

export const IDLE_TIMER_STATE = { phase: 'idle' };

/** Returns the penalty for starting after `inspectionMs` (WCA regulations A4d1 and A4d2). */
export const getInspectionPenalty = (inspectionMs) => {
  if (inspectionMs >= INSPECTION_DNF_MS) return 'dnf';
  return inspectionMs >= INSPECTION_DURATION_MS ? 'plus2' : 'none';
};

/** Returns true from the start of inspection or timing until the stopping touch lifts. */
export const isAttemptInProgress = (state) =>
  Boolean(state.inspectionInstant ?? state.startInstant);

// Touch timestamps exclude JavaScript-thread delay, but their origin differs from `clockMs`.
const getElapsedMs = (from, to) =>
  from.touchMs === undefined || to.touchMs === undefined
    ? Math.round(to.clockMs - from.clockMs)
    : Math.round(to.touchMs - from.touchMs);

const startInspection = (_state, { instant }) => ({
  phase: 'inspecting',
  inspectionInstant: instant,
});

const startHold = (state, { instant }) => ({ ...state, phase: 'holding', pressInstant: instant });

const cancelHold = ({ inspectionInstant }) =>
  inspectionInstant ? { phase: 'inspecting', inspectionInstant } : IDLE_TIMER_STATE;

const startTiming = ({ inspectionInstant }, { instant }) => ({
  phase: 'running',
  startInstant: instant,
  penalty: inspectionInstant
    ? getInspectionPenalty(getElapsedMs(inspectionInstant, instant))
    : 'none',
});

// Timestamps decide, not the phase: a busy thread can deliver `holdElapsed` before or after `released`.
const releaseHold = (state, event) =>
  getElapsedMs(state.pressInstant, event.instant) >= HOLD_DURATION_MS
    ? startTiming(state, event)
    : cancelHold(state);

const getResult = ({ startInstant, penalty }, { instant }) => ({
  timeMs: getElapsedMs(startInstant, instant),
  penalty,
});

const resetState = () => IDLE_TIMER_STATE;

const TRANSITIONS = {
  idle: {
    pressed: (_state, event) =>
      event.hasInspection ? { phase: 'tapping' } : startHold(IDLE_TIMER_STATE, event),
    activated: (state, event) =>
      event.hasInspection ? startInspection(state, event) : startTiming(state, event),
  },
  tapping: { released: startInspection, touchCanceled: resetState },
  inspecting: { pressed: startHold, activated: startTiming },
  holding: {
    holdElapsed: (state) => ({ ...state, phase: 'armed' }),
    released: releaseHold,
    touchCanceled: cancelHold,
  },
  armed: { released: releaseHold, touchCanceled: cancelHold },
  running: {
    pressed: (state, event) => ({ ...state, phase: 'stopped', result: getResult(state, event) }),
    activated: (state, event) => ({ phase: 'idle', result: getResult(state, event) }),
  },
  stopped: { released: resetState, touchCanceled: resetState },
};

/**
 * Returns the state after `event` (`{ type, instant, hasInspection }`), or `state` itself when the
 * phase ignores the event. Only the state that ends a solve has `result: { timeMs, penalty }`.
 */
export const reduceTimerState = (state, event) => {
  if (event.type === 'attemptCanceled') return IDLE_TIMER_STATE;
  return TRANSITIONS[state.phase][event.type]?.(state, event) ?? state;
};

import { IDLE_TIMER_STATE, reduceTimerState } from '../timerMachine';

/** Applies events written as `[type, touchMs, clockMs]`; `clockMs` defaults to `touchMs`. */
const applyEvents = (events, { hasInspection = false } = {}) =>
  events.reduce(
    (state, [type, touchMs, clockMs = touchMs]) =>
      reduceTimerState(state, { type, hasInspection, instant: { touchMs, clockMs } }),
    IDLE_TIMER_STATE,
  );

const createTouch = (pressMs, releaseMs) => [
  ['pressed', pressMs],
  ['released', releaseMs],
];

describe('reduceTimerState', () => {
  it.each([
    [299, 'idle'],
    [300, 'running'],
  ])('maps a hold of %d ms to phase %s', (holdMs, expectedPhase) => {
    expect(applyEvents(createTouch(0, holdMs)).phase).toBe(expectedPhase);
  });

  it('does not start when a short hold is handled after the arming timeout', () => {
    const state = applyEvents([['pressed', 0], ['holdElapsed'], ['released', 100, 900]]);
    expect(state.phase).toBe('idle');
  });

  it('rounds fractional touch timestamps to whole milliseconds', () => {
    const state = applyEvents([...createTouch(0, 300.1), ['pressed', 10_300.0]]);
    expect(state.result.timeMs).toBe(10_000);
  });

  it('measures by the JavaScript clock when only the start has a touch timestamp', () => {
    const state = applyEvents([
      ['pressed', 90_000, 0],
      ['released', 90_500, 500],
      ['activated', undefined, 8500],
    ]);
    expect(state.result.timeMs).toBe(8000);
  });

  it.each([
    [14_999, 'none'],
    [15_000, 'plus2'],
    [16_999, 'plus2'],
    [17_000, 'dnf'],
  ])('maps %d ms of inspection to penalty %s', (inspectionMs, expectedPenalty) => {
    const events = [...createTouch(0, 0), ...createTouch(1000, inspectionMs), ['pressed', 30_000]];
    expect(applyEvents(events, { hasInspection: true }).result.penalty).toBe(expectedPenalty);
  });

  it('continues inspection after a hold that is too short', () => {
    const state = applyEvents([...createTouch(0, 50), ...createTouch(1000, 1100)], {
      hasInspection: true,
    });
    expect(state).toMatchObject({ phase: 'inspecting', inspectionInstant: { touchMs: 50 } });
  });
});

import { act, fireEvent, screen } from '@testing-library/react-native';

const ARMING_TOUCH_MS = 400;

// Synchronous, so that no animation frame of the running timer can occur outside `act`.
const fireTouchEvent = (eventName, timestamp) =>
  fireEvent(
    screen.getByRole('button', { name: /^(Start (timer|inspection|solve)|Stop timer)$/ }),
    eventName,
    { nativeEvent: { timestamp } },
  );

export const pressPad = (timestampMs) => fireTouchEvent('responderGrant', timestampMs);

export const releasePad = (timestampMs) => fireTouchEvent('responderRelease', timestampMs);

export const cancelPadTouch = () => fireTouchEvent('responderTerminate');

export const touchPad = (pressTimestampMs, releaseTimestampMs = pressTimestampMs) => {
  pressPad(pressTimestampMs);
  releasePad(releaseTimestampMs);
};

/** Times one solve of `timeMs` on the visible TimerPad, with inspection off. */
export const timeSolve = async (timeMs) => {
  touchPad(0, ARMING_TOUCH_MS);
  touchPad(ARMING_TOUCH_MS + timeMs);
  await act(async () => {});
};

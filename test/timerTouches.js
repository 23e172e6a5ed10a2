import { fireEventAsync, screen } from '@testing-library/react-native';

const HOLD_MS = 400;

const fireTouchEvent = (eventName, timestamp) =>
  fireEventAsync(
    screen.getByRole('button', { name: /^(Start (timer|inspection|solve)|Stop timer)$/ }),
    eventName,
    { nativeEvent: { timestamp } },
  );

export const pressPad = (timestampMs) => fireTouchEvent('responderGrant', timestampMs);

export const releasePad = (timestampMs) => fireTouchEvent('responderRelease', timestampMs);

export const cancelPadTouch = () => fireTouchEvent('responderTerminate');

export const touchPad = async (pressTimestampMs, releaseTimestampMs = pressTimestampMs) => {
  await pressPad(pressTimestampMs);
  await releasePad(releaseTimestampMs);
};

/** Times one solve of `timeMs` on the visible TimerPad, with inspection off. */
export const timeSolve = async (timeMs) => {
  await touchPad(0, HOLD_MS);
  await touchPad(HOLD_MS + timeMs);
};

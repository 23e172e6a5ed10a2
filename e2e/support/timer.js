import { createTouchDispatcher, getCenter } from './touch';

const ARMING_TOUCH_MS = 400;

/** Times one solve on the visible TimerPad. The touch timestamps, not a wait, span `timeMs`. */
export const timeSolve = async (page, timeMs) => {
  const dispatchTouch = await createTouchDispatcher(page);
  const startButton = page.getByRole('button', { name: 'Start timer' });
  const stopButton = page.getByRole('button', { name: 'Stop timer' });
  const point = await getCenter(startButton);
  const startMs = Date.now() + ARMING_TOUCH_MS;
  const stopMs = startMs + timeMs;

  await dispatchTouch('touchStart', [point], startMs - ARMING_TOUCH_MS);
  await dispatchTouch('touchEnd', [], startMs);
  await stopButton.waitFor();
  await dispatchTouch('touchStart', [point], stopMs);
  await dispatchTouch('touchEnd', [], stopMs);
  await stopButton.waitFor({ state: 'detached' });
};

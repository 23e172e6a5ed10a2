const GESTURE_STEP_COUNT = 10;

export const openTab = (page, name) => page.getByRole('tab', { name, exact: true }).tap();

export const tapButton = (page, name) => page.getByRole('button', { name, exact: true }).tap();

export const getCenter = async (locator) => {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
};

/**
 * Returns `dispatchTouch(type, touchPoints, timestampMs?)`, which sends a raw touch event: `type` is
 * `touchStart`, `touchMove`, `touchEnd` or `touchCancel`, and `timestampMs` is an epoch time.
 */
export const createTouchDispatcher = async (page) => {
  const session = await page.context().newCDPSession(page);
  return (type, touchPoints, timestampMs = Date.now()) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints, timestamp: timestampMs / 1000 });
};

/** Moves one finger along each `{ from, to }` path at once: one path drags, two paths pinch. */
export const dragFingers = async (page, paths) => {
  const dispatchTouch = await createTouchDispatcher(page);
  const getTouchPoints = (fraction) =>
    paths.map(({ from, to }, id) => ({
      id,
      x: from.x + (to.x - from.x) * fraction,
      y: from.y + (to.y - from.y) * fraction,
    }));

  await dispatchTouch('touchStart', getTouchPoints(0));
  for (let step = 1; step <= GESTURE_STEP_COUNT; step++) {
    await dispatchTouch('touchMove', getTouchPoints(step / GESTURE_STEP_COUNT));
  }
  await dispatchTouch('touchEnd', []);
};

import { getCenter } from './touch';

/** Taps twice at the position of a button, whatever the first tap puts there. */
export const doubleTapButton = async (page, name) => {
  const button = page.getByRole('button', { name, exact: true });
  await button.tap({ trial: true });
  const { x, y } = await getCenter(button);
  // Both taps are queued at once, so a slow machine cannot lengthen the interval between them.
  await Promise.all([page.touchscreen.tap(x, y), page.touchscreen.tap(x, y)]);
};

/**
 * After a tap removes its own target, as stopping the timer does, a browser clicks whatever is now
 * at that point. Phones send no such click.
 */
export const preventGhostClicks = () =>
  window.addEventListener('touchend', (event) => {
    if (event.cancelable && !event.target.isConnected) event.preventDefault();
  });

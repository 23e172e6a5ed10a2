/** Schedules rendering that the user cannot see yet. Returns a function that cancels it. */
export const scheduleBackgroundTask = (callback, delayMs) => {
  const timeoutId = setTimeout(callback, delayMs);
  return () => clearTimeout(timeoutId);
};

// Bounds the wait for an idle period, so that a running animation cannot starve the task.
const IDLE_TIMEOUT_MS = 16;

/** The scheduler and clock with which runInSlices lets touches and frames continue. */
export const idleScheduler = {
  scheduleTask: (callback) => requestIdleCallback(callback, { timeout: IDLE_TIMEOUT_MS }),
  getTimeMs: () => performance.now(),
};

import { SolverError } from './SolverError';

// A slice can overrun this by one step of the task, and must stay under 8 ms.
const SLICE_DURATION_MS = 4;

const advanceTask = (task, getTimeMs) => {
  const sliceEndMs = getTimeMs() + SLICE_DURATION_MS;
  let step = task.next();
  while (!step.done && getTimeMs() < sliceEndMs) step = task.next();
  return step;
};

/** Steps the generator `task` in slices that `scheduleTask` runs, and resolves to its result. */
export const runInSlices = (task, { scheduleTask, getTimeMs, signal }) =>
  new Promise((resolve, reject) => {
    const runSlice = () => {
      if (signal?.aborted) {
        reject(new SolverError('cancelled', 'signal aborted the search'));
        return;
      }
      try {
        const { done, value } = advanceTask(task, getTimeMs);
        if (done) resolve(value);
        else scheduleTask(runSlice);
      } catch (error) {
        reject(error);
      }
    };
    scheduleTask(runSlice);
  });

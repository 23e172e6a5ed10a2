import { runInSlices } from '../runInSlices';

/** Starts a task of `stepCount` steps of 1 ms, whose slices run only through `runNextSlice`. */
const startTask = (stepCount, signal) => {
  let timeMs = 0;
  const callbacks = [];
  function* advanceClock() {
    for (; timeMs < stepCount; timeMs += 1) yield;
    return 'result';
  }
  const getTimeMs = () => timeMs;
  const scheduleTask = (callback) => callbacks.push(callback);
  return {
    resultPromise: runInSlices(advanceClock(), { scheduleTask, getTimeMs, signal }),
    runNextSlice: () => callbacks.shift()(),
    getTimeMs,
  };
};

describe('runInSlices', () => {
  it('ends a slice after 4 ms', () => {
    const { runNextSlice, getTimeMs } = startTask(100);
    runNextSlice();

    expect(getTimeMs()).toBe(4);
  });

  it('resolves to the result of a task that spans slices', async () => {
    const { resultPromise, runNextSlice } = startTask(6);
    runNextSlice();
    runNextSlice();

    await expect(resultPromise).resolves.toBe('result');
  });

  it('runs no step after signal is aborted', async () => {
    const controller = new AbortController();
    const { resultPromise, runNextSlice, getTimeMs } = startTask(100, controller.signal);
    runNextSlice();
    controller.abort();
    runNextSlice();

    await expect(resultPromise).rejects.toMatchObject({ code: 'cancelled' });
    expect(getTimeMs()).toBe(4);
  });
});

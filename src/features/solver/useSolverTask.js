import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';

/**
 * Runs one search at a time, and cancels it when the screen loses focus or `facelets` changes.
 * `failedTask` is `{ name, error }` until the next search or cancellation.
 */
export const useSolverTask = (facelets) => {
  const [task, setTask] = useState(null);
  const controllerRef = useRef(null);

  const cancelTask = useCallback(() => {
    controllerRef.current?.abort();
    setTask(null);
  }, []);
  useFocusEffect(useCallback(() => cancelTask, [cancelTask]));
  useEffect(() => cancelTask, [cancelTask, facelets]);

  const runTask = (name, startSearch, onResult) => {
    cancelTask();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setTask({ name });
    startSearch(signal).then(
      (result) => {
        if (signal.aborted) return;
        setTask(null);
        onResult(result);
      },
      (error) => {
        if (!signal.aborted) setTask({ name, error });
      },
    );
  };

  return {
    runningTaskName: task?.error ? undefined : task?.name,
    failedTask: task?.error ? task : null,
    runTask,
  };
};

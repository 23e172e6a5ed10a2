import { useEffect, useRef, useState } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { useStore } from '../../contexts/StoreContext';
import { runInSlices } from '../../cube/twoPhase/runInSlices';
import { ImportError } from '../../domain/timerExports/errors';
import { assertFileSize } from '../../domain/timerExports/limits';
import { parseTimerExportInSteps } from '../../domain/timerExports/parseTimerExport';
import { planImport } from '../../domain/timerExports/planImport';
import { idleScheduler } from '../../utils/idleScheduler';
import { listStoredSessions } from './listStoredSessions';

// Limits the renders that one file causes.
const PROGRESS_STEP_COUNT = 20;
const READ_FAILURE_MESSAGE =
  'The file couldn’t be opened as text. Save the timer’s export to this phone and try again.';

function* reportProgress(task, onProgress) {
  let step = task.next();
  while (!step.done) {
    onProgress(Math.floor(step.value * PROGRESS_STEP_COUNT) / PROGRESS_STEP_COUNT);
    yield;
    step = task.next();
  }
  return step.value;
}

/**
 * Picks and reads a file without changing any data. `fileName` and `fraction` are set while it is
 * read, and then either `preview` or `errorMessage`. `preview` is the result of parseTimerExport
 * with planImport's `plans` in place of `sessions`.
 */
export const useImportFile = () => {
  const store = useStore();
  const { files } = useServices();
  const [fileState, setFileState] = useState({});
  const [fraction, setFraction] = useState(0);
  const controllerRef = useRef(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  const readPreview = async (file, signal) => {
    const task = reportProgress(parseTimerExportInSteps(await file.readText()), setFraction);
    const { sessions, ...details } = await runInSlices(task, { ...idleScheduler, signal });
    return { ...details, plans: planImport(sessions, listStoredSessions(store.getState())) };
  };

  const chooseFile = async () => {
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setFileState({ isPicking: true });
    setFraction(0);
    try {
      const file = await files.pickFile();
      setFileState({ fileName: file?.name });
      if (!file) return;
      assertFileSize(file.byteCount);
      setFileState({ fileName: file.name, preview: await readPreview(file, signal) });
    } catch (error) {
      if (signal.aborted) return;
      const errorMessage = error instanceof ImportError ? error.message : READ_FAILURE_MESSAGE;
      setFileState({ errorMessage });
    }
  };

  const closeFile = () => {
    controllerRef.current.abort();
    setFileState({});
  };

  return { ...fileState, fraction, chooseFile, closeFile };
};

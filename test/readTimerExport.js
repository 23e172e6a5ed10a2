import { readFileSync } from 'node:fs';
import path from 'node:path';

export const getTimerExportPath = (fileName) => path.join(__dirname, 'timerExports', fileName);

/** Returns the text of a fixture in test/timerExports/. */
export const readTimerExport = (fileName) => readFileSync(getTimerExportPath(fileName), 'utf8');

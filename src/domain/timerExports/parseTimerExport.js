import { createSolveCollector } from './createSolveCollector';
import { ImportError } from './errors';
import { readCsTimerJson } from './formats/csTimerJson';
import { MAX_IMPORTED_NAME_LENGTH } from './limits';
import { readCsvExport } from './readCsvExport';
import { sortByDate } from './sortByDate';

const JSON_START_PATTERN = /^\s*\{/;
const BYTE_ORDER_MARK = '\uFEFF';
const REPLACEMENT_CHARACTER = '\uFFFD';
const ENCODING_WARNING =
  'Some letters in the session names can’t be read. To keep them, save the file as CSV UTF-8.';

const assertPlainText = (text) => {
  if (!/\S/.test(text)) throw new ImportError('This file is empty. Export it again.');
  // Workbooks, archives and UTF-16 text all contain NUL bytes.
  if (text.includes('\0')) {
    throw new ImportError(
      'This file is not UTF-8 text. Choose the timer’s own export, or save it as CSV UTF-8.',
    );
  }
};

const completeSession = ({ name, solves }, { timerName }) => ({
  name: name.slice(0, MAX_IMPORTED_NAME_LENGTH) || timerName,
  isUnnamed: name === '',
  solves: sortByDate(solves),
});

const listWarnings = (sessions, format) => {
  const hasDamagedName = sessions.some(({ name }) => name.includes(REPLACEMENT_CHARACTER));
  return [format.warning, hasDamagedName && ENCODING_WARNING].filter(Boolean);
};

/** Does the work of parseTimerExport in short steps, and yields the fraction that is done. */
export function* parseTimerExportInSteps(fileText) {
  const text = fileText.startsWith(BYTE_ORDER_MARK) ? fileText.slice(1) : fileText;
  assertPlainText(text);
  const collector = createSolveCollector();
  const readExport = JSON_START_PATTERN.test(text) ? readCsTimerJson : readCsvExport;
  const format = yield* readExport(text, collector);

  const { sessions, ...skipped } = collector.getResult();
  if (sessions.length === 0 && skipped.unreadableRowCount > 0) {
    const [{ location, reason }] = skipped.unreadableRows;
    throw new ImportError(`No 3×3 solve could be read.\n${location}: ${reason}`);
  }
  return {
    timerName: format.timerName,
    sessions: sessions.map((session) => completeSession(session, format)),
    warnings: listWarnings(sessions, format),
    ...skipped,
  };
}

/**
 * Recognizes the format of `text` from its content. Throws an ImportError, or returns:
 * - `sessions`: `[{ name, isUnnamed, solves }]`, 3×3 only, with solves oldest first
 * - `otherPuzzles`: `[{ name, solveCount }]`
 * - `unreadableRows`: `[{ location, reason }]`, the first 100 of `unreadableRowCount`
 * - `timerName` and `warnings`, as text for the user
 */
export const parseTimerExport = (text) => {
  const task = parseTimerExportInSteps(text);
  let step = task.next();
  while (!step.done) step = task.next();
  return step.value;
};

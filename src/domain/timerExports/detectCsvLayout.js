import { ImportError, ORIGINAL_FILE_ADVICE } from './errors';
import { CSTIMER_CSV } from './formats/csTimerCsv';
import { CUBETIME_CSV } from './formats/cubeTimeCsv';
import { QUARTERTURN_CSV } from './formats/quarterturnCsv';
import { TWISTY_BACKUP } from './formats/twistyBackup';
import { TWISTY_EXTERNAL, TWISTY_EXTERNAL_ROW_PATTERN } from './formats/twistyExternal';

// csTimer's header contains CubeTime's, so it must come first.
const FORMATS_WITH_HEADER = [QUARTERTURN_CSV, TWISTY_BACKUP, CSTIMER_CSV, CUBETIME_CSV];
const SAMPLE_LENGTH = 4000;
const DELIMITER_PATTERN = /[,;\t|]/;
const UNKNOWN_FORMAT_MESSAGE =
  'This is not an export from csTimer, Twisty Timer, CubeTime or Quarterturn. If it is one that you edited, check that it still has its header row.';

const normalizeColumnName = (name) => name.toLowerCase().replace(/[^a-z0-9]/g, '');

/** Returns the index in `line` of each of the format's columns, or -1 for a missing one. */
const findColumnIndexes = (line, { columnNames }) => {
  const names = line.split(DELIMITER_PATTERN).map(normalizeColumnName);
  return columnNames.map((name) => names.indexOf(normalizeColumnName(name)));
};

const findMissingColumns = (line, format) => {
  const columnIndexes = findColumnIndexes(line, format);
  return format.columnNames.filter((_, index) => columnIndexes[index] === -1);
};

const createHeaderLayout = (format, lines, headerIndex) => {
  const header = lines[headerIndex];
  // Twisty Timer's header has commas whatever delimiter its rows have.
  const rowText = format === TWISTY_BACKUP ? lines.slice(headerIndex + 1).join('') : '';
  const [delimiter] = DELIMITER_PATTERN.exec(rowText) ?? DELIMITER_PATTERN.exec(header);
  return {
    format,
    delimiter,
    columnIndexes: findColumnIndexes(header, format),
    headerRowNumber: headerIndex + 1,
    maxFieldCount: header.split(DELIMITER_PATTERN).length + format.columnNames.length - 1,
  };
};

const createHeaderlessLayout = (format, delimiter) => ({
  format,
  delimiter,
  columnIndexes: [...format.columnNames.keys()],
  headerRowNumber: 0,
  maxFieldCount: Infinity,
});

const assertNoPartialHeader = (lines) => {
  const missingNames = lines
    .flatMap((line) => FORMATS_WITH_HEADER.map((format) => findMissingColumns(line, format)))
    .find((names) => names.length === 1);
  if (missingNames) {
    throw new ImportError(`This file has no “${missingNames[0]}” column. ${ORIGINAL_FILE_ADVICE}`);
  }
};

/**
 * Returns `{ format, delimiter, columnIndexes, headerRowNumber, maxFieldCount }`, or throws an
 * ImportError. `headerRowNumber` counts from 1, and is 0 for a format without a header. A row with
 * more than `maxFieldCount` fields could hold a second solve.
 */
export const detectCsvLayout = (text) => {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const lines = sample.split('\n');
  for (const [lineIndex, line] of lines.entries()) {
    const isMatch = (format) => findMissingColumns(line, format).length === 0;
    const format = FORMATS_WITH_HEADER.find(isMatch);
    if (format) return createHeaderLayout(format, lines, lineIndex);
  }
  assertNoPartialHeader(lines);

  const rowMatch = TWISTY_EXTERNAL_ROW_PATTERN.exec(sample);
  if (!rowMatch) throw new ImportError(UNKNOWN_FORMAT_MESSAGE);
  return createHeaderlessLayout(TWISTY_EXTERNAL, rowMatch[1]);
};

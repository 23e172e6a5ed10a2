import { detectCsvLayout } from './detectCsvLayout';
import { createFieldError, RowError } from './errors';
import { parseCsvBatch } from './parseCsvBatch';

const MAX_TITLE_FIELD_COUNT = 2;

// A global replacement with a match on every line takes quadratic time on Hermes.
const normalizeNewlines = (text) => text.split('\r\n').join('\n').split('\r').join('\n');

const hasText = (field) => field.trim() !== '';

/** False for a blank row, the header, and a title above the header. */
const isDataRow = (fields, rowNumber, headerRowNumber) => {
  if (rowNumber > headerRowNumber) return fields.some(hasText);
  return rowNumber < headerRowNumber && fields.filter(hasText).length > MAX_TITLE_FIELD_COUNT;
};

const readFields = (fields, { format, delimiter, columnIndexes, maxFieldCount }) => {
  if (fields.length === 1) {
    throw createFieldError('text', fields[0], `is not divided into columns by “${delimiter}”.`);
  }
  if (fields.length > maxFieldCount) {
    throw new RowError('It has more columns than the header. Put each solve on a row of its own.');
  }
  return format.readRow(...columnIndexes.map((columnIndex) => fields[columnIndex]?.trim() ?? ''));
};

const collectRow = (fields, rowNumber, layout, collector) => {
  try {
    const { solve, sessionName = '', isOtherPuzzle } = readFields(fields, layout);
    if (isOtherPuzzle) collector.skipOtherPuzzle(sessionName, 1);
    else collector.addSolve(solve, sessionName);
  } catch (error) {
    collector.skipUnreadableRow(`Row ${rowNumber}`, error);
  }
};

/**
 * Passes every row of `fileText` to `collector`, yields the fraction read, and returns the format.
 *
 * A format is `{ timerName, columnNames, readRow, warning? }`. `readRow` takes one value for each
 * of `columnNames`, and returns `{ solve, sessionName?, isOtherPuzzle? }` or throws a RowError.
 */
export function* readCsvExport(fileText, collector) {
  const text = normalizeNewlines(fileText);
  const layout = detectCsvLayout(text);
  let startIndex = 0;
  let rowNumber = 0;

  while (startIndex < text.length) {
    yield startIndex / text.length;
    const { rows, nextIndex } = parseCsvBatch(text, layout.delimiter, startIndex);
    for (const fields of rows) {
      rowNumber += 1;
      if (isDataRow(fields, rowNumber, layout.headerRowNumber)) {
        collectRow(fields, rowNumber, layout, collector);
      }
    }
    startIndex = nextIndex;
  }
  return layout.format;
}

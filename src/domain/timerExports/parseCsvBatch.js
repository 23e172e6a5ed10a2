import Papa from 'papaparse';

const BATCH_LENGTH = 16_000;
const MAX_BATCH_LENGTH = 4 * BATCH_LENGTH;
const QUOTED_FIELD_PATTERN = /^"(.*)"$/;

// Without `newline`, Papa Parse guesses it with a replacement that takes quadratic time on Hermes.
const parseCsv = (text, options) => Papa.parse(text, { newline: '\n', ...options });

const findLineEnd = (text, fromIndex) => {
  const newlineIndex = text.indexOf('\n', fromIndex);
  return newlineIndex === -1 ? text.length : newlineIndex;
};

const splitIgnoringQuotes = (line, delimiter) => {
  const [fields] = parseCsv(line, { delimiter, fastMode: true }).data;
  return fields.map((field) => field.replace(QUOTED_FIELD_PATTERN, '$1'));
};

/**
 * Parses about `length` characters of whole rows from `startIndex`, and returns `{ rows, nextIndex }`.
 *
 * Twisty Timer and csTimer leave quotes in comments unescaped, which would join the following rows
 * to the comment. So a line with a malformed quote is split at every delimiter, and ends the batch.
 */
export const parseCsvBatch = (text, delimiter, startIndex, length = BATCH_LENGTH) => {
  const endIndex = findLineEnd(text, startIndex + length);
  const batchText = text.slice(startIndex, endIndex);
  const { data: rows, errors } = parseCsv(`${batchText}\n`, { delimiter });
  if (errors.length === 0) return { rows: rows.slice(0, -1), nextIndex: endIndex + 1 };

  const [{ code, row: rowIndex, index: fieldStartIndex }] = errors;
  const mayEndInsideField = code === 'MissingQuotes' && endIndex < text.length;
  if (mayEndInsideField && length < MAX_BATCH_LENGTH) {
    return parseCsvBatch(text, delimiter, startIndex, 2 * length);
  }

  const lineStartIndex = batchText.lastIndexOf('\n', fieldStartIndex - 1) + 1;
  const lineEndIndex = findLineEnd(batchText, fieldStartIndex);
  const fields = splitIgnoringQuotes(batchText.slice(lineStartIndex, lineEndIndex), delimiter);
  return { rows: [...rows.slice(0, rowIndex), fields], nextIndex: startIndex + lineEndIndex + 1 };
};

import Papa from 'papaparse';

const BATCH_LENGTH = 16_000;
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
 * Parses whole rows from `startIndex`, at least one, and returns `{ rows, nextIndex }`.
 *
 * Twisty Timer and csTimer leave quotes in comments unescaped, which would join the following rows
 * to the comment. So a line with a malformed quote is split at every delimiter instead.
 */
export const parseCsvBatch = (text, delimiter, startIndex) => {
  const batchText = `${text.slice(startIndex, findLineEnd(text, startIndex + BATCH_LENGTH))}\n`;
  const { data: rows, errors } = parseCsv(batchText, { delimiter });
  if (errors.length === 0) {
    return { rows: rows.slice(0, -1), nextIndex: startIndex + batchText.length };
  }

  // The end of the batch may have cut a multiline field, so the failed row starts the next batch.
  const validRowCount = errors[0].row;
  if (validRowCount > 0) {
    const { data, meta } = parseCsv(batchText, { delimiter, preview: validRowCount });
    return { rows: data, nextIndex: startIndex + meta.cursor };
  }

  const line = batchText.slice(0, findLineEnd(batchText, 0));
  return { rows: [splitIgnoringQuotes(line, delimiter)], nextIndex: startIndex + line.length + 1 };
};

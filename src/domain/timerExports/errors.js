const MAX_QUOTED_VALUE_LENGTH = 40;

export const ORIGINAL_FILE_ADVICE = 'Import the timer’s original file instead.';

/** Refuses a whole file. Its `message` is written for the user. */
export class ImportError extends Error {}

/** Skips one row. Its `message` is written for the user. */
export class RowError extends Error {}

/** `explanation` completes the sentence `The <fieldName> “<value>” …`. */
export const createFieldError = (fieldName, value, explanation) => {
  const text = String(value ?? '');
  if (text === '') return new RowError(`The ${fieldName} is missing.`);

  const ellipsis = text.length > MAX_QUOTED_VALUE_LENGTH ? '…' : '';
  const excerpt = text.slice(0, MAX_QUOTED_VALUE_LENGTH) + ellipsis;
  return new RowError(`The ${fieldName} “${excerpt}” ${explanation}`);
};

import { parseClockTime } from '../solveTime';
import { createFieldError, ORIGINAL_FILE_ADVICE } from './errors';

const INTEGER_PATTERN = /^\d+$/;
const GROUPED_INTEGER_PATTERN = /^\d{1,3}(?:[.,'\s]\d{3})+$/;
const SCIENTIFIC_PATTERN = /^[\d.,]+e\+?\d+$/i;
const SUBMILLISECOND_PATTERN = /^(\d+[.,]\d{3})\d+$/;
// Where a point groups thousands, a spreadsheet saves 9.876 as 9876.
const UNITLESS_TIME_PATTERN = /^\d{4,}$/;
// A spreadsheet saves 1:02.57 as 01:02.6 or 00:01:03.
const ROUNDED_TIME_PATTERN = /^[\d:]+:\d\d(?:[.,]\d)?$/;

const ROUNDED_EXPLANATION = `was rounded by a spreadsheet. ${ORIGINAL_FILE_ADVICE}`;

/** Parses `[[h:]m:]s[.fraction]` to milliseconds, truncating; throws a RowError. */
export const parseTimeField = (text) => {
  if (UNITLESS_TIME_PATTERN.test(text)) {
    throw createFieldError('time', text, 'could be seconds or milliseconds. Write it like 12.34.');
  }
  if (ROUNDED_TIME_PATTERN.test(text)) throw createFieldError('time', text, ROUNDED_EXPLANATION);

  const timeMs = parseClockTime(SUBMILLISECOND_PATTERN.exec(text)?.[1] ?? text);
  if (timeMs === null) {
    throw createFieldError('time', text, 'can’t be read. Write it like 12.34 or 1:02.50.');
  }
  return timeMs;
};

/** Parses a whole number of milliseconds, with or without digit grouping; throws a RowError. */
export const parseMillisecondsField = (fieldName, text) => {
  if (INTEGER_PATTERN.test(text)) return Number(text);
  if (GROUPED_INTEGER_PATTERN.test(text)) return Number(text.replace(/\D/g, ''));

  const explanation = SCIENTIFIC_PATTERN.test(text)
    ? ROUNDED_EXPLANATION
    : 'can’t be read. Write it as a whole number of milliseconds.';
  throw createFieldError(fieldName, text, explanation);
};

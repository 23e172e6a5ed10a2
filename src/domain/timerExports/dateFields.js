import { isExists } from 'date-fns/isExists';
import { createFieldError, ORIGINAL_FILE_ADVICE } from './errors';

const DATE_PATTERN = /(\d{4})[-/.](0?[1-9]|1[0-2])[-/.](0?[1-9]|[12]\d|3[01])/;
const TIME_PATTERN = /([01]?\d|2[0-3])(:[0-5]\d:[0-5]\d(?:\.\d+)?)/;
const ZONE_PATTERN = /(Z|[+-][01]\d:?[0-5]\d)/;
const DATETIME_PATTERN = new RegExp(
  `^${DATE_PATTERN.source}[ T]${TIME_PATTERN.source} ?${ZONE_PATTERN.source}?$`,
);
const YEAR_LAST_PATTERN = /^\d\d?[-/.]\d\d?[-/.]\d\d/;
// Every locale that separates a date with points, and puts the year last, puts the day first.
const DAY_FIRST_PATTERN = /^(\d\d?)\.(\d\d?)\.(\d{4})/;
const SHORTEST_MONTH_DAY_COUNT = 28;
const DATE_FORMAT_ADVICE =
  'Import the timer’s original file, or format the column as yyyy-mm-dd hh:mm:ss.';

const createDateError = (text) => {
  const cause = YEAR_LAST_PATTERN.test(text)
    ? 'is in a style that can mix up day and month'
    : 'is not a full date and time';
  return createFieldError('date', text, `${cause}. ${DATE_FORMAT_ADVICE}`);
};

const padField = (digits) => digits.padStart(2, '0');

// On Hermes, date-fns's parseISO takes longer than all the other work on a row together.
const parseDatetime = (text) => {
  const match =
    DATETIME_PATTERN.exec(text) ??
    DATETIME_PATTERN.exec(text.replace(DAY_FIRST_PATTERN, '$3-$2-$1'));
  if (!match) throw createDateError(text);

  const [, year, month, day, hour, minuteAndSecond, zone = ''] = match;
  if (Number(day) > SHORTEST_MONTH_DAY_COUNT && !isExists(Number(year), month - 1, Number(day))) {
    throw createFieldError('date', text, 'is not in the calendar. Correct its day.');
  }
  const isoDate = `${year}-${padField(month)}-${padField(day)}`;
  return { dateMs: Date.parse(`${isoDate}T${padField(hour)}${minuteAndSecond}${zone}`), zone };
};

/** Parses a datetime to epoch milliseconds, in the device's zone if it names none. */
export const parseLocalDateField = (text) => parseDatetime(text).dateMs;

/** Parses a datetime that must name its UTC offset to epoch milliseconds. */
export const parseZonedDateField = (text) => {
  const { dateMs, zone } = parseDatetime(text);
  if (zone === '') {
    throw createFieldError('date', text, `has lost its time zone. ${ORIGINAL_FILE_ADVICE}`);
  }
  return dateMs;
};

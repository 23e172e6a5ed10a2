export const CENTISECOND_MS = 10;
export const PLUS_TWO_MS = 2000;
const CLOCK_TIME_PATTERN = /^(?:(?:(\d{1,2}):)?(\d{1,2}):)?(\d{1,4})(?:[.,](\d{1,3}))?$/;
const DIGITS_ONLY_PATTERN = /^(\d{0,2}?)(\d{1,2})(\d{2})$/;

/** Rounds half up, as WCA regulation 9f1 requires for averages. */
export const roundToCentisecond = (timeMs) => Math.round(timeMs / CENTISECOND_MS) * CENTISECOND_MS;

/** Returns `timeMs` plus the penalty, truncated to a centisecond; Infinity for a DNF. */
export const getEffectiveTimeMs = ({ timeMs, penalty }) => {
  if (penalty === 'dnf') return Infinity;
  const totalMs = penalty === 'plus2' ? timeMs + PLUS_TWO_MS : timeMs;
  return totalMs - (totalMs % CENTISECOND_MS);
};

const padTwoDigits = (value) => String(value).padStart(2, '0');

/** Formats as `9.87`, `1:02.50` or `1:00:02.50`, truncating; `—` for null, `DNF` for Infinity. */
export const formatSolveTime = (timeMs) => {
  if (timeMs === null) return '—';
  if (timeMs === Infinity) return 'DNF';

  const fraction = padTwoDigits(Math.floor(timeMs / CENTISECOND_MS) % 100);
  const seconds = Math.floor(timeMs / 1000) % 60;
  const minutes = Math.floor(timeMs / 60_000) % 60;
  const hours = Math.floor(timeMs / 3_600_000);
  if (hours > 0) return `${hours}:${padTwoDigits(minutes)}:${padTwoDigits(seconds)}.${fraction}`;
  if (minutes > 0) return `${minutes}:${padTwoDigits(seconds)}.${fraction}`;
  return `${seconds}.${fraction}`;
};

/** Formats a solve's effective time; a trailing `+` marks an included +2, as in `14.34+`. */
export const formatSolveResult = (solve) =>
  formatSolveTime(getEffectiveTimeMs(solve)) + (solve.penalty === 'plus2' ? '+' : '');

/** Parses `[[h:]m:]s[.fff]`, with a decimal point or comma, to milliseconds; null if invalid. */
export const parseClockTime = (text) => {
  const match = CLOCK_TIME_PATTERN.exec(text);
  if (!match) return null;

  const [, hours = '', minutes = '', seconds, fraction = ''] = match;
  if ((minutes && Number(seconds) >= 60) || (hours && Number(minutes) >= 60)) return null;
  const totalSeconds = (Number(hours) * 60 + Number(minutes)) * 60 + Number(seconds);
  return totalSeconds * 1000 + Number(fraction.padEnd(3, '0'));
};

const insertSeparators = (_match, minutes, seconds, fraction) =>
  minutes ? `${minutes}:${seconds}.${fraction}` : `${seconds}.${fraction}`;

/**
 * Parses a typed time to milliseconds; null if invalid or zero. Three to six bare digits end in
 * centiseconds (`1234` is 12.34, `10250` is 1:02.50); one or two are whole seconds.
 */
export const parseTimeText = (text) => {
  const timeMs = parseClockTime(text.trim().replace(DIGITS_ONLY_PATTERN, insertSeparators));
  return timeMs > 0 ? timeMs : null;
};

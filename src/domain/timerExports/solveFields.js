import { createFieldError } from './errors';
import { MAX_SCRAMBLE_LENGTH } from './limits';

const MAX_TIME_MS = 100 * 3_600_000;
// A date in the wrong unit, seconds for milliseconds or the reverse, falls outside these years.
const MIN_YEAR = 1980;
const MAX_YEAR = 2100;
const MIN_DATE_MS = Date.UTC(MIN_YEAR, 0);
const MAX_DATE_MS = Date.UTC(MAX_YEAR, 0);

/** Looks `code` up in the format's Map `penaltyByCode`; throws a RowError. */
export const parsePenaltyField = (code, penaltyByCode) => {
  const penalty = penaltyByCode.get(code);
  if (penalty) return penalty;

  const knownCodes = [...penaltyByCode.keys()].filter((knownCode) => knownCode !== '');
  throw createFieldError('penalty', code, `is unknown. Use ${knownCodes.join(' or ')}.`);
};

/** Returns a solve without `id` and `source`, or throws a RowError. `timeMs` excludes a +2. */
export const createImportedSolve = ({ timeMs, penalty, scramble, dateMs }) => {
  // A solve that ran out of inspection time is a DNF of 0 ms.
  const minTimeMs = penalty === 'dnf' ? 0 : 1;
  if (!(timeMs >= minTimeMs && timeMs < MAX_TIME_MS)) {
    throw createFieldError('time', `${timeMs / 1000} s`, 'is not possible for a solve.');
  }
  if (!(dateMs >= MIN_DATE_MS && dateMs < MAX_DATE_MS)) {
    const dateText = new Date(dateMs).toJSON() ?? dateMs;
    throw createFieldError('date', dateText, `is not between ${MIN_YEAR} and ${MAX_YEAR}.`);
  }
  if (scramble.length > MAX_SCRAMBLE_LENGTH) {
    throw createFieldError('scramble', scramble, `is over ${MAX_SCRAMBLE_LENGTH} characters.`);
  }
  return {
    timeMs: Math.floor(timeMs),
    penalty,
    scramble: scramble.trim(),
    createdAt: new Date(dateMs).toISOString(),
  };
};

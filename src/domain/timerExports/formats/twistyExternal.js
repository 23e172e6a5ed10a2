// "30.86";"scramble";"2019-08-06T20:00:23.956+02:00" with an optional ;"DNF", and no header
import { parseZonedDateField } from '../dateFields';
import { parseTimeField } from '../numberFields';
import { createImportedSolve, parsePenaltyField } from '../solveFields';

const PENALTY_BY_CODE = new Map([
  ['', 'none'],
  ['DNF', 'dnf'],
]);

/** Matches a line that starts with a time, a scramble and a date; group 1 is the delimiter. */
export const TWISTY_EXTERNAL_ROW_PATTERN =
  /^[" ]*\d[\d:.,]*[" ]*([,;\t|])[^,;\t|\n]*\1[" ]*\d+[-/.]\d+[-/.]\d/m;

export const TWISTY_EXTERNAL = {
  timerName: 'Twisty Timer',
  warning:
    'This file names no puzzle, so its solves are read as 3×3. A +2 is part of its time and is not marked. Twisty Timer’s backup keeps both.',
  columnNames: ['Time', 'Scramble', 'Date', 'Penalty'],
  readRow: (time, scramble, date, penaltyCode) => ({
    solve: createImportedSolve({
      timeMs: parseTimeField(time),
      penalty: parsePenaltyField(penaltyCode.toUpperCase(), PENALTY_BY_CODE),
      scramble,
      dateMs: parseZonedDateField(date),
    }),
  }),
};

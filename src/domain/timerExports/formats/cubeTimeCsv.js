// Time,Comment,Scramble,Date with fractional seconds and dates such as 2025-01-16 08:59:47 +0000
import { parseZonedDateField } from '../dateFields';
import { parseTimeField } from '../numberFields';
import { createImportedSolve } from '../solveFields';

export const CUBETIME_CSV = {
  timerName: 'CubeTime',
  warning:
    'This file names no puzzle or penalties, so its solves are read as 3×3 with no +2 or DNF. CubeTime’s JSON export keeps them.',
  columnNames: ['Time', 'Scramble', 'Date', 'Comment'],
  readRow: (time, scramble, date) => ({
    solve: createImportedSolve({
      timeMs: parseTimeField(time),
      penalty: 'none',
      scramble,
      dateMs: parseZonedDateField(date),
    }),
  }),
};

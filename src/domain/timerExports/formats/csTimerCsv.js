// No.;Time;Comment;Scramble;Date;P.1 with times such as 12.34, 14.34+ (+2 included) and DNF(12.34)
import { PLUS_TWO_MS } from '../../solveTime';
import { parseLocalDateField } from '../dateFields';
import { parseTimeField } from '../numberFields';
import { createImportedSolve } from '../solveFields';

const DNF_PATTERN = /^DNF(?:\((.+)\))?$/i;

const parseResult = (text) => {
  if (text.endsWith('+')) {
    return { timeMs: parseTimeField(text.slice(0, -1)) - PLUS_TWO_MS, penalty: 'plus2' };
  }
  const dnfMatch = DNF_PATTERN.exec(text);
  return dnfMatch
    ? { timeMs: parseTimeField(dnfMatch[1] ?? '0'), penalty: 'dnf' }
    : { timeMs: parseTimeField(text), penalty: 'none' };
};

export const CSTIMER_CSV = {
  timerName: 'csTimer',
  warning:
    'This file names no puzzle or time zone. Its solves are read as 3×3, in this phone’s time zone.',
  columnNames: ['Time', 'Scramble', 'Date', 'No.'],
  readRow: (result, scramble, date) => {
    const { timeMs, penalty } = parseResult(result);
    const dateMs = parseLocalDateField(date);
    return { solve: createImportedSolve({ timeMs, penalty, scramble, dateMs }) };
  },
};

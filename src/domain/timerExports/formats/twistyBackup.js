// "puzzle";"category";"ms";"unixMs";"scramble";"penalty";"comment" where ms includes a +2
import { PLUS_TWO_MS } from '../../solveTime';
import { createFieldError } from '../errors';
import { parseMillisecondsField } from '../numberFields';
import { createImportedSolve, parsePenaltyField } from '../solveFields';

const PUZZLE_ID_PATTERN = /^[a-z\d]+$/;
const PENALTY_BY_CODE = new Map([
  ['0', 'none'],
  ['1', 'plus2'],
  ['2', 'dnf'],
]);

export const TWISTY_BACKUP = {
  timerName: 'Twisty Timer',
  columnNames: ['Puzzle', 'Category', 'Time(millis)', 'Date(millis)', 'Scramble', 'Penalty'],
  readRow: (puzzle, category, time, date, scramble, penaltyCode) => {
    if (!PUZZLE_ID_PATTERN.test(puzzle)) {
      throw createFieldError('puzzle', puzzle, 'is unknown. Use 333 for a 3×3 solve.');
    }
    const resultMs = parseMillisecondsField('time', time);
    const dateMs = parseMillisecondsField('date', date);
    const penalty = parsePenaltyField(penaltyCode, PENALTY_BY_CODE);
    const timeMs = penalty === 'plus2' ? resultMs - PLUS_TWO_MS : resultMs;
    return puzzle === '333'
      ? { sessionName: category, solve: createImportedSolve({ timeMs, penalty, scramble, dateMs }) }
      : { sessionName: `${puzzle} ${category}`, isOtherPuzzle: true };
  },
};

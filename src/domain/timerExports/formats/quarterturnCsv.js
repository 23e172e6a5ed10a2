// Session,Time,Penalty,Scramble,Date with seconds that exclude a +2, and ISO dates in UTC
import Papa from 'papaparse';
import { parseZonedDateField } from '../dateFields';
import { parseTimeField } from '../numberFields';
import { createImportedSolve, parsePenaltyField } from '../solveFields';

// A spreadsheet would save "+2" as the number 2.
const PENALTY_BY_CODE = new Map([
  ['', 'none'],
  ['none', 'none'],
  ['plus2', 'plus2'],
  ['dnf', 'dnf'],
]);

// Text that a spreadsheet would run as a formula gets a leading apostrophe. So does such text that
// already has apostrophes, which makes the escape reversible.
const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;

const unescapeFormula = (text) =>
  text.startsWith("'") && FORMULA_PATTERN.test(text) ? text.slice(1) : text;

export const QUARTERTURN_CSV = {
  timerName: 'Quarterturn',
  columnNames: ['Session', 'Time', 'Penalty', 'Scramble', 'Date'],
  readRow: (sessionName, time, penaltyCode, scramble, date) => ({
    sessionName: unescapeFormula(sessionName),
    solve: createImportedSolve({
      timeMs: parseTimeField(time),
      penalty: parsePenaltyField(penaltyCode.toLowerCase(), PENALTY_BY_CODE),
      scramble: unescapeFormula(scramble),
      dateMs: parseZonedDateField(date),
    }),
  }),
};

/** `sessions` is `[{ name, solves }]`. The byte-order mark makes Excel read the text as UTF-8. */
export const formatQuarterturnCsv = (sessions) => {
  const rows = sessions.flatMap(({ name, solves }) =>
    solves.map(({ timeMs, penalty, scramble, createdAt }) => [
      name,
      (timeMs / 1000).toFixed(3),
      penalty,
      scramble,
      createdAt,
    ]),
  );
  const table = [QUARTERTURN_CSV.columnNames, ...rows];
  return `\uFEFF${Papa.unparse(table, { escapeFormulae: FORMULA_PATTERN })}\r\n`;
};

// csTimer's "Export to file". CubeTime's JSON export has the same shape:
// { sessionN: [[[penalty, ms], scramble, comment, unixSeconds]], properties: { sessionData } }
import { createFieldError, ImportError, RowError } from '../errors';
import { createImportedSolve, parsePenaltyField } from '../solveFields';

const SESSION_KEY_PATTERN = /^session(\d+)$/;
const ROWS_PER_STEP = 250;
const CODE_BY_PENALTY = { none: 0, plus2: 2000, dnf: -1 };
const PENALTY_BY_CODE = new Map(
  Object.entries(CODE_BY_PENALTY).map(([penalty, code]) => [code, penalty]),
);
const DAMAGED_FILE_MESSAGE = 'This file is incomplete or damaged. Export it again.';
const NO_SESSIONS_MESSAGE =
  'This file holds no timer sessions. If it is a Quarterturn backup, restore it in Settings.';

/** csTimer nests `sessionData` as JSON text, and its older versions nest every top-level value. */
const decodeJson = (value) => {
  if (typeof value !== 'string') return value;
  try {
    return JSON.parse(value);
  } catch {
    throw new ImportError(DAMAGED_FILE_MESSAGE);
  }
};

// 333fm is the fewest-moves event, whose results are move counts.
const isTimed3x3 = (scrambleType) =>
  typeof scrambleType === 'string' && scrambleType.startsWith('333') && scrambleType !== '333fm';

const listSessions = (json) => {
  const metadataByNumber = decodeJson(decodeJson(json.properties)?.sessionData);
  const sessionKeys = Object.keys(json).filter((key) => SESSION_KEY_PATTERN.test(key));
  if (sessionKeys.length === 0) throw new ImportError(NO_SESSIONS_MESSAGE);

  const sessions = sessionKeys.map((key) => {
    const number = Number(SESSION_KEY_PATTERN.exec(key)[1]);
    const { name = number, opt, scr, scrType } = metadataByNumber?.[number] ?? {};
    const rows = decodeJson(json[key]);
    if (!Array.isArray(rows)) throw new ImportError(DAMAGED_FILE_MESSAGE);
    return {
      number,
      name: String(typeof name === 'object' ? number : name).trim(),
      scrambleType: opt?.scrType ?? scrType ?? scr ?? '333',
      isFromCubeTime: scrType !== undefined,
      rows,
    };
  });
  return sessions.sort((first, second) => first.number - second.number);
};

const parseNumberField = (fieldName, value) => {
  if (typeof value === 'number') return value;
  throw createFieldError(fieldName, JSON.stringify(value), 'is not a number.');
};

const readSolve = (row) => {
  if (!Array.isArray(row) || !Array.isArray(row[0]) || typeof row[1] !== 'string') {
    throw new RowError('The time or the scramble is missing.');
  }
  const [[penaltyCode, timeMs], scramble, , unixSeconds] = row;
  return createImportedSolve({
    timeMs: parseNumberField('time', timeMs),
    penalty: parsePenaltyField(parseNumberField('penalty', penaltyCode), PENALTY_BY_CODE),
    scramble,
    dateMs: parseNumberField('date', unixSeconds) * 1000,
  });
};

const collectRow = ({ number, name, rows }, rowIndex, collector) => {
  try {
    collector.addSolve(readSolve(rows[rowIndex]), name, number);
  } catch (error) {
    collector.skipUnreadableRow(`Row ${rowIndex + 1} of “${name}”`, error);
  }
};

/** Passes every row of `text` to `collector`, yields the fraction read, and returns the format. */
export function* readCsTimerJson(text, collector) {
  const sessions = listSessions(decodeJson(text)).filter(({ rows }) => rows.length > 0);
  const totalRowCount = sessions.reduce((count, { rows }) => count + rows.length, 0);
  let previousRowCount = 0;

  for (const session of sessions) {
    if (isTimed3x3(session.scrambleType)) {
      for (let rowIndex = 0; rowIndex < session.rows.length; rowIndex += 1) {
        if (rowIndex % ROWS_PER_STEP === 0) yield (previousRowCount + rowIndex) / totalRowCount;
        collectRow(session, rowIndex, collector);
      }
    } else {
      collector.skipOtherPuzzle(session.name, session.rows.length);
    }
    previousRowCount += session.rows.length;
  }
  return { timerName: sessions.some((session) => session.isFromCubeTime) ? 'CubeTime' : 'csTimer' };
}

const formatRow = ({ timeMs, penalty, scramble, createdAt }) => [
  [CODE_BY_PENALTY[penalty], timeMs],
  scramble,
  '',
  Math.floor(Date.parse(createdAt) / 1000),
];

/** `sessions` is `[{ name, solves }]`. */
export const formatCsTimerJson = (sessions) => {
  const json = {};
  const metadataByNumber = {};
  sessions.forEach(({ name, solves }, index) => {
    const number = index + 1;
    json[`session${number}`] = solves.map(formatRow);
    metadataByNumber[number] = { name, opt: {}, rank: number };
  });
  const properties = { sessionData: JSON.stringify(metadataByNumber), sessionN: sessions.length };
  return JSON.stringify({ ...json, properties });
};

import { ImportError } from '../errors';
import { MAX_IMPORTED_SESSION_COUNT, MAX_STORED_SOLVE_COUNT } from '../limits';
import { parseTimerExport } from '../parseTimerExport';

const CSTIMER_HEADER = 'No.;Time;Comment;Scramble;Date;P.1';
const TWISTY_HEADER = 'Puzzle,Category,Time(millis),Date(millis),Scramble,Penalty,Comment';
const JSON_ROW = [[0, 12_340], 'R U', '', 1_736_935_200];

const formatCsTimerRow = ({
  time = '12.34',
  comment = '',
  scramble = 'R U',
  date = '2025-01-15 10:00:00',
}) => `1;${time};${comment};${scramble};${date};12.34`;

const formatTwistyRow = ({
  puzzle = '333',
  time = '12340',
  date = '1736935200000',
  penalty = '0',
}) => `${puzzle};Normal;${time};${date};R U;${penalty};`;

const parseCsTimerRows = (rows) =>
  parseTimerExport([CSTIMER_HEADER, ...rows.map(formatCsTimerRow)].join('\n'));

const expectOneSkippedRow = ({ unreadableRows }, location, reason) =>
  expect(unreadableRows).toEqual([{ location, reason: expect.stringContaining(reason) }]);

describe('an unreadable row', () => {
  it.each([
    [{ time: '9876' }, '“9876” could be seconds or milliseconds'],
    [{ time: '01:02.6' }, '“01:02.6” was rounded by a spreadsheet'],
    [{ time: '12. Mai' }, '“12. Mai” can’t be read'],
    [{ time: '1.50+' }, '“-0.5 s” is not possible'],
    [{ time: '' }, 'The time is missing'],
    [
      { date: '01/02/2025 10:00:00' },
      '“01/02/2025 10:00:00” is in a style that can mix up day and month',
    ],
    [{ date: '2025-01-15 10:00' }, '“2025-01-15 10:00” is not a full date and time'],
    [{ date: '2025-02-30 10:00:00' }, '“2025-02-30 10:00:00” is not in the calendar'],
    [{ scramble: 'R U '.repeat(300) }, 'is over 1000 characters'],
    [{ date: `2025-01-15 10:00:00;12.34${formatCsTimerRow({})}` }, 'more columns than the header'],
  ])('of a csTimer CSV is skipped with its cause (case %#)', (fields, expectedReason) => {
    expectOneSkippedRow(parseCsTimerRows([{}, fields]), 'Row 3', expectedReason);
  });

  it.each([
    [{ date: '1,73694E+12' }, '“1,73694E+12” was rounded by a spreadsheet'],
    [{ date: '1736935200' }, 'is not between 1980 and 2100'],
    [{ time: '12.34' }, 'a whole number of milliseconds'],
    [{ penalty: '3' }, 'The penalty “3” is unknown'],
    [{ puzzle: '#VALUE!' }, 'The puzzle “#VALUE!” is unknown'],
  ])('of a Twisty Timer backup is skipped for %j', (fields, expectedReason) => {
    const text = [TWISTY_HEADER, formatTwistyRow({}), formatTwistyRow(fields)].join('\n');

    expectOneSkippedRow(parseTimerExport(text), 'Row 3', expectedReason);
  });

  it.each([
    [null, 'The time or the scramble is missing'],
    [[[0, '12340'], 'R U', '', 1_736_935_200], 'is not a number'],
    [[[4000, 12_340], 'R U', '', 1_736_935_200], 'The penalty “4000” is unknown'],
    [[[0, 12_340], 'R U', ''], 'The date is missing'],
  ])('of a csTimer JSON file is skipped for %j', (row, expectedReason) => {
    const text = JSON.stringify({ session1: [JSON_ROW, row] });

    expectOneSkippedRow(parseTimerExport(text), 'Row 2 of “1”', expectedReason);
  });

  it('has the number that a spreadsheet shows, across batches and multiline comments', () => {
    const rows = Array(2000).fill({ comment: `"${'line\n'.repeat(20)}"` });

    expectOneSkippedRow(parseCsTimerRows([...rows, { time: 'n/a' }]), 'Row 2002', '“n/a”');
  });

  it('keeps its number after a byte-order mark and a malformed quote', () => {
    const rows = [{ comment: '"lucky' }, { time: 'n/a' }].map(formatCsTimerRow);
    const text = [`\uFEFF${CSTIMER_HEADER}`, ...rows].join('\n');

    expectOneSkippedRow(parseTimerExport(text), 'Row 3', '“n/a”');
  });

  it('is counted but not listed after the first 100', () => {
    const result = parseCsTimerRows([{}, ...Array(150).fill({ time: 'n/a' })]);

    expect([result.unreadableRows.length, result.unreadableRowCount]).toEqual([100, 150]);
  });
});

it('loses no row after a comment with an unclosed quote', () => {
  const { sessions } = parseCsTimerRows([{ comment: '"lucky' }, ...Array(2000).fill({})]);

  expect(sessions[0].solves).toHaveLength(2001);
});

describe('a whole file', () => {
  it.each([
    ['is empty', ' \n', 'is empty'],
    ['is prose', 'Dear diary, today I solved a cube.', 'not an export from'],
    ['is UTF-16', Buffer.from(CSTIMER_HEADER, 'utf16le').toString(), 'not UTF-8'],
    ['is truncated JSON', '{"session1":[[[0,12', 'incomplete or damaged'],
    ['has damaged session data', '{"session1":[],"properties":{"sessionData":"{"}}', 'damaged'],
    ['is a backup', '{"format":"quarterturn-backup"}', 'restore it in Settings'],
    [
      'lacks a column',
      'Session,Time,Scramble,Date\nA,9.5,R,2025-01-15T10:00:00Z',
      '“Penalty” column',
    ],
    [
      'has lost its time zones',
      'Time,Comment,Scramble,Date\n9.5,,R,2025-01-15 10:00:00',
      'Row 2: The date “2025-01-15 10:00:00” has lost its time zone',
    ],
  ])('is refused when it %s', (_, text, expectedMessage) => {
    expect(() => parseTimerExport(text)).toThrow(ImportError);
    expect(() => parseTimerExport(text)).toThrow(expectedMessage);
  });

  it('is refused when it has more solves than storage holds', () => {
    const text = JSON.stringify({ session1: Array(MAX_STORED_SOLVE_COUNT + 1).fill(JSON_ROW) });

    expect(() => parseTimerExport(text)).toThrow('limit of 200,000 solves');
  });

  it('is refused when it has more sessions than storage holds', () => {
    const entries = Array.from({ length: MAX_IMPORTED_SESSION_COUNT + 1 }, (_, index) => [
      `session${index}`,
      [JSON_ROW],
    ]);
    const text = JSON.stringify(Object.fromEntries(entries));

    expect(() => parseTimerExport(text)).toThrow('limit of 1,000 sessions');
  });
});

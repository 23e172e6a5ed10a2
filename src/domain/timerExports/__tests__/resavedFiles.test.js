import Papa from 'papaparse';
import { readTimerExport } from '../../../../test/readTimerExport';
import { parseTimerExport } from '../parseTimerExport';

const TABLE_FILE_NAMES = ['csTimer.csv', 'cubeTime.csv', 'quarterturn.csv'];

const replaceDecimalPoint = (field) => field.replace(/^(\D*[\d:]+)\.(\d+\D?)$/, '$1,$2');

describe.each([...TABLE_FILE_NAMES, 'csTimer.txt', 'twistyBackup.txt', 'twistyExternal.txt'])(
  '%s',
  (fileName) => {
    const text = readTimerExport(fileName);

    it.each([
      ['a byte-order mark', `\uFEFF${text}`],
      ['CRLF line endings', text.replaceAll('\n', '\r\n')],
      ['CR line endings', text.replaceAll('\n', '\r')],
      ['blank lines', `\n${text.replaceAll('\n', '\n\n')}`],
      ['no final newline', text.trimEnd()],
    ])('gives the same result with %s', (_, changedText) => {
      expect(parseTimerExport(changedText)).toEqual(parseTimerExport(text));
    });
  },
);

describe.each(TABLE_FILE_NAMES)('%s saved by a spreadsheet', (fileName) => {
  const text = readTimerExport(fileName);
  const table = Papa.parse(text.trimEnd()).data;
  const [header, ...rows] = table;

  it.each([
    ['commas', table, ','],
    ['tabs', table, '\t'],
    ['semicolons and decimal commas', table.map((row) => row.map(replaceDecimalPoint)), ';'],
    ['quoted decimal commas', table.map((row) => row.map(replaceDecimalPoint)), ','],
    ['an uppercase header', [header.map((name) => name.toUpperCase()), ...rows], ','],
    ['a title row', [['My times', '', ''], ...table], ';'],
    ['reversed columns', table.map((row) => [...row].reverse()), ';'],
    ['empty rows and columns', [...table.map((row) => [...row, '']), ['', '', '']], ';'],
  ])('gives the same result with %s', (_, changedTable, delimiter) => {
    const changedText = Papa.unparse(changedTable, { delimiter });

    expect(parseTimerExport(changedText)).toEqual(parseTimerExport(text));
  });
});

it('reads a Twisty Timer backup whose header a spreadsheet kept in one cell', () => {
  const text = [
    '"Puzzle,Category,Time(millis),Date(millis),Scramble,Penalty,Comment",,,,,,',
    '333,Normal,"14,340",1736935261000,R U,1,',
  ].join('\n');

  expect(parseTimerExport(text).sessions[0].solves).toMatchObject([
    { timeMs: 12_340, penalty: 'plus2' },
  ]);
});

it('reads rows that were sorted above the header', () => {
  const text = readTimerExport('quarterturn.csv');
  const sortedText = text.split('\n').sort().join('\n');

  expect(parseTimerExport(sortedText)).toEqual(parseTimerExport(text));
});

it.each(['2025/1/15', '15.01.2025'])('reads the unambiguous date %s', (date) => {
  const text = readTimerExport('csTimer.csv');

  expect(parseTimerExport(text.replaceAll('2025-01-15', date))).toEqual(parseTimerExport(text));
});

it('warns when a session name was not saved as UTF-8', () => {
  const text = Buffer.from(readTimerExport('quarterturn.csv'), 'latin1').toString('utf8');

  expect(parseTimerExport(text).warnings).toEqual([expect.stringContaining('UTF-8')]);
});

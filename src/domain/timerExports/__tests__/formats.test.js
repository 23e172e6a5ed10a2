/**
 * @jest-environment ./test/TimeZoneEnvironment.js
 * @jest-environment-options {"timeZone": "Europe/Berlin"}
 */
import { createSolves } from '../../../../test/createSolves';
import { readTimerExport } from '../../../../test/readTimerExport';
import { formatCsTimerJson } from '../formats/csTimerJson';
import { formatQuarterturnCsv } from '../formats/quarterturnCsv';
import { parseTimerExport, parseTimerExportInSteps } from '../parseTimerExport';

// Every fixture holds these solves, as far as its format can.
const [PLAIN_SOLVE, PLUS_TWO_SOLVE, DNF_SOLVE] = [
  { timeMs: 12_340, penalty: 'none', scramble: "R U R' U'", createdAt: '2025-01-15T10:00:00.000Z' },
  { timeMs: 12_340, penalty: 'plus2', scramble: "F2 D L'", createdAt: '2025-01-15T10:01:01.000Z' },
  { timeMs: 62_570, penalty: 'dnf', scramble: "B' U2 R", createdAt: '2025-01-15T10:02:02.000Z' },
];

const parseFixture = (fileName) => parseTimerExport(readTimerExport(fileName));

it.each(['csTimer.txt', 'csTimer.csv', 'twistyBackup.txt', 'cubeTime.json', 'quarterturn.csv'])(
  'reads every time, penalty, scramble and date of %s, oldest first',
  (fileName) => {
    expect(parseFixture(fileName).sessions[0].solves).toEqual([
      PLAIN_SOLVE,
      PLUS_TWO_SOLVE,
      DNF_SOLVE,
    ]);
  },
);

it('reads the unmarked +2 of a Twisty Timer external file as a plain time', () => {
  expect(parseFixture('twistyExternal.txt').sessions[0].solves).toEqual([
    PLAIN_SOLVE,
    { ...PLUS_TWO_SOLVE, timeMs: 14_340, penalty: 'none' },
    DNF_SOLVE,
  ]);
});

it('truncates the fractional seconds of a CubeTime CSV to milliseconds', () => {
  expect(parseFixture('cubeTime.csv').sessions[0].solves).toEqual(
    [PLAIN_SOLVE, PLUS_TWO_SOLVE, DNF_SOLVE].map((solve) => ({ ...solve, penalty: 'none' })),
  );
});

it.each([
  ['csTimer.txt', 'csTimer'],
  ['csTimer.csv', 'csTimer'],
  ['twistyBackup.txt', 'Twisty Timer'],
  ['twistyExternal.txt', 'Twisty Timer'],
  ['cubeTime.json', 'CubeTime'],
  ['cubeTime.csv', 'CubeTime'],
  ['quarterturn.csv', 'Quarterturn'],
])('recognizes every row of %s as an export from %s', (fileName, timerName) => {
  expect(parseFixture(fileName)).toMatchObject({ timerName, unreadableRowCount: 0 });
});

describe.each([
  ['csTimer.txt', ['Café', '3'], ['2x2', 'FMC']],
  ['twistyBackup.txt', ['Normal', 'OH'], ['mega Normal']],
  ['cubeTime.json', ['Default'], ['Pocket']],
])('%s', (fileName, expectedNames, expectedSkippedNames) => {
  it('yields only the 3×3 sessions that have solves', () => {
    expect(parseFixture(fileName).sessions.map(({ name }) => name)).toEqual(expectedNames);
  });

  it('lists the sessions of other puzzles', () => {
    expect(parseFixture(fileName).otherPuzzles).toEqual(
      expectedSkippedNames.map((name) => ({ name, solveCount: 1 })),
    );
  });
});

it('reads an older csTimer file, whose values are nested JSON text', () => {
  const entries = Object.entries(JSON.parse(readTimerExport('csTimer.txt')));
  const json = Object.fromEntries(entries.map(([key, value]) => [key, JSON.stringify(value)]));

  expect(parseTimerExport(JSON.stringify(json))).toEqual(parseFixture('csTimer.txt'));
});

it('warns that a CubeTime CSV has no penalties', () => {
  expect(parseFixture('cubeTime.csv').warnings).toEqual([expect.stringContaining('no +2 or DNF')]);
});

it.each([
  ['JSON', formatCsTimerJson],
  ['CSV', formatQuarterturnCsv],
])('reports progress in every tenth of a large %s file', (_, formatExport) => {
  const text = formatExport([{ name: 'Main', solves: createSolves(Array(5000).fill(10)) }]);

  const tenths = [...parseTimerExportInSteps(text)].map((fraction) => Math.floor(fraction * 10));

  expect([...new Set(tenths)]).toEqual([0, 1, 2, 3, 4, 5, 6, 7, 8, 9]);
});

import * as fc from 'fast-check';
import Papa from 'papaparse';
import { createSolves } from '../../../../test/createSolves';
import { formatCsTimerJson } from '../formats/csTimerJson';
import { formatQuarterturnCsv } from '../formats/quarterturnCsv';
import { parseTimerExport } from '../parseTimerExport';
import { countNewSolves, planImport } from '../planImport';
import { sortByDate } from '../sortByDate';

const RUN_OPTIONS = { seed: 9, numRuns: 200 };

const textArbitrary = fc
  .string({ unit: fc.constantFrom(...'RU2\'" ,;|\t\n=+-@\\{é三🧊') })
  .map((text) => text.trim());

const solveArbitrary = fc.record({
  timeMs: fc.integer({ min: 1, max: 7_200_000 }),
  penalty: fc.constantFrom('none', 'plus2', 'dnf'),
  scramble: textArbitrary,
  createdAt: fc
    .date({ min: new Date('2000-01-01'), max: new Date('2050-01-01'), noInvalidDate: true })
    .map((date) => date.toISOString()),
});

const sessionsArbitrary = fc.uniqueArray(
  fc.record({
    name: textArbitrary.filter((name) => name !== ''),
    solves: fc.array(solveArbitrary, { minLength: 1 }).map(sortByDate),
  }),
  { minLength: 1, maxLength: 4, selector: ({ name }) => name },
);

const truncateDates = (sessions) =>
  sessions.map(({ name, solves }) => ({
    name,
    solves: solves.map((solve) => ({ ...solve, createdAt: solve.createdAt.split('.')[0] })),
  }));

describe.each([
  ['csTimer JSON', formatCsTimerJson],
  ['CSV', formatQuarterturnCsv],
])('an export as %s', (_, formatExport) => {
  const reimportSessions = (sessions) => parseTimerExport(formatExport(sessions)).sessions;

  it('restores every name, time, penalty, scramble and date to the second', () => {
    fc.assert(
      fc.property(sessionsArbitrary, (sessions) => {
        expect(truncateDates(reimportSessions(sessions))).toEqual(truncateDates(sessions));
      }),
      RUN_OPTIONS,
    );
  });

  it('adds nothing to the sessions that it came from', () => {
    fc.assert(
      fc.property(sessionsArbitrary, (sessions) => {
        expect(countNewSolves(planImport(reimportSessions(sessions), sessions))).toBe(0);
      }),
      RUN_OPTIONS,
    );
  });

  it('restores a DNF of 0 ms', () => {
    const solves = [{ ...createSolves([0])[0], penalty: 'dnf' }];

    expect(reimportSessions([{ name: 'Main', solves }])[0].solves).toMatchObject([
      { timeMs: 0, penalty: 'dnf' },
    ]);
  });
});

it.each(['=SUM(A1)', '+1', '-1', '@A1', '=A1\n+A2'])(
  'writes the session name %j to a CSV as text',
  (name) => {
    const [, [nameField]] = Papa.parse(
      formatQuarterturnCsv([{ name, solves: createSolves([10]) }]),
    ).data;

    expect(nameField).toBe(`'${name}`);
  },
);

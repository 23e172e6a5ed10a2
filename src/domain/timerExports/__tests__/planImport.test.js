import { randomUUID } from 'node:crypto';
import { createSolves } from '../../../../test/createSolves';
import { readTimerExport } from '../../../../test/readTimerExport';
import { parseTimerExport } from '../parseTimerExport';
import {
  countNewSolves,
  createImportedSessions,
  getImportCapacity,
  keepNewestSolves,
  planImport,
} from '../planImport';

const SOLVES = createSolves([10, 11, 12, 13]);
const [STORED_SOLVE, ...NEW_SOLVES] = SOLVES;
const STORED_SESSIONS = [{ id: 'main', name: 'Main', solves: [STORED_SOLVE] }];

const readSessions = (fileName) => parseTimerExport(readTimerExport(fileName)).sessions;

const planTargets = (sessions) => planImport(sessions, STORED_SESSIONS).map(({ target }) => target);

describe('duplicates', () => {
  const countNewAfterChange = (fields) =>
    countNewSolves(
      planImport([{ name: 'Other', solves: [{ ...STORED_SOLVE, ...fields }] }], STORED_SESSIONS),
    );

  it.each([
    { timeMs: 10_009 },
    { createdAt: '2027-01-04T12:00:00.999Z' },
    { penalty: 'dnf' },
    { penalty: 'plus2' },
  ])('include a stored solve changed to %j', (fields) => {
    expect(countNewAfterChange(fields)).toBe(0);
  });

  it.each([{ timeMs: 10_010 }, { createdAt: '2027-01-04T12:00:01.000Z' }, { scramble: 'F2' }])(
    'exclude a stored solve changed to %j',
    (fields) => {
      expect(countNewAfterChange(fields)).toBe(1);
    },
  );

  it('include a row that a session repeats', () => {
    const [plan] = planImport([{ name: 'Other', solves: [STORED_SOLVE, { ...STORED_SOLVE }] }], []);

    expect(plan).toMatchObject({ newSolves: [STORED_SOLVE], duplicateCount: 1 });
  });

  it.each([
    ['twistyExternal.txt', 'twistyBackup.txt'],
    ['cubeTime.json', 'twistyExternal.txt'],
    ['cubeTime.csv', 'cubeTime.json'],
  ])('include all of %s after an import of %s', (fileName, storedFileName) => {
    expect(countNewSolves(planImport(readSessions(fileName), readSessions(storedFileName)))).toBe(
      0,
    );
  });
});

describe('the target session', () => {
  it('is the one that holds some of the solves, whatever its name', () => {
    expect(planTargets([{ name: 'Old name', solves: SOLVES }])).toEqual([
      { id: 'main', name: 'Main' },
    ]);
  });

  it('is the one of the same name, in any letter case', () => {
    expect(planTargets([{ name: 'MAIN', solves: NEW_SOLVES }])).toEqual([
      { id: 'main', name: 'Main' },
    ]);
  });

  it('is new for a file that names no session', () => {
    expect(planTargets([{ name: 'Main', isUnnamed: true, solves: NEW_SOLVES }])).toEqual([
      { name: 'Main (2)' },
    ]);
  });

  it('differs for two sessions of one name', () => {
    const sessions = NEW_SOLVES.slice(0, 2).map((solve) => ({ name: 'Main', solves: [solve] }));

    expect(planTargets(sessions)).toEqual([{ id: 'main', name: 'Main' }, { name: 'Main (2)' }]);
  });
});

it.each([
  [60, 40, false],
  [0, 5000, false],
  [195_000, 5000, true],
])(
  'has capacity for %i solves beside %i when isPremium is %s',
  (expected, storedCount, isPremium) => {
    expect(getImportCapacity(storedCount, isPremium)).toBe(expected);
  },
);

describe('with two sessions', () => {
  const plans = planImport(
    [
      { name: 'A', solves: [SOLVES[0], SOLVES[3]] },
      { name: 'B', solves: [SOLVES[1], SOLVES[2]] },
    ],
    [],
  );

  it('keeps the newest solves that fit, across both', () => {
    expect(keepNewestSolves(plans, 2).map(({ newSolves }) => newSolves)).toEqual([
      [SOLVES[3]],
      [SOLVES[2]],
    ]);
  });

  it('creates no session whose solves did not fit', () => {
    const sessions = createImportedSessions(keepNewestSolves(plans, 1), randomUUID);

    expect(sessions.map(({ name }) => name)).toEqual(['A']);
  });

  it('gives every solve a distinct id', () => {
    const solves = createImportedSessions(plans, randomUUID).flatMap((session) => session.solves);

    expect(new Set(solves.map(({ id }) => id)).size).toBe(4);
  });
});

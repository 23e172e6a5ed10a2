import { randomUUID } from 'node:crypto';
import * as fc from 'fast-check';
import { readTimerExport } from '../../../../test/readTimerExport';
import { ITEM_SCHEMAS } from '../../../store/persistence/schemas';
import { ImportError } from '../errors';
import { parseTimerExport } from '../parseTimerExport';
import { createImportedSessions, planImport } from '../planImport';

const RUN_OPTIONS = { seed: 9, numRuns: 500 };
// A Twisty Timer external row that ends just before its optional DNF field is a valid row.
const UNDETECTABLE_REMAINDER_PATTERN = /^;?"DNF"/;

/** Returns no solves for a refused file, and rethrows any other error. */
const readSessions = (text) => {
  try {
    return parseTimerExport(text).sessions;
  } catch (error) {
    if (error instanceof ImportError) return [];
    throw error;
  }
};

const listSolves = (sessions) => sessions.flatMap(({ solves }) => solves);

describe.each([
  'csTimer.txt',
  'csTimer.csv',
  'twistyBackup.txt',
  'twistyExternal.txt',
  'cubeTime.json',
  'cubeTime.csv',
  'quarterturn.csv',
])('%s', (fileName) => {
  const text = readTimerExport(fileName);
  const indexArbitrary = fc.nat(text.length);

  it('yields only unchanged solves when truncated', () => {
    const originalSolves = listSolves(readSessions(text));

    fc.assert(
      fc.property(indexArbitrary, (endIndex) => {
        fc.pre(!UNDETECTABLE_REMAINDER_PATTERN.test(text.slice(endIndex)));
        const solves = listSolves(readSessions(text.slice(0, endIndex)));

        expect(originalSolves).toEqual(expect.arrayContaining(solves));
      }),
      RUN_OPTIONS,
    );
  });

  it('yields only solves that storage accepts when garbled', () => {
    const noiseArbitrary = fc.string({
      unit: fc.constantFrom(...'09-+e.,;:"\n[]{}é', 'null'),
      maxLength: 4,
    });

    fc.assert(
      fc.property(indexArbitrary, fc.nat(8), noiseArbitrary, (index, removedLength, noise) => {
        const garbledText = text.slice(0, index) + noise + text.slice(index + removedLength);
        const plans = planImport(readSessions(garbledText), []);
        const solves = listSolves(createImportedSessions(plans, randomUUID));

        expect(ITEM_SCHEMAS.solves.array().parse(solves)).toEqual(solves);
      }),
      RUN_OPTIONS,
    );
  });
});

it('loses no solve of a Twisty Timer backup to a comment with unescaped quotes', () => {
  const text = readTimerExport('twistyBackup.txt');
  const commentArbitrary = fc.string({ unit: fc.constantFrom(...'a ";\n'), maxLength: 6 });

  fc.assert(
    fc.property(commentArbitrary, (comment) => {
      expect(readSessions(text.replace('"2";""', `"2";"${comment}"`))).toEqual(readSessions(text));
    }),
    RUN_OPTIONS,
  );
});

import * as fc from 'fast-check';
import {
  createImportAction,
  createPremiumAction,
  createSolveAction,
} from '../../../../test/actions';
import { buildState } from '../../../../test/buildState';
import { buildStoredPairs } from '../../../../test/buildStoredPairs';
import { createMemoryStorage } from '../../../../test/createMemoryStorage';
import { omitClock, openTestStore, reloadState } from '../../../../test/openTestStore';
import { INITIAL_STATE } from '../../initialState';
import { selectIsPremium } from '../../selectors';
import { selectStoredSolveCount } from '../../solveSelectors';
import { BackupError, formatBackup, parseBackup, readBackupFile } from '../backup';
import { EVERY_SLICE_ACTIONS } from './everySliceActions';

const CREATED_AT = '2027-01-08T10:00:00.000Z';
const SOURCE_STATE = buildState(EVERY_SLICE_ACTIONS);
const BACKUP_TEXT = formatBackup(SOURCE_STATE, CREATED_AT);
const BACKUP = JSON.parse(BACKUP_TEXT);
const [FIRST_SOLVE] = BACKUP.records['solves/main/0'];

const replaceRecords = (records) =>
  JSON.stringify({ ...BACKUP, records: { ...BACKUP.records, ...records } });

const restoreBackup = async (text, storedActions = []) => {
  const storage = createMemoryStorage(buildStoredPairs(storedActions));
  const launch = await openTestStore(storage);
  await launch.saveAction({ type: 'backupRestored', state: parseBackup(text).state });
  return { ...launch, storage };
};

it('holds every slice except the entitlement', () => {
  const expectedState = { ...omitClock(SOURCE_STATE), entitlement: INITIAL_STATE.entitlement };
  expect(omitClock(parseBackup(BACKUP_TEXT).state)).toEqual(expectedState);
});

it('preserves any session name', () => {
  const property = fc.property(fc.string({ unit: 'binary' }), (name) => {
    const state = buildState([{ type: 'timerSessionCreated', name }]);
    expect(parseBackup(formatBackup(state, CREATED_AT)).state.timer).toEqual(state.timer);
  });
  fc.assert(property, { seed: 1 });
});

it('accepts a byte-order mark and CRLF line ends', () => {
  const text = `\uFEFF${JSON.stringify(BACKUP, null, 2).replaceAll('\n', '\r\n')}`;
  expect(parseBackup(text)).toEqual(parseBackup(BACKUP_TEXT));
});

describe('restoring', () => {
  it('replaces the stored solves', async () => {
    const { storage } = await restoreBackup(BACKUP_TEXT, [createImportAction(3, 'replaced')]);
    expect((await reloadState(storage)).solves).toEqual(SOURCE_STATE.solves);
  });

  it('does not grant premium from an entitlement added to the file', async () => {
    const { store } = await restoreBackup(
      replaceRecords({ entitlement: SOURCE_STATE.entitlement }),
    );
    expect(store.getState().entitlement).toEqual(INITIAL_STATE.entitlement);
  });

  it('keeps the premium of the device', async () => {
    const { store } = await restoreBackup(BACKUP_TEXT, [createPremiumAction()]);
    expect(selectIsPremium(store.getState())).toBe(true);
  });

  it('announces none of the restored achievements', async () => {
    expect((await restoreBackup(BACKUP_TEXT)).onUnlock).not.toHaveBeenCalled();
  });

  it('prunes none of 5,000 solves when one more is timed on the free tier', async () => {
    const text = formatBackup(buildState([createImportAction(5000)]), CREATED_AT);
    const { storage } = await restoreBackup(text);

    await (await openTestStore(storage)).saveAction(createSolveAction(9000));

    expect(selectStoredSolveCount(await reloadState(storage))).toBe(5001);
  });
});

describe('validation', () => {
  it.each([
    ['an empty file', '', 'not a Quarterturn backup'],
    ['JSON null', 'null', 'not a Quarterturn backup'],
    ['a csTimer export', '{"session1":[]}', 'not a Quarterturn backup'],
    ['a truncated file', BACKUP_TEXT.slice(0, -1), 'incomplete'],
    ['a newer version', JSON.stringify({ ...BACKUP, version: 999 }), 'newer version'],
    ['an unknown record', replaceRecords({ token: 'secret' }), 'damaged'],
    ['negative XP', replaceRecords({ profile: { ...SOURCE_STATE.profile, xp: -1 } }), 'XP'],
    [
      'a time that is text',
      replaceRecords({ 'solves/main/0': [{ ...FIRST_SOLVE, timeMs: '12' }] }),
      'solves',
    ],
    [
      'an oversized chunk',
      replaceRecords({ 'solves/main/0': Array(3000).fill(FIRST_SOLVE) }),
      'solves',
    ],
    [
      'an unknown active session',
      replaceRecords({ timer: { ...SOURCE_STATE.timer, activeSessionId: 'missing' } }),
      'timer sessions',
    ],
  ])('refuses %s and names the cause', (_, text, expectedMessage) => {
    expect(() => parseBackup(text)).toThrow(expectedMessage);
  });

  it('refuses a file over 100 MB without reading it', async () => {
    await expect(readBackupFile({ byteCount: 100_000_001 })).rejects.toThrow('100 MB');
  });

  it('refuses a file truncated at any length', () => {
    const property = fc.property(fc.nat(BACKUP_TEXT.length - 1), (length) => {
      expect(() => parseBackup(BACKUP_TEXT.slice(0, length))).toThrow(BackupError);
    });
    fc.assert(property, { seed: 1 });
  });

  it('either refuses a garbled file or stores data that loads without failures', async () => {
    const text = replaceRecords({ 'solves/main/0': [], 'solves/main/1': [] });
    const characters = fc.constantFrom(...'09-x"{[,');
    const property = fc.asyncProperty(
      fc.nat(text.length - 1),
      characters,
      async (index, character) =>
        restoreBackup(text.slice(0, index) + character + text.slice(index + 1)).then(
          async ({ storage }) => (await openTestStore(storage)).failures.length === 0,
          (error) => error instanceof BackupError,
        ),
    );
    await fc.assert(property, { seed: 1, numRuns: 500 });
  });
});

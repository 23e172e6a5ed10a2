import { createSolveAction } from '../../../../test/actions';
import { buildStoredPairs } from '../../../../test/buildStoredPairs';
import { createMemoryStorage } from '../../../../test/createMemoryStorage';
import { openTestStore, reloadState } from '../../../../test/openTestStore';
import { CHUNK_LENGTH } from '../../chunkedList';
import { selectSessionSummaries, selectStoredSolveCount } from '../../solveSelectors';
import { formatRecordKey, JOURNAL_KEY } from '../storageKeys';
import { EVERY_SLICE_ACTIONS } from './everySliceActions';

const STORED_PAIRS = buildStoredPairs(EVERY_SLICE_ACTIONS);
const STORED_SOLVE_COUNT = 2 * CHUNK_LENGTH + 3;
const PROFILE_KEY = formatRecordKey('profile', 1);
const SOLVE = createSolveAction(9000);

const createStorageWith = (key, text) => createMemoryStorage([...STORED_PAIRS, [key, text]]);

const createDamagedStorage = (recordName) => createStorageWith(formatRecordKey(recordName, 1), '{');

/** Records a solve in a launch that cannot read `recordName`, and returns the recovered storage. */
const recordSolveDuringReadError = async (recordName) => {
  const storage = createMemoryStorage(STORED_PAIRS);
  const getItem = async (key) => {
    if (key === formatRecordKey(recordName, 1)) throw new Error('disk I/O error');
    return storage.getItem(key);
  };
  await (await openTestStore({ ...storage, getItem })).saveAction(SOLVE);
  return storage;
};

describe.each([
  ['truncated', '{"xp":12'],
  ['null', 'null'],
  ['of another shape', '{"xp":"12"}'],
])('a profile that is %s', (_, text) => {
  it('is reported', async () => {
    const { failures } = await openTestStore(createStorageWith(PROFILE_KEY, text));
    expect(failures).toMatchObject([{ name: 'profile', failure: 'unreadable' }]);
  });

  it('does not stop the solves from loading', async () => {
    const state = await reloadState(createStorageWith(PROFILE_KEY, text));
    expect(selectStoredSolveCount(state)).toBe(STORED_SOLVE_COUNT);
  });

  it('is not overwritten when XP is earned', async () => {
    const storage = createStorageWith(PROFILE_KEY, text);
    await (await openTestStore(storage)).saveAction(SOLVE);
    expect(storage.values.get(PROFILE_KEY)).toBe(text);
  });

  it('does not stop new XP from being saved', async () => {
    const storage = createStorageWith(PROFILE_KEY, text);
    await (await openTestStore(storage)).saveAction(SOLVE);
    expect((await reloadState(storage)).profile.xp).toBe(2);
  });
});

describe('a record from a newer version', () => {
  const newerPair = ['quarterturn:v999:profile:7', '{"experience":500}'];

  it('is reported', async () => {
    const { failures } = await openTestStore(createMemoryStorage([newerPair]));
    expect(failures).toMatchObject([{ name: 'profile', failure: 'newerVersion' }]);
  });

  it('is not overwritten', async () => {
    const storage = createMemoryStorage([newerPair]);
    await (await openTestStore(storage)).saveAction(SOLVE);
    expect([...storage.values]).toContainEqual(newerPair);
  });
});

it('loads the chunks around a damaged one', async () => {
  const state = await reloadState(createDamagedStorage('solves/main/1'));
  expect(selectStoredSolveCount(state)).toBe(STORED_SOLVE_COUNT - CHUNK_LENGTH);
});

it('recovers the solves of a session whose record is damaged', async () => {
  const summaries = selectSessionSummaries(await reloadState(createDamagedStorage('timer')));
  expect(summaries).toContainEqual({ id: 'cstimer', name: 'Recovered 1', solveCount: 2 });
});

it('prunes no premium history when the entitlement is damaged', async () => {
  const { store, saveAction } = await openTestStore(createDamagedStorage('entitlement'));
  await saveAction(SOLVE);
  expect(selectStoredSolveCount(store.getState())).toBe(STORED_SOLVE_COUNT + 1);
});

it('loads everything when the journal is damaged', async () => {
  const expectedState = await reloadState(createMemoryStorage(STORED_PAIRS));
  expect(await reloadState(createStorageWith(JOURNAL_KEY, '["quart'))).toEqual(expectedState);
});

it('returns to the original profile once it is readable again', async () => {
  const { profile: expectedProfile } = await reloadState(createMemoryStorage(STORED_PAIRS));
  const state = await reloadState(await recordSolveDuringReadError('profile'));
  expect(state.profile).toEqual(expectedProfile);
});

it('keeps both the old and the new solves of a chunk once it is readable again', async () => {
  const state = await reloadState(await recordSolveDuringReadError('solves/main/2'));
  expect(state.solves.main[2].map(({ timeMs }) => timeMs)).toEqual([12_345, 9000]);
});

it('removes a damaged record on reset', async () => {
  const storage = createDamagedStorage('profile');
  await (await openTestStore(storage)).saveAction({ type: 'dataReset' });
  expect(storage.values.has(PROFILE_KEY)).toBe(false);
});

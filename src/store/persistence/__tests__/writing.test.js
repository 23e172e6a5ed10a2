import { createImportAction, createSolveAction } from '../../../../test/actions';
import { buildState } from '../../../../test/buildState';
import { buildStoredPairs } from '../../../../test/buildStoredPairs';
import { createMemoryStorage } from '../../../../test/createMemoryStorage';
import { omitClock, openTestStore, reloadState } from '../../../../test/openTestStore';
import { parseRecordKey } from '../storageKeys';
import { EVERY_SLICE_ACTIONS } from './everySliceActions';

const STORED_PAIRS = buildStoredPairs(EVERY_SLICE_ACTIONS);
const FAVORITE = { type: 'favoriteToggled', algorithmId: 'oll-27' };

const ACTIONS = [
  createSolveAction(9000),
  { type: 'solveDeleted', solveId: 'main-3' },
  { type: 'timerSessionDeleted', sessionId: 'main' },
  createImportAction(600, 'twisty'),
  { type: 'backupRestored', state: buildState([createImportAction(300), createSolveAction(9000)]) },
  { type: 'dataReset' },
];

/** Saves `action` and resolves to the states around it and the content before each key change. */
const traceWrite = async (action, storedPairs = STORED_PAIRS) => {
  const storage = createMemoryStorage(storedPairs);
  const { store, saveAction } = await openTestStore(storage);
  const oldState = omitClock(store.getState());
  const snapshots = [];
  storage.onBeforeChange = (values) => snapshots.push([...values]);
  await saveAction(action);
  return { storage, snapshots, oldState, newState: omitClock(store.getState()) };
};

const createFailingStorage = (failingChangeIndex) => {
  const storage = createMemoryStorage(STORED_PAIRS);
  let changeCount = 0;
  storage.onBeforeChange = () => {
    changeCount += 1;
    if (changeCount === failingChangeIndex + 1) throw new Error('database or disk is full');
  };
  return storage;
};

const listRecordNames = (keys) => [...keys].map((key) => parseRecordKey(key).name);

it('reloads every slice as it was', async () => {
  const storage = createMemoryStorage();
  const { store, saveAction } = await openTestStore(storage);
  for (const action of EVERY_SLICE_ACTIONS) await saveAction(action);
  expect(await reloadState(storage)).toEqual(omitClock(store.getState()));
});

it('writes nothing for an action that changes nothing', async () => {
  expect((await traceWrite({ type: 'clockTicked' })).snapshots).toEqual([]);
});

it('rewrites only the last chunk and the totals for a new solve', async () => {
  const { storage } = await traceWrite(createSolveAction(9000));
  const newKeys = [...storage.values.keys()].filter((key) => parseRecordKey(key).revision > 1);
  expect(listRecordNames(newKeys)).toEqual([
    'profile',
    'counters',
    'achievementProgress',
    'solves/main/2',
  ]);
});

it('removes every key except the entitlement on reset', async () => {
  const { storage } = await traceWrite({ type: 'dataReset' });
  expect(listRecordNames(storage.values.keys())).toEqual(['entitlement']);
});

it('stores the later value when an action arrives during a write', async () => {
  const storage = createMemoryStorage();
  const { store, saveAction } = await openTestStore(storage);
  storage.onBeforeChange = jest.fn().mockImplementationOnce(() => {
    store.dispatch({ type: 'settingsChanged', settings: { speed: 2 } });
  });

  await saveAction({ type: 'settingsChanged', settings: { speed: 0.5 } });
  await store.saveChanges();

  expect((await reloadState(storage)).profile.speed).toBe(2);
});

describe.each(ACTIONS)('a write of $type', (action) => {
  it('leaves the old state or the new, whole, when the app ends at any key change', async () => {
    const { snapshots, oldState, newState } = await traceWrite(action);
    expect.hasAssertions();
    for (const snapshot of snapshots) {
      expect([oldState, newState]).toContainEqual(await reloadState(createMemoryStorage(snapshot)));
    }
  });

  it('lets the next launch save after the app ends at any key change', async () => {
    expect.hasAssertions();
    for (const snapshot of (await traceWrite(action)).snapshots) {
      const { storage, newState } = await traceWrite(FAVORITE, snapshot);
      expect(await reloadState(storage)).toEqual(newState);
    }
  });

  it('is retried with the next write after a failure at any key change', async () => {
    expect.hasAssertions();
    for (const changeIndex of (await traceWrite(action)).snapshots.keys()) {
      const storage = createFailingStorage(changeIndex);
      const { store, saveAction, onWriteError } = await openTestStore(storage);
      store.dispatch(action);
      await new Promise((resolve) => onWriteError.mockImplementation(resolve));

      await saveAction(FAVORITE);

      expect(await reloadState(storage)).toEqual(omitClock(store.getState()));
    }
  });
});

import { convertStateToRecords } from './records';
import { formatRecordKey, JOURNAL_KEY } from './storageKeys';

/** Returns the key-value pairs to add, the keys that they make obsolete, and the resulting map. */
export const planWrite = (state, savedRecords, revision) => {
  const nextRecords = new Map();
  const newPairs = [];
  convertStateToRecords(state).forEach((value, name) => {
    const savedRecord = savedRecords.get(name);
    if (savedRecord?.value === value) {
      nextRecords.set(name, savedRecord);
    } else {
      const key = formatRecordKey(name, revision);
      nextRecords.set(name, { value, keys: [key] });
      newPairs.push([key, JSON.stringify(value)]);
    }
  });

  const obsoleteKeys = [];
  savedRecords.forEach((savedRecord, name) => {
    if (nextRecords.get(name) !== savedRecord) obsoleteKeys.push(...savedRecord.keys);
  });
  return { newPairs, obsoleteKeys, nextRecords };
};

/**
 * Returns `writeState(state, discardedKeys)`, which stores the changed records and removes
 * `discardedKeys`, atomically. Calls must not overlap; a rejected call may be repeated.
 *
 * No record key is ever overwritten. The journal hides the new keys while they are written, and a
 * single write of the journal then hides the obsolete keys in their place: that is the commit.
 */
export const createStateWriter = (storage, inventory) => {
  let { savedRecords, staleKeys, revision } = inventory;

  const writeJournal = (keys) => storage.setItem(JOURNAL_KEY, JSON.stringify(keys));

  const removeStaleKeys = async () => {
    if (staleKeys.length > 0) await storage.multiRemove(staleKeys);
    staleKeys = [];
  };

  return async (state, discardedKeys) => {
    revision += 1;
    const { newPairs, obsoleteKeys, nextRecords } = planWrite(state, savedRecords, revision);
    const newKeys = newPairs.map(([key]) => key);
    const removedKeys = [...obsoleteKeys, ...discardedKeys];
    if (newKeys.length + removedKeys.length + staleKeys.length === 0) return;

    await writeJournal([...staleKeys, ...newKeys]);
    await removeStaleKeys();
    staleKeys = newKeys;
    if (newPairs.length > 0) await storage.multiSet(newPairs);

    await writeJournal(removedKeys);
    savedRecords = nextRecords;
    staleKeys = removedKeys;
    await removeStaleKeys();
    await storage.removeItem(JOURNAL_KEY);
  };
};

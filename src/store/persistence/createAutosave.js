import { createStateWriter } from './createStateWriter';

// The user has confirmed that these replace all progress, unreadable records included.
const REPLACING_ACTION_TYPES = ['dataReset', 'backupRestored'];

/**
 * Returns `saveChanges(action?)`, which queues a write of whatever differs from storage by the time
 * that its turn comes. A failed write calls `onError`, and its changes go into the next write.
 * Resolves to true once the changes are stored, or to false after a failure.
 */
export const createAutosave = ({ storage, inventory, getState, onError }) => {
  const writeState = createStateWriter(storage, inventory);
  const unreadableKeys = inventory.unreadableEntries
    .filter(({ name }) => name !== 'entitlement')
    .map(({ key }) => key);
  let discardedKeys = [];
  let lastWrite = Promise.resolve();

  const writeLatestState = async () => {
    const keys = discardedKeys;
    try {
      await writeState(getState(), keys);
      discardedKeys = discardedKeys.filter((key) => !keys.includes(key));
      return true;
    } catch (error) {
      onError(error);
      return false;
    }
  };

  return (action) => {
    if (REPLACING_ACTION_TYPES.includes(action?.type)) discardedKeys = unreadableKeys;
    lastWrite = lastWrite.then(writeLatestState);
    return lastWrite;
  };
};

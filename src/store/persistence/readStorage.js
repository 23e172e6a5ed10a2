import { migrateRecord, RECORD_FORMAT_VERSION } from './migrations';
import { convertRecordsToState, isChunkName } from './records';
import { SLICE_SCHEMAS } from './schemas';
import { JOURNAL_KEY, parseRecordKey } from './storageKeys';

// Without its journal an interrupted write leaves two revisions, which mergeRevisions resolves.
const readJournal = async (storage) => {
  try {
    return new Set(JSON.parse(await storage.getItem(JOURNAL_KEY)));
  } catch {
    return new Set();
  }
};

// Chunks get a shallow check, since checking every field of every solve would delay the launch.
const isValidRecord = (name, value) =>
  isChunkName(name)
    ? Array.isArray(value) && value.every((item) => typeof item?.id === 'string')
    : SLICE_SCHEMAS[name].safeParse(value).success;

/** Resolves to `entry` plus either its `value` or a `failure`: `newerVersion` or `unreadable`. */
const readEntry = async (storage, entry) => {
  if (entry.version > RECORD_FORMAT_VERSION) return { ...entry, failure: 'newerVersion' };
  try {
    const value = migrateRecord({ ...entry, value: JSON.parse(await storage.getItem(entry.key)) });
    return {
      ...entry,
      ...(isValidRecord(entry.name, value) ? { value } : { failure: 'unreadable' }),
    };
  } catch {
    return { ...entry, failure: 'unreadable' };
  }
};

const groupByName = (entries) => {
  const entriesByName = new Map(entries.map(({ name }) => [name, []]));
  entries.forEach((entry) => entriesByName.get(entry.name).push(entry));
  return entriesByName;
};

/**
 * A record has several revisions when one was unreadable at an earlier launch and a later one was
 * started from the defaults. The oldest revision of a slice wins; a chunk keeps the items of all.
 */
const mergeRevisions = (name, values) => {
  if (values.length === 1 || !isChunkName(name)) return values[0];
  return [...new Map(values.flat().map((item) => [item.id, item])).values()];
};

/**
 * Loads every record that it can, and changes nothing. Resolves to `{ state, failures, inventory }`:
 * `failures` are the `{ name, failure }` of records without a readable revision, and `inventory`
 * describes the stored keys for createStateWriter.
 */
export const readStorage = async (storage) => {
  const [keys, ignoredKeys] = await Promise.all([storage.getAllKeys(), readJournal(storage)]);
  const storedEntries = keys
    .map(parseRecordKey)
    .filter(Boolean)
    .sort((first, second) => first.revision - second.revision);
  const entries = await Promise.all(
    storedEntries
      .filter(({ key }) => !ignoredKeys.has(key))
      .map((entry) => readEntry(storage, entry)),
  );

  const records = new Map();
  const savedRecords = new Map();
  groupByName(entries).forEach((revisions, name) => {
    const readable = revisions.filter(({ failure }) => !failure);
    const value = mergeRevisions(
      name,
      readable.map((entry) => entry.value),
    );
    records.set(name, value);
    if (readable.length > 0)
      savedRecords.set(name, { value, keys: readable.map(({ key }) => key) });
  });

  const unreadableEntries = entries.filter(({ failure }) => failure);
  return {
    state: convertRecordsToState(records),
    failures: unreadableEntries.filter(({ name }) => !savedRecords.has(name)),
    inventory: {
      savedRecords,
      unreadableEntries,
      staleKeys: keys.filter((key) => ignoredKeys.has(key)),
      revision: Math.max(0, ...storedEntries.map(({ revision }) => revision)),
    },
  };
};

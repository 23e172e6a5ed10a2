import { RECORD_FORMAT_VERSION } from './migrations';

/** Exists only during a write. It holds the keys that a load must ignore, as a JSON array. */
export const JOURNAL_KEY = 'quarterturn:journal';

const RECORD_KEY_PATTERN = /^quarterturn:v(\d+):(.+):(\d+)$/;

export const formatRecordKey = (name, revision) =>
  `quarterturn:v${RECORD_FORMAT_VERSION}:${name}:${revision}`;

/** Returns `{ key, version, name, revision }`, or null when `key` is not a record key. */
export const parseRecordKey = (key) => {
  const match = RECORD_KEY_PATTERN.exec(key);
  return match && { key, version: Number(match[1]), name: match[2], revision: Number(match[3]) };
};

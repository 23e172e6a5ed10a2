import { z } from 'zod';
import { CHUNK_LENGTH } from '../chunkedList';
import { migrateRecord, RECORD_FORMAT_VERSION } from './migrations';
import { describeRecords } from './recordLabels';
import {
  convertRecordsToState,
  convertStateToRecords,
  getSliceName,
  isChunkName,
  isRecordName,
} from './records';
import { ITEM_SCHEMAS, SLICE_SCHEMAS } from './schemas';

const BACKUP_FORMAT = 'quarterturn-backup';
const MAX_BACKUP_MB = 100;
// Undo can lengthen a chunk a little; a far longer one would not fit in a row on Android.
const MAX_CHUNK_LENGTH = 10 * CHUNK_LENGTH;
const NOT_A_BACKUP_MESSAGE =
  'This file is not a Quarterturn backup. To bring in times from a timer’s export, use “Import and export”.';

const ENVELOPE_SCHEMA = z.object({
  version: z.int().positive(),
  createdAt: z.iso.datetime(),
  records: z.record(z.string().refine(isRecordName), z.unknown()),
});

/** Its `message` is written for the user. */
export class BackupError extends Error {}

/** Returns the text of a backup file: every record except the entitlement. */
export const formatBackup = (state, createdAt) => {
  const records = convertStateToRecords(state);
  records.delete('entitlement');
  return JSON.stringify({
    format: BACKUP_FORMAT,
    version: RECORD_FORMAT_VERSION,
    createdAt,
    records: Object.fromEntries(records),
  });
};

const parseJson = (text) => {
  try {
    // trim() also removes a byte-order mark.
    return JSON.parse(text.trim());
  } catch {
    throw new BackupError(
      text.includes(BACKUP_FORMAT)
        ? 'This backup is incomplete or damaged. Try another copy of it.'
        : NOT_A_BACKUP_MESSAGE,
    );
  }
};

const parseEnvelope = (json) => {
  if (json?.format !== BACKUP_FORMAT) throw new BackupError(NOT_A_BACKUP_MESSAGE);
  if (json.version > RECORD_FORMAT_VERSION) {
    throw new BackupError('A newer version of Quarterturn made this backup. Update the app first.');
  }
  const { success, data } = ENVELOPE_SCHEMA.safeParse(json);
  if (!success) throw new BackupError('This backup is damaged. Try another copy of it.');
  return data;
};

const parseRecord = (name, value) => {
  const schema = isChunkName(name)
    ? z.array(ITEM_SCHEMAS[getSliceName(name)]).max(MAX_CHUNK_LENGTH)
    : SLICE_SCHEMAS[name];
  const { success, data } = schema.safeParse(value);
  if (success) return data;
  throw new BackupError(
    `This backup is damaged in its ${describeRecords([name])}. Try another copy of it.`,
  );
};

/** Validates all of `text` and returns `{ createdAt, state }`, or throws a BackupError. */
export const parseBackup = (text) => {
  const { version, createdAt, records } = parseEnvelope(parseJson(text));
  const parsedRecords = Object.entries(records).map(([name, value]) => [
    name,
    parseRecord(name, migrateRecord({ name, value, version })),
  ]);
  return { createdAt, state: convertRecordsToState(new Map(parsedRecords)) };
};

/** `file` comes from the files service. One over the size limit is refused without being read. */
export const readBackupFile = async (file) => {
  if (file.byteCount > MAX_BACKUP_MB * 1_000_000) {
    throw new BackupError(`This file is over the ${MAX_BACKUP_MB} MB limit for a backup.`);
  }
  return parseBackup(await file.readText());
};

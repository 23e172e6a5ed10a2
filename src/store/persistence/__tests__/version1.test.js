// The files in version1/ hold what release 1.0.0 wrote. Never edit them: after a format change, add a
// migration and update only the expectations here.
import { createMemoryStorage } from '../../../../test/createMemoryStorage';
import { parseBackup } from '../backup';
import { readStorage } from '../readStorage';
import { convertStateToRecords } from '../records';
import BACKUP from './version1/backup.json';
import VALUES_BY_KEY from './version1/storage.json';

const getRecords = (state) => Object.fromEntries(convertStateToRecords(state));

it('loads every record of version 1 storage', async () => {
  const pairs = Object.entries(VALUES_BY_KEY).map(([key, value]) => [key, JSON.stringify(value)]);

  const { state } = await readStorage(createMemoryStorage(pairs));

  expect(getRecords(state)).toMatchObject({
    ...BACKUP.records,
    entitlement: VALUES_BY_KEY['quarterturn:v1:entitlement:23'],
  });
});

it('restores every record of a version 1 backup', () => {
  const { state } = parseBackup(JSON.stringify(BACKUP));

  expect(getRecords(state)).toMatchObject(BACKUP.records);
});

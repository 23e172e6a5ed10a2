export const RECORD_FORMAT_VERSION = 1;

// MIGRATIONS[n](name, value) converts a record from version n to n + 1. Never edit a released one.
const MIGRATIONS = {};

export const migrateRecord = ({ name, value, version }) => {
  let migratedValue = value;
  for (let sourceVersion = version; sourceVersion < RECORD_FORMAT_VERSION; sourceVersion += 1) {
    migratedValue = MIGRATIONS[sourceVersion](name, migratedValue);
  }
  return migratedValue;
};

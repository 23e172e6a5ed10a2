import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));
const CONNECTION_TIMEOUT_MS = 10_000;

export const applyMigrations = (databaseUrl, logger) =>
  runner({
    databaseUrl: { connectionString: databaseUrl, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS },
    dir: MIGRATIONS_DIRECTORY,
    direction: 'up',
    migrationsTable: 'migrations',
    // Instances that start together migrate one after the other.
    advisoryLockMode: 'wait',
    logger,
  }).catch((cause) => {
    throw new Error('Migrating the database at DATABASE_URL failed.', { cause });
  });

import { randomBytes } from 'node:crypto';
import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 5000;
const DEV_DATABASE_NAME = 'quarterturn_dev';

// The database that this URL names is used only to create and drop others.
const maintenanceUrl = process.env.DATABASE_URL || 'postgres://postgres@localhost:5432/postgres';

const getDatabaseUrl = (databaseName) => {
  const url = new URL(maintenanceUrl);
  url.pathname = databaseName;
  return url.href;
};

/** Runs one statement on a connection of its own and returns the rows. */
export const queryRows = async (databaseUrl, statement, values) => {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect().catch((cause) => {
    throw new Error(
      `PostgreSQL is unreachable at ${client.host}:${client.port} ` +
        `(${cause.message || cause.code}); start it or set DATABASE_URL.`,
      { cause },
    );
  });
  try {
    return (await client.query(statement, values)).rows;
  } finally {
    await client.end();
  }
};

/** Returns the URL of the development database, which is created once and kept between runs. */
export const ensureDevDatabase = async () => {
  const rows = await queryRows(maintenanceUrl, 'SELECT FROM pg_database WHERE datname = $1', [
    DEV_DATABASE_NAME,
  ]);
  if (rows.length === 0) await queryRows(maintenanceUrl, `CREATE DATABASE ${DEV_DATABASE_NAME}`);
  return getDatabaseUrl(DEV_DATABASE_NAME);
};

/** Creates an empty database with a random name and returns `{ url, drop }`. */
export const createTestDatabase = async () => {
  const databaseName = `quarterturn_test_${randomBytes(8).toString('hex')}`;
  await queryRows(maintenanceUrl, `CREATE DATABASE ${databaseName}`);
  return {
    url: getDatabaseUrl(databaseName),
    drop: () => queryRows(maintenanceUrl, `DROP DATABASE ${databaseName} WITH (FORCE)`),
  };
};

import pg from 'pg';
import { ApiError } from './apiError.js';

// Shorter than the app's 8 s request timeout, so that an outage is answered with 503.
const DATABASE_TIMEOUT_MS = 3000;

const throwDatabaseError = (cause) => {
  throw new ApiError('serviceUnavailable', 'The database request failed.', { cause });
};

const createQueryFunction = (connection) => (statement, values) =>
  connection.query(statement, values).catch(throwDatabaseError);

/** Wraps a connection pool. Every database failure rejects with `serviceUnavailable`. */
export const createDatabase = (databaseUrl, logger) => {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: DATABASE_TIMEOUT_MS,
    query_timeout: DATABASE_TIMEOUT_MS,
    // Releases the locks of an instance that lost its connection inside a transaction.
    idle_in_transaction_session_timeout: DATABASE_TIMEOUT_MS,
  });

  // An 'error' event without a listener ends the process. The pool covers idle clients only.
  const logConnectionError = ({ message }) => logger.warn(`Database connection lost: ${message}`);
  pool.on('error', logConnectionError);

  const runTransaction = async (runStatements) => {
    const client = await pool.connect().catch(throwDatabaseError);
    const query = createQueryFunction(client);
    let isCommitted = false;
    client.on('error', logConnectionError);
    try {
      await query('BEGIN');
      const result = await runStatements({ query });
      await query('COMMIT');
      isCommitted = true;
      return result;
    } finally {
      client.off('error', logConnectionError);
      // release(true) closes the connection, which rolls the transaction back.
      client.release(!isCommitted);
    }
  };

  return { query: createQueryFunction(pool), runTransaction, close: () => pool.end() };
};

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
    let rollbackError;
    client.on('error', logConnectionError);
    try {
      await query('BEGIN');
      const result = await runStatements({ query });
      await query('COMMIT');
      return result;
    } catch (error) {
      await query('ROLLBACK').catch((cause) => {
        rollbackError = cause;
      });
      throw error;
    } finally {
      client.off('error', logConnectionError);
      // Given an error, release() closes the connection instead of reusing it.
      client.release(rollbackError);
    }
  };

  return { query: createQueryFunction(pool), runTransaction, close: () => pool.end() };
};

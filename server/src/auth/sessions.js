import { createHash, randomBytes } from 'node:crypto';
import { ApiError } from '../apiError.js';

const TOKEN_BYTE_COUNT = 32;
const SESSION_LIFETIME_DAYS = 365;

/** Selects the unexpired session whose token hash is $1. */
export const SESSION_SQL =
  'SELECT user_id FROM sessions WHERE token_hash = $1 AND expires_at > now()';

const hashToken = (token) => createHash('sha256').update(token).digest();

const getBearerToken = (request) => {
  const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
  if (!token) throw new ApiError('unauthorized', 'The Authorization header has no Bearer token.');
  return token;
};

/** Returns the token of a new session. The database holds only its hash. */
export const createSession = async (database, userId) => {
  await database.query('DELETE FROM sessions WHERE expires_at <= now()');
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  await database.query(
    `INSERT INTO sessions (token_hash, user_id, expires_at)
     VALUES ($1, $2, now() + make_interval(days => $3))`,
    [hashToken(token), userId, SESSION_LIFETIME_DAYS],
  );
  return token;
};

/** Returns the row of a `statement` built on SESSION_SQL, or throws `unauthorized`. */
export const querySession = async (database, request, statement) => {
  const { rows } = await database.query(statement, [hashToken(getBearerToken(request))]);
  if (rows.length === 0) throw new ApiError('unauthorized', 'The token is unknown or expired.');
  return rows[0];
};

/** Returns the id of the user whose token `request` carries. */
export const authenticateRequest = async (database, request) =>
  (await querySession(database, request, SESSION_SQL)).user_id;

export const deleteSession = (database, request) =>
  database.query('DELETE FROM sessions WHERE token_hash = $1', [
    hashToken(getBearerToken(request)),
  ]);

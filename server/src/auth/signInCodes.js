import { createHmac, randomInt, timingSafeEqual } from 'node:crypto';
import { ApiError } from '../apiError.js';
import { SIGN_IN_CODE_LENGTH } from '../signInSchemas.js';

export const CODE_LIFETIME_MINUTES = 10;
const MAX_FAILURES_PER_CODE = 5;
const MAX_FAILURES_PER_DAY = 20;
const MAX_SENDS_PER_HOUR = 5;

const generateCode = () =>
  String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');

/** Serializes the transactions of one address, across all instances. */
const lockAddress = (transaction, emailHash) =>
  transaction.query('SELECT pg_advisory_xact_lock($1)', [emailHash.readBigInt64BE()]);

const assertBelowSendLimit = async (transaction, emailHash) => {
  const { rowCount } = await transaction.query(
    `SELECT FROM sign_in_codes WHERE email_hash = $1 AND created_at > now() - interval '1 hour'`,
    [emailHash],
  );
  if (rowCount >= MAX_SENDS_PER_HOUR) {
    throw new ApiError('rateLimited', `email is limited to ${MAX_SENDS_PER_HOUR} codes an hour.`);
  }
};

const assertBelowFailureLimit = async (transaction, emailHash) => {
  const { rows } = await transaction.query(
    `SELECT coalesce(sum(failure_count), 0)::integer AS "failureCount" FROM sign_in_codes
     WHERE email_hash = $1 AND created_at > now() - interval '1 day'`,
    [emailHash],
  );
  if (rows[0].failureCount >= MAX_FAILURES_PER_DAY) {
    throw new ApiError(
      'rateLimited',
      `email is limited to ${MAX_FAILURES_PER_DAY} failures a day.`,
    );
  }
};

/** Returns the row of the newest code that was sent, or throws if that code is no longer usable. */
const getUsableCodeRow = async (transaction, emailHash) => {
  const { rows } = await transaction.query(
    `SELECT id, state, code_hash AS "codeHash", failure_count AS "failureCount" FROM sign_in_codes
     WHERE email_hash = $1 AND state <> 'sending' AND created_at > now() - make_interval(mins => $2)
     ORDER BY id DESC LIMIT 1`,
    [emailHash, CODE_LIFETIME_MINUTES],
  );
  const [row] = rows;
  if (row?.state !== 'sent') {
    throw new ApiError('expiredCode', 'code is expired, already used or was never requested.');
  }
  if (row.failureCount >= MAX_FAILURES_PER_CODE) {
    throw new ApiError('tooManyAttempts', `code is limited to ${MAX_FAILURES_PER_CODE} attempts.`);
  }
  return row;
};

export const createSignInCodes = ({ database, mailer, secret }) => {
  const computeHash = (...parts) => createHmac('sha256', secret).update(parts.join('\n')).digest();

  const insertCode = (email, code) =>
    database.runTransaction(async (transaction) => {
      const emailHash = computeHash(email);
      await lockAddress(transaction, emailHash);
      await assertBelowSendLimit(transaction, emailHash);
      await assertBelowFailureLimit(transaction, emailHash);
      const { rows } = await transaction.query(
        'INSERT INTO sign_in_codes (email_hash, code_hash) VALUES ($1, $2) RETURNING id',
        [emailHash, computeHash(email, code)],
      );
      return rows[0].id;
    });

  /** Mails a code that replaces the previous one. A failed send changes no code and no limit. */
  const issueCode = async (email) => {
    await database.query(`DELETE FROM sign_in_codes WHERE created_at < now() - interval '1 day'`);
    const code = generateCode();
    const codeId = await insertCode(email, code);
    try {
      await mailer.sendCode(email, code);
    } catch (error) {
      await database.query('DELETE FROM sign_in_codes WHERE id = $1', [codeId]);
      throw error;
    }
    await database.query(`UPDATE sign_in_codes SET state = 'sent' WHERE id = $1`, [codeId]);
  };

  const recordAttempt = (email, code) =>
    database.runTransaction(async (transaction) => {
      const emailHash = computeHash(email);
      await lockAddress(transaction, emailHash);
      await assertBelowFailureLimit(transaction, emailHash);
      const { id, codeHash } = await getUsableCodeRow(transaction, emailHash);
      const isCorrect = timingSafeEqual(codeHash, computeHash(email, code));
      const statement = isCorrect
        ? `UPDATE sign_in_codes SET state = 'consumed' WHERE id = $1`
        : 'UPDATE sign_in_codes SET failure_count = failure_count + 1 WHERE id = $1';
      await transaction.query(statement, [id]);
      return isCorrect;
    });

  const consumeCode = async (email, code) => {
    // Throwing inside the transaction would roll the failure count back.
    const isCorrect = await recordAttempt(email, code);
    if (!isCorrect) throw new ApiError('invalidCode', 'code does not match.');
  };

  return { issueCode, consumeCode };
};

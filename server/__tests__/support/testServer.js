import assert from 'node:assert/strict';
import { createTestDatabase, queryRows } from '../../../dev/server/databases.js';
import { DEV_ENVIRONMENT } from '../../../dev/server/devEnvironment.js';
import { fakeVerifiers } from '../../../dev/server/fakeVerifiers.js';
import { startMailSink } from '../../../dev/server/mailSink.js';
import { createServer } from '../../src/createServer.js';
import { parseSettings } from '../../src/settings.js';
import { createApiClient } from './apiClient.js';

export const EMAIL = 'ann@example.com';
export const OTHER_EMAIL = 'bob@example.com';

export const getIncorrectCode = (code) => (code === '000000' ? '000001' : '000000');

/** Creates an empty database and an SMTP server, which `context.after` removes. */
export const createDependencies = async (context) => {
  const database = await createTestDatabase();
  context.after(database.drop);
  const mailSink = await startMailSink();
  context.after(mailSink.close);
  return {
    mailSink,
    environment: { ...DEV_ENVIRONMENT, DATABASE_URL: database.url, SMTP_URL: mailSink.url },
    queryRows: (statement, values) => queryRows(database.url, statement, values),
  };
};

/** Starts one server instance on loopback. `environment` overrides the dependencies' variables. */
export const startInstance = async (
  context,
  dependencies,
  { environment, verifiers = fakeVerifiers } = {},
) => {
  const logLines = [];
  const server = await createServer({
    settings: parseSettings({ ...dependencies.environment, ...environment }),
    verifiers,
    logStream: { write: (line) => logLines.push(line) },
  });
  context.after(() => server.close());
  const client = createApiClient(await server.listen({ host: '127.0.0.1', port: 0 }));

  const receiveCode = async (email = EMAIL) => {
    assert.equal((await client.requestCode(email)).status, 204);
    return dependencies.mailSink.getNewestCode(email);
  };

  const signIn = async (email = EMAIL) => {
    const { status, body } = await client.verifyCode(email, await receiveCode(email));
    assert.equal(status, 200);
    return body.token;
  };

  const isPremium = async (token) => (await client.getEntitlement(token)).body.premium;

  const backdateCodes = (interval) =>
    dependencies.queryRows('UPDATE sign_in_codes SET created_at = created_at - $1::interval', [
      interval,
    ]);

  return { ...dependencies, ...client, logLines, receiveCode, signIn, isPremium, backdateCodes };
};

export const startTestServer = async (context, options) =>
  startInstance(context, await createDependencies(context), options);

import assert from 'node:assert/strict';
import { createHash, createHmac } from 'node:crypto';
import { describe, it } from 'node:test';
import { EMAIL, startTestServer } from './support/testServer.js';

const RECEIPT = 'dev-receipt:order-1';

describe('the database', () => {
  it('holds a code as a hash keyed by AUTH_CODE_SECRET', async (context) => {
    const server = await startTestServer(context);
    const code = await server.receiveCode();
    const hmac = createHmac('sha256', server.environment.AUTH_CODE_SECRET);
    assert.deepEqual(await server.queryRows('SELECT code_hash FROM sign_in_codes'), [
      { code_hash: hmac.update(`${EMAIL}\n${code}`).digest() },
    ]);
  });

  it('holds a token as its SHA-256 hash', async (context) => {
    const server = await startTestServer(context);
    const token = await server.signIn();
    assert.deepEqual(await server.queryRows('SELECT token_hash FROM sessions'), [
      { token_hash: createHash('sha256').update(token).digest() },
    ]);
  });
});

describe('the log', () => {
  it('omits the email, code, token and receipt of a purchase', async (context) => {
    const server = await startTestServer(context);
    const token = await server.signIn();
    await server.postReceipt(token, 'apple', RECEIPT);
    const logText = server.logLines.join('');
    assert.match(logText, /entitlement\/verify/);
    for (const secret of [EMAIL, server.mailSink.getNewestCode(EMAIL), token, RECEIPT]) {
      assert.doesNotMatch(logText, new RegExp(`\\D${secret}\\D`));
    }
  });

  it('omits the row values of a database error', async (context) => {
    const server = await startTestServer(context);
    await server.queryRows('ALTER TABLE purchases ADD CONSTRAINT reject_all CHECK (false)');
    await server.postReceipt(await server.signIn(), 'apple', RECEIPT);
    assert.match(server.logLines.join(''), /reject_all/);
    assert.doesNotMatch(server.logLines.join(''), /dev-receipt/);
  });

  it('omits a body that is not valid JSON', async (context) => {
    const server = await startTestServer(context);
    await server.sendRequest('POST', '/entitlement/verify', { body: RECEIPT });
    assert.match(server.logLines.join(''), /invalidRequest/);
    assert.doesNotMatch(server.logLines.join(''), /dev-receipt/);
  });
});

import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { assertApiError } from './support/apiClient.js';
import { EMAIL, getIncorrectCode, OTHER_EMAIL, startTestServer } from './support/testServer.js';

describe('POST /auth/code', () => {
  it('mails a 6-digit code from MAIL_FROM', async (context) => {
    const server = await startTestServer(context);
    await server.requestCode(EMAIL);
    const [{ recipient, source }] = server.mailSink.messages;
    assert.equal(recipient, EMAIL);
    assert.match(source, /^From: Quarterturn <sign-in@quarterturn\.test>/m);
    assert.match(source, /sign-in code is \d{6}\./);
  });

  it('rejects a malformed email and sends no mail', async (context) => {
    const server = await startTestServer(context);
    const malformedEmails = [
      undefined,
      42,
      '',
      'ann',
      `${EMAIL}, ${OTHER_EMAIL}`,
      `${EMAIL}\r\nBcc: ${OTHER_EMAIL}`,
      `${'a'.repeat(250)}@example.com`,
    ];
    for (const email of malformedEmails) {
      assertApiError(await server.requestCode(email), 400, 'invalidRequest');
    }
    assert.deepEqual(server.mailSink.messages, []);
  });

  it('deletes codes older than one day', async (context) => {
    const server = await startTestServer(context);
    await server.receiveCode();
    await server.backdateCodes('25 hours');
    await server.receiveCode(OTHER_EMAIL);
    assert.equal((await server.queryRows('SELECT FROM sign_in_codes')).length, 1);
  });
});

describe('POST /auth/verify', () => {
  it('returns a token that authenticates requests', async (context) => {
    const server = await startTestServer(context);
    const { body } = await server.verifyCode(EMAIL, await server.receiveCode());
    assert.equal((await server.getEntitlement(body.token)).status, 200);
  });

  it('ignores case and surrounding whitespace in email', async (context) => {
    const server = await startTestServer(context);
    await server.signIn(EMAIL);
    await server.requestCode(' Ann@Example.com ');
    const { body } = await server.verifyCode(
      'ANN@example.com ',
      server.mailSink.getNewestCode(EMAIL),
    );
    assert.deepEqual(await server.queryRows('SELECT id, email FROM users'), [
      { id: body.userId, email: EMAIL },
    ]);
  });

  it('rejects an incorrect code', async (context) => {
    const server = await startTestServer(context);
    const code = await server.receiveCode();
    assertApiError(await server.verifyCode(EMAIL, getIncorrectCode(code)), 400, 'invalidCode');
  });

  it('rejects a code that is not a string of 6 digits', async (context) => {
    const server = await startTestServer(context);
    for (const code of [undefined, 123456, '12345', '1234567', 'abcdef']) {
      assertApiError(await server.verifyCode(EMAIL, code), 400, 'invalidRequest');
    }
  });

  it('rejects a code that was sent to another address', async (context) => {
    const server = await startTestServer(context);
    const code = await server.receiveCode(OTHER_EMAIL);
    assertApiError(await server.verifyCode(EMAIL, code), 400, 'expiredCode');
  });

  it('rejects the second use of a code', async (context) => {
    const server = await startTestServer(context);
    const code = await server.receiveCode();
    await server.verifyCode(EMAIL, code);
    assertApiError(await server.verifyCode(EMAIL, code), 400, 'expiredCode');
  });

  it('accepts a code after 9 minutes', async (context) => {
    const server = await startTestServer(context);
    const code = await server.receiveCode();
    await server.backdateCodes('9 minutes');
    assert.equal((await server.verifyCode(EMAIL, code)).status, 200);
  });

  it('rejects a code after 10 minutes', async (context) => {
    const server = await startTestServer(context);
    const code = await server.receiveCode();
    await server.backdateCodes('10 minutes');
    assertApiError(await server.verifyCode(EMAIL, code), 400, 'expiredCode');
  });

  it('rejects a replaced code after its replacement is used', async (context) => {
    const server = await startTestServer(context);
    const replacedCode = await server.receiveCode();
    await server.signIn();
    assertApiError(await server.verifyCode(EMAIL, replacedCode), 400, 'expiredCode');
  });
});

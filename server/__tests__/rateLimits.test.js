import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { assertApiError, countOutcomes, sendInParallel } from './support/apiClient.js';
import { EMAIL, getIncorrectCode, OTHER_EMAIL, startTestServer } from './support/testServer.js';

/** Requests a code, fails `failureCount` attempts at it, and returns the correct code. */
const failAttempts = async (server, failureCount) => {
  const code = await server.receiveCode();
  await sendInParallel(failureCount, () => server.verifyCode(EMAIL, getIncorrectCode(code)));
  return code;
};

const reachDailyFailureLimit = async (server) => {
  for (let codeIndex = 0; codeIndex < 4; codeIndex += 1) await failAttempts(server, 4);
  return failAttempts(server, 4);
};

const reachSendLimit = (server) => sendInParallel(5, () => server.requestCode(EMAIL));

describe('attempt limits per address', () => {
  it('accepts the correct code after 4 failures', async (context) => {
    const server = await startTestServer(context);
    const code = await failAttempts(server, 4);
    assert.equal((await server.verifyCode(EMAIL, code)).status, 200);
  });

  it('rejects the correct code after 5 failures', async (context) => {
    const server = await startTestServer(context);
    const code = await failAttempts(server, 5);
    assertApiError(await server.verifyCode(EMAIL, code), 429, 'tooManyAttempts');
  });

  it('accepts a new code after 5 failures', async (context) => {
    const server = await startTestServer(context);
    await failAttempts(server, 5);
    assert.equal((await server.verifyCode(EMAIL, await server.receiveCode())).status, 200);
  });

  it('rejects the correct code after 20 failures across resends', async (context) => {
    const server = await startTestServer(context);
    const code = await reachDailyFailureLimit(server);
    assertApiError(await server.verifyCode(EMAIL, code), 429, 'rateLimited');
  });

  it('sends no code until 24 hours after 20 failures', async (context) => {
    const server = await startTestServer(context);
    await reachDailyFailureLimit(server);
    await server.backdateCodes('23 hours');
    assertApiError(await server.requestCode(EMAIL), 429, 'rateLimited');
    await server.backdateCodes('1 hour');
    assert.equal((await server.requestCode(EMAIL)).status, 204);
  });
});

describe('send limit per address', () => {
  it('resets after one hour', async (context) => {
    const server = await startTestServer(context);
    await reachSendLimit(server);
    assertApiError(await server.requestCode(EMAIL), 429, 'rateLimited');
    await server.backdateCodes('1 hour');
    assert.equal((await server.requestCode(EMAIL)).status, 204);
  });

  it('does not affect another address', async (context) => {
    const server = await startTestServer(context);
    await reachSendLimit(server);
    assert.equal((await server.requestCode(OTHER_EMAIL)).status, 204);
  });

  it('persists after account deletion', async (context) => {
    const server = await startTestServer(context);
    const token = await server.signIn();
    await reachSendLimit(server);
    await server.deleteAccount(token);
    assertApiError(await server.requestCode(EMAIL), 429, 'rateLimited');
  });
});

describe('request limit per IP address', () => {
  const startLimitedServer = (context, environment) =>
    startTestServer(context, { environment: { IP_REQUEST_LIMIT: '2', ...environment } });

  const countForwardedOutcomes = async (server, getHeaderValue) =>
    countOutcomes(
      await sendInParallel(3, (index) =>
        server.requestCode(EMAIL, { 'x-forwarded-for': getHeaderValue(index) }),
      ),
    );

  for (const path of ['/auth/code', '/auth/verify', '/entitlement/verify']) {
    it(`applies to POST ${path}`, async (context) => {
      const server = await startLimitedServer(context);
      const responses = await sendInParallel(3, () => server.sendRequest('POST', path));
      assert.equal(countOutcomes(responses).rateLimited, 1);
    });
  }

  it('ignores X-Forwarded-For by default', async (context) => {
    const server = await startLimitedServer(context);
    const counts = await countForwardedOutcomes(server, (index) => `192.0.2.${index}`);
    assert.deepEqual(counts, { success: 2, rateLimited: 1 });
  });

  it('counts each client of a trusted proxy separately', async (context) => {
    const server = await startLimitedServer(context, { TRUSTED_PROXIES: 'loopback' });
    const counts = await countForwardedOutcomes(server, (index) => `192.0.2.${index}`);
    assert.deepEqual(counts, { success: 3 });
  });

  it('ignores addresses that a client prepends to X-Forwarded-For', async (context) => {
    const server = await startLimitedServer(context, { TRUSTED_PROXIES: 'loopback' });
    const counts = await countForwardedOutcomes(server, (index) => `192.0.2.${index}, 192.0.2.99`);
    assert.deepEqual(counts, { success: 2, rateLimited: 1 });
  });
});

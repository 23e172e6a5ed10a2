import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { assertApiError } from './support/apiClient.js';
import { OTHER_EMAIL, startTestServer } from './support/testServer.js';

const RECEIPT = 'dev-receipt:order-1';

describe('sessions', () => {
  for (const [description, token] of [
    ['a missing', undefined],
    ['an unknown', 'unknown'],
  ]) {
    it(`rejects ${description} token`, async (context) => {
      const server = await startTestServer(context);
      assertApiError(await server.getEntitlement(token), 401, 'unauthorized');
      assertApiError(await server.postReceipt(token, 'apple', RECEIPT), 401, 'unauthorized');
      assertApiError(await server.deleteAccount(token), 401, 'unauthorized');
    });
  }

  it('rejects a token after 365 days', async (context) => {
    const server = await startTestServer(context);
    const token = await server.signIn();
    await server.queryRows(`UPDATE sessions SET expires_at = expires_at - interval '365 days'`);
    assertApiError(await server.getEntitlement(token), 401, 'unauthorized');
  });
});

describe('POST /auth/sign-out', () => {
  it('ends only the session of its token', async (context) => {
    const server = await startTestServer(context);
    const [token, otherToken] = [await server.signIn(), await server.signIn()];
    await server.signOut(token);
    assertApiError(await server.getEntitlement(token), 401, 'unauthorized');
    assert.equal((await server.getEntitlement(otherToken)).status, 200);
  });

  it('is idempotent', async (context) => {
    const server = await startTestServer(context);
    const token = await server.signIn();
    await server.signOut(token);
    assert.equal((await server.signOut(token)).status, 204);
  });
});

describe('DELETE /account', () => {
  it('deletes the user with all sessions and purchases', async (context) => {
    const server = await startTestServer(context);
    await server.postReceipt(await server.signIn(), 'apple', RECEIPT);
    assert.equal((await server.deleteAccount(await server.signIn())).status, 204);
    for (const table of ['users', 'sessions', 'purchases']) {
      assert.deepEqual(await server.queryRows(`SELECT * FROM ${table}`), []);
    }
  });

  it('keeps other accounts', async (context) => {
    const server = await startTestServer(context);
    const otherToken = await server.signIn(OTHER_EMAIL);
    await server.deleteAccount(await server.signIn());
    assert.equal((await server.getEntitlement(otherToken)).status, 200);
  });

  it('leaves the receipt usable by a new account', async (context) => {
    const server = await startTestServer(context);
    const token = await server.signIn();
    await server.postReceipt(token, 'apple', RECEIPT);
    await server.deleteAccount(token);
    const { body } = await server.postReceipt(await server.signIn(), 'apple', RECEIPT);
    assert.equal(body.premium, true);
  });
});

describe('GET /delete-account', () => {
  it('serves the page with the stylesheet and script that it references', async (context) => {
    const server = await startTestServer(context);
    const { body } = await server.sendRequest('GET', '/delete-account');
    const paths = Array.from(body.matchAll(/(?:href|src)="(.+?)"/g), ([, path]) => path);
    const responses = await Promise.all(paths.map((path) => server.sendRequest('GET', path)));
    assert.deepEqual(
      responses.map(({ headers }) => headers.get('content-type')),
      ['text/css; charset=utf-8', 'text/javascript; charset=utf-8'],
    );
  });
});

import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { assertApiError } from './support/apiClient.js';
import { OTHER_EMAIL, startTestServer } from './support/testServer.js';

const RECEIPT = 'dev-receipt:order-1';
const FREE_ENTITLEMENT = { premium: false, orderRef: null };
const PREMIUM_ENTITLEMENT = { premium: true, orderRef: 'order-1' };

describe('GET /entitlement', () => {
  it('returns no premium for a new user', async (context) => {
    const server = await startTestServer(context);
    assert.deepEqual((await server.getEntitlement(await server.signIn())).body, FREE_ENTITLEMENT);
  });

  it('returns a purchase posted in another session', async (context) => {
    const server = await startTestServer(context);
    await server.postReceipt(await server.signIn(), 'apple', RECEIPT);
    assert.deepEqual(
      (await server.getEntitlement(await server.signIn())).body,
      PREMIUM_ENTITLEMENT,
    );
  });
});

describe('POST /entitlement/verify', () => {
  it('is idempotent', async (context) => {
    const server = await startTestServer(context);
    const token = await server.signIn();
    await server.postReceipt(token, 'apple', RECEIPT);
    assert.deepEqual((await server.postReceipt(token, 'apple', RECEIPT)).body, PREMIUM_ENTITLEMENT);
    assert.deepEqual(await server.queryRows('SELECT receipt FROM purchases'), [
      { receipt: RECEIPT },
    ]);
  });

  it('moves a purchase to the account that posted it last', async (context) => {
    const server = await startTestServer(context);
    const [firstToken, secondToken] = [await server.signIn(), await server.signIn(OTHER_EMAIL)];
    await server.postReceipt(firstToken, 'apple', RECEIPT);
    await server.postReceipt(secondToken, 'apple', RECEIPT);
    assert.deepEqual((await server.getEntitlement(firstToken)).body, FREE_ENTITLEMENT);
    assert.deepEqual((await server.getEntitlement(secondToken)).body, PREMIUM_ENTITLEMENT);
  });

  it('keeps premium after an invalid receipt', async (context) => {
    const server = await startTestServer(context);
    const token = await server.signIn();
    await server.postReceipt(token, 'apple', RECEIPT);
    assertApiError(await server.postReceipt(token, 'apple', 'invalid'), 422, 'invalidReceipt');
    assert.equal(await server.isPremium(token), true);
  });

  it('rejects an unknown store', async (context) => {
    const server = await startTestServer(context);
    const response = await server.postReceipt(await server.signIn(), 'amazon', RECEIPT);
    assertApiError(response, 400, 'invalidRequest');
  });

  it('rejects a receipt that is not printable text', async (context) => {
    const server = await startTestServer(context);
    const token = await server.signIn();
    for (const receipt of [undefined, '', {}, `${RECEIPT}\0`]) {
      assertApiError(await server.postReceipt(token, 'apple', receipt), 400, 'invalidRequest');
    }
  });

  it('returns 503 for a store that is not configured', async (context) => {
    const server = await startTestServer(context, { verifiers: {} });
    const response = await server.postReceipt(await server.signIn(), 'google', RECEIPT);
    assertApiError(response, 503, 'storeUnavailable');
  });
});

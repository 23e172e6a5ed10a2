import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { assertApiError } from './support/apiClient.js';
import { ORDER_ID, PURCHASE_TOKEN, startGoogleServer } from './support/googleServer.js';

const startWithPurchase = async (context, fields) => {
  const server = await startGoogleServer(context);
  server.addPurchase(fields);
  return server;
};

describe('Google receipt verification', () => {
  it('grants premium for a paid purchase', async (context) => {
    const server = await startWithPurchase(context);
    assert.deepEqual((await server.postReceipt()).body, { premium: true, orderRef: ORDER_ID });
  });

  it('derives orderRef for a promo code purchase', async (context) => {
    const server = await startWithPurchase(context, { orderId: undefined, purchaseType: 1 });
    assert.match((await server.postReceipt()).body.orderRef, /^promo-[0-9a-f]{16}$/);
  });

  it('acknowledges a purchase once', async (context) => {
    const server = await startWithPurchase(context);
    await server.postReceipt();
    await server.postReceipt();
    assert.deepEqual(server.playState.acknowledgedTokens, [PURCHASE_TOKEN]);
  });

  it('retries a failed acknowledgement when the receipt is posted again', async (context) => {
    const server = await startWithPurchase(context);
    server.playState.failures = { acknowledge: { status: 503 } };
    assertApiError(await server.postReceipt(), 503, 'storeUnavailable');
    server.playState.failures = {};
    await server.postReceipt();
    assert.deepEqual(server.playState.acknowledgedTokens, [PURCHASE_TOKEN]);
  });

  for (const [purchaseState, expectedStatus, expectedCode] of [
    [1, 422, 'purchaseRevoked'],
    [2, 409, 'purchasePending'],
    [undefined, 503, 'storeUnavailable'],
  ]) {
    it(`neither grants nor acknowledges purchaseState ${purchaseState}`, async (context) => {
      const server = await startWithPurchase(context, { purchaseState });
      assertApiError(await server.postReceipt(), expectedStatus, expectedCode);
      assert.equal(await server.isPremium(), false);
      assert.deepEqual(server.playState.acknowledgedTokens, []);
    });
  }

  it('rejects a token that Google does not know', async (context) => {
    const server = await startGoogleServer(context);
    assertApiError(await server.postReceipt(), 422, 'invalidReceipt');
  });

  it('URL-encodes the token, so that one purchase has one receipt', async (context) => {
    const server = await startWithPurchase(context);
    assertApiError(await server.postReceipt(`${PURCHASE_TOKEN}?copy=2`), 422, 'invalidReceipt');
  });

  it('reuses an unexpired access token', async (context) => {
    const server = await startWithPurchase(context, { acknowledgementState: 1 });
    await server.postReceipt();
    await server.postReceipt();
    assert.equal(server.playState.tokenRequestCount, 1);
  });

  it('renews an access token that expires within a minute', async (context) => {
    const server = await startWithPurchase(context, { acknowledgementState: 1 });
    server.playState.tokenLifetimeSeconds = 59;
    await server.postReceipt();
    await server.postReceipt();
    assert.equal(server.playState.tokenRequestCount, 2);
  });
});

describe('a Google failure', () => {
  for (const failure of [
    { status: 401, reason: 'permissionDenied' },
    { status: 404, reason: 'applicationNotFound' },
    { status: 429, reason: 'rateLimitExceeded' },
    { status: 500, reason: 'backendError' },
  ]) {
    it(`returns 503 and keeps premium on ${failure.reason}`, async (context) => {
      const server = await startWithPurchase(context);
      await server.postReceipt();
      server.playState.failures = { get: failure };
      assertApiError(await server.postReceipt(), 503, 'storeUnavailable');
      assert.equal(await server.isPremium(), true);
    });
  }

  it('returns 503 when the service account key is rejected', async (context) => {
    const server = await startWithPurchase(context);
    server.playState.isKeyRevoked = true;
    assertApiError(await server.postReceipt(), 503, 'storeUnavailable');
  });

  it('is logged with its reason and without tokens', async (context) => {
    const server = await startWithPurchase(context);
    server.playState.failures = { get: { status: 500, reason: 'backendError' } };
    await server.postReceipt();
    assert.match(server.logLines.join(''), /backendError/);
    assert.doesNotMatch(server.logLines.join(''), /play-(purchase|access)-token/);
  });
});

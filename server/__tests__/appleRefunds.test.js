import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { createAppleVerifier } from '../src/stores/appleVerifier.js';
import { assertApiError } from './support/apiClient.js';
import { BUNDLE_ID, createAppleSigner, SIGNED_DATE_MS } from './support/appleSigner.js';
import { startTestServer } from './support/testServer.js';

const { rootFingerprint, signTransaction, signNotification } = await createAppleSigner();
const verifiers = { apple: createAppleVerifier({ bundleId: BUNDLE_ID, rootFingerprint }) };
const receipt = await signTransaction();
const refundNotification = await signNotification('REFUND', SIGNED_DATE_MS + 1000);
const reversalNotification = await signNotification('REFUND_REVERSED', SIGNED_DATE_MS + 2000);

const startWithPurchase = async (context) => {
  const server = await startTestServer(context, { verifiers });
  const token = await server.signIn();
  assert.equal((await server.postReceipt(token, 'apple', receipt)).body.premium, true);
  return { server, token };
};

describe('POST /notifications/apple', () => {
  for (const [notificationType, expectedPremium] of [
    ['REFUND', false],
    ['REVOKE', false],
    ['REFUND_DECLINED', true],
    ['TEST', true],
  ]) {
    it(`leaves premium ${expectedPremium} after ${notificationType}`, async (context) => {
      const { server, token } = await startWithPurchase(context);
      const { status } = await server.postNotification(await signNotification(notificationType));
      assert.equal(status, 200);
      assert.equal(await server.isPremium(token), expectedPremium);
    });
  }

  it('restores premium after REFUND_REVERSED', async (context) => {
    const { server, token } = await startWithPurchase(context);
    await server.postNotification(refundNotification);
    await server.postNotification(reversalNotification);
    assert.equal(await server.isPremium(token), true);
  });

  it('ignores a refund delivered after its reversal', async (context) => {
    const { server, token } = await startWithPurchase(context);
    await server.postNotification(reversalNotification);
    await server.postNotification(refundNotification);
    assert.equal(await server.isPremium(token), true);
  });

  it("keeps premium from the user's other purchase", async (context) => {
    const { server, token } = await startWithPurchase(context);
    await server.postReceipt(token, 'apple', await signTransaction({ originalTransactionId: '2' }));
    await server.postNotification(refundNotification);
    assert.deepEqual((await server.getEntitlement(token)).body, { premium: true, orderRef: '2' });
  });

  it('rejects a notification signed under another root', async (context) => {
    const { server, token } = await startWithPurchase(context);
    const notification = await (await createAppleSigner()).signNotification('REFUND');
    assertApiError(await server.postNotification(notification), 422, 'invalidReceipt');
    assert.equal(await server.isPremium(token), true);
  });
});

describe('a receipt signed before its refund', () => {
  it('is rejected when the refund arrived first', async (context) => {
    const server = await startTestServer(context, { verifiers });
    await server.postNotification(refundNotification);
    const response = await server.postReceipt(await server.signIn(), 'apple', receipt);
    assertApiError(response, 422, 'purchaseRevoked');
  });

  it('is rejected after account deletion', async (context) => {
    const { server, token } = await startWithPurchase(context);
    await server.postNotification(refundNotification);
    await server.deleteAccount(token);
    const response = await server.postReceipt(await server.signIn(), 'apple', receipt);
    assertApiError(response, 422, 'purchaseRevoked');
  });

  it('is rejected after a receipt with revocationDate was posted', async (context) => {
    const { server, token } = await startWithPurchase(context);
    const revokedReceipt = await signTransaction({ revocationDate: SIGNED_DATE_MS });
    await server.postReceipt(token, 'apple', revokedReceipt);
    assertApiError(await server.postReceipt(token, 'apple', receipt), 422, 'purchaseRevoked');
  });
});

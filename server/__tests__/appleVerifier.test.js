import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { createAppleVerifier } from '../src/stores/appleVerifier.js';
import {
  BUNDLE_ID,
  createAppleSigner,
  generateKeyPair,
  TRANSACTION_ID,
} from './support/appleSigner.js';

const { privateKey: unrelatedKey } = await generateKeyPair();

const verifyReceipt = ({ rootFingerprint }, receipt) =>
  createAppleVerifier({ bundleId: BUNDLE_ID, rootFingerprint }).verifyReceipt(receipt);

const verifyTransaction = async (fields, chainOverrides) => {
  const signer = await createAppleSigner(chainOverrides);
  return verifyReceipt(signer, await signer.signTransaction(fields));
};

const assertInvalidReceipt = (promise, causePattern) =>
  assert.rejects(
    promise,
    ({ code, cause }) => code === 'invalidReceipt' && causePattern.test(cause.message),
  );

describe('Apple receipt verification', () => {
  it('accepts a transaction whose certificates expired after signedDate', async () => {
    assert.deepEqual(await verifyTransaction(), {
      purchaseId: `Production:${TRANSACTION_ID}`,
      orderRef: TRANSACTION_ID,
      isTest: false,
      refund: null,
    });
  });

  it('accepts a Sandbox transaction as a test purchase', async () => {
    assert.equal((await verifyTransaction({ environment: 'Sandbox' })).isTest, true);
  });

  for (const [field, value] of [
    ['bundleId', 'com.example.other'],
    ['productId', 'other_product'],
    ['type', 'Consumable'],
    ['environment', 'Xcode'],
    ['originalTransactionId', undefined],
    ['signedDate', undefined],
    ['signedDate', Date.parse('2020-12-31')],
    ['signedDate', Date.parse('2022-01-02')],
  ]) {
    it(`rejects ${field} ${value}`, () =>
      assertInvalidReceipt(verifyTransaction({ [field]: value }), new RegExp(field)));
  }

  for (const [description, chainOverrides, causePattern] of [
    ['a leaf without its extension', { leaf: { oid: null } }, /extensions/],
    ['an intermediate without its extension', { intermediate: { oid: null } }, /extensions/],
    ['a leaf signed by another key', { leaf: { signingKey: unrelatedKey } }, /issued/],
    [
      'an intermediate signed by another key',
      { intermediate: { signingKey: unrelatedKey } },
      /issued/,
    ],
    ['an intermediate that is not a CA', { intermediate: { isAuthority: false } }, /issued/],
  ]) {
    it(`rejects ${description}`, () =>
      assertInvalidReceipt(verifyTransaction({}, chainOverrides), causePattern));
  }

  it("rejects a chain that does not end at Apple's root", async () => {
    const receipt = await (await createAppleSigner()).signTransaction();
    const verifier = createAppleVerifier({ bundleId: BUNDLE_ID });
    await assertInvalidReceipt(verifier.verifyReceipt(receipt), /pinned root/);
  });

  it('rejects a payload modified after signing', async () => {
    const signer = await createAppleSigner();
    const [header, , signature] = (await signer.signTransaction()).split('.');
    const [, payload] = (await signer.signTransaction({ originalTransactionId: '2' })).split('.');
    await assertInvalidReceipt(
      verifyReceipt(signer, `${header}.${payload}.${signature}`),
      /signature/,
    );
  });
});

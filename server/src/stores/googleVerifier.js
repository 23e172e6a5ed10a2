import { createHash } from 'node:crypto';
import { ApiError } from '../apiError.js';
import { createGooglePlayApi } from './googlePlayApi.js';

const PURCHASE_STATE = { purchased: 0, canceled: 1, pending: 2 };
const ACKNOWLEDGED_STATE = 1;
const TEST_PURCHASE_TYPE = 0;

const throwStoreUnavailable = (cause) => {
  throw new ApiError('storeUnavailable', 'The Google Play request failed.', { cause });
};

const assertPurchased = ({ purchaseState }) => {
  if (purchaseState === PURCHASE_STATE.pending) {
    throw new ApiError('purchasePending', 'Google Play has not received the payment yet.');
  }
  if (purchaseState !== PURCHASE_STATE.purchased) {
    throwStoreUnavailable(new Error(`purchaseState must be 0, 1 or 2, got ${purchaseState}`));
  }
};

/** A promo code purchase has no orderId, so a prefix of its token's hash identifies it. */
const getOrderRef = ({ orderId }, purchaseToken) =>
  orderId || `promo-${createHash('sha256').update(purchaseToken).digest('hex').slice(0, 16)}`;

export const createGoogleVerifier = (apiOptions) => {
  const api = createGooglePlayApi(apiOptions);

  const verifyReceipt = async (purchaseToken) => {
    const purchase = await api.getPurchase(purchaseToken).catch(throwStoreUnavailable);
    if (!purchase) throw new ApiError('invalidReceipt', 'Google Play rejected the purchase token.');
    const verifiedPurchase = {
      purchaseId: purchaseToken,
      orderRef: getOrderRef(purchase, purchaseToken),
      isTest: purchase.purchaseType === TEST_PURCHASE_TYPE,
      refund: null,
    };
    if (purchase.purchaseState === PURCHASE_STATE.canceled) {
      return { ...verifiedPurchase, refund: { purchaseId: purchaseToken, reportedAt: new Date() } };
    }
    assertPurchased(purchase);
    // Google refunds a purchase that is unacknowledged after three days. A failure here rejects,
    // so the app keeps the receipt and posts it again.
    if (purchase.acknowledgementState !== ACKNOWLEDGED_STATE) {
      await api.acknowledgePurchase(purchaseToken).catch(throwStoreUnavailable);
    }
    return verifiedPurchase;
  };

  const listRefunds = async () =>
    (await api.listVoidedPurchases()).map(({ purchaseToken, voidedTimeMillis }) => ({
      purchaseId: purchaseToken,
      reportedAt: new Date(Number(voidedTimeMillis)),
    }));

  return { verifyReceipt, listRefunds };
};

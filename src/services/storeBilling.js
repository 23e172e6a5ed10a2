import { PREMIUM_PRODUCT_ID } from '../../server/src/premiumProduct';
import { NO_PURCHASE } from '../domain/entitlement';
import { PremiumError } from '../domain/PremiumError';

const ERROR_CODE_BY_NATIVE_CODE = { ERR_CANCELLED: 'cancelled', ERR_NETWORK: 'offline' };

const throwPremiumError = (cause) => {
  throw new PremiumError(ERROR_CODE_BY_NATIVE_CODE[cause.code] ?? 'failed', { cause });
};

/** Implements Billing (docs/architecture.md) over the native module in modules/store-billing. */
export const createStoreBilling = (nativeModule) => {
  const { store } = nativeModule;

  const selectOwnership = (purchases) => {
    const paid = purchases.find(({ state }) => state === 'purchased');
    // Play gives a promo-code purchase no order id; its purchase token identifies it.
    return paid
      ? { premium: true, orderRef: paid.orderRef ?? paid.receipt, store, receipt: paid.receipt }
      : NO_PURCHASE;
  };

  const getPurchases = () => nativeModule.getPurchases(PREMIUM_PRODUCT_ID).catch(throwPremiumError);

  const getOwnership = async () => selectOwnership(await getPurchases());

  const getProduct = async () => {
    const product = await nativeModule.getProduct(PREMIUM_PRODUCT_ID).catch(throwPremiumError);
    if (!product) {
      throw new PremiumError('failed');
    }
    const { premium, orderRef } = await getOwnership();
    return { premium, orderRef, displayPrice: product.displayPrice };
  };

  const runCheckout = async () => {
    try {
      return [await nativeModule.purchase(PREMIUM_PRODUCT_ID)];
    } catch (error) {
      return error.code === 'ERR_ALREADY_OWNED' ? getPurchases() : throwPremiumError(error);
    }
  };

  const purchaseProduct = async () => {
    const purchases = await runCheckout();
    const ownership = selectOwnership(purchases);
    if (!ownership.premium) {
      throw new PremiumError(purchases.length > 0 ? 'pending' : 'failed');
    }
    return ownership;
  };

  const restorePurchase = async () => {
    const ownership = await getOwnership();
    if (ownership.premium) {
      return ownership;
    }
    // On iOS this asks for the Apple Account password.
    await nativeModule.syncPurchases().catch(throwPremiumError);
    return getOwnership();
  };

  return {
    store,
    getProduct,
    getOwnership,
    purchase: purchaseProduct,
    restore: restorePurchase,
    finishPurchase: (orderRef) => nativeModule.finishPurchase(orderRef).catch(throwPremiumError),
    addOwnershipListener: (listener) => nativeModule.addListener('purchasesChanged', listener),
  };
};

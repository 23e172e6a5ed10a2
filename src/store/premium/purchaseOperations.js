// Every operation takes `context`: the store and the `api`, `billing` and `tokenStore` services.
import { ignorePremiumError, PremiumError } from '../../domain/PremiumError';
import { sendAuthorizedRequest } from './accountOperations';
import { getCachedEntitlement, recordOwnership, updateEntitlement } from './entitlementActions';

const queryAccount = async (context) => {
  const ownership = await sendAuthorizedRequest(context, context.api.getEntitlement);
  recordOwnership(context.store, 'account', ownership);
  return ownership;
};

const queryStore = async (context, getOwnership) => {
  const ownership = await getOwnership();
  recordOwnership(context.store, 'store', ownership);
  return ownership;
};

/** After a failure `submittedOrderRef` is unchanged, so refreshEntitlement submits again. */
const submitReceipt = async (context, purchase) => {
  const { store, api, billing } = context;
  const ownership = await sendAuthorizedRequest(context, (token) =>
    api.verifyReceipt(token, purchase),
  );
  recordOwnership(store, 'account', ownership);
  await billing.finishPurchase(purchase.orderRef);
  updateEntitlement(store, { submittedOrderRef: purchase.orderRef });
};

/** Renews the cache from both sources. A source that does not answer keeps its cached grant. */
export const refreshEntitlement = async (context) => {
  const [purchase] = await Promise.all([
    queryStore(context, context.billing.getOwnership).catch(ignorePremiumError),
    queryAccount(context).catch(ignorePremiumError),
  ]);
  const { submittedOrderRef } = getCachedEntitlement(context.store);
  if (purchase?.premium && purchase.orderRef !== submittedOrderRef) {
    await submitReceipt(context, purchase).catch(ignorePremiumError);
  }
};

/**
 * Opens checkout only if the account lacks premium, the server can verify this store's receipt, and
 * `isCanceled()` is still false when the server has responded.
 */
export const purchasePremium = async (context, { isCanceled } = {}) => {
  const { api, billing } = context;
  const account = await queryAccount(context);
  if (account.premium) {
    return;
  }
  const { stores } = await api.getHealth();
  if (!stores.includes(billing.store)) {
    throw new PremiumError('checkoutUnavailable');
  }
  if (isCanceled?.()) {
    throw new PremiumError('cancelled');
  }
  const purchase = await queryStore(context, billing.purchase);
  await submitReceipt(context, purchase).catch(ignorePremiumError);
};

/** Asks the server, then the device's store. Rejects only when neither reports a purchase. */
export const restorePremium = async (context) => {
  const [account] = await Promise.allSettled([queryAccount(context)]);
  if (account.value?.premium) {
    return;
  }
  const [purchase] = await Promise.allSettled([queryStore(context, context.billing.restore)]);
  if (!purchase.value?.premium) {
    throw account.reason ?? purchase.reason ?? new PremiumError('noPurchase');
  }
  await submitReceipt(context, purchase.value).catch(ignorePremiumError);
};

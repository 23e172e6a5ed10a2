import { ApiError } from '../../server/src/apiError.js';

const verifyReceipt = async (receipt) => {
  const orderRef = receipt.match(/^dev-receipt:(.{1,200})$/)?.[1];
  if (!orderRef) throw new ApiError('invalidReceipt', 'receipt must be dev-receipt:<orderRef>.');
  return { purchaseId: orderRef, orderRef, isTest: true, refund: null };
};

/** Accepts `dev-receipt:<orderRef>` for both stores and ignores notifications. */
export const fakeVerifiers = {
  apple: { verifyReceipt, verifyNotification: async () => null },
  google: { verifyReceipt },
};

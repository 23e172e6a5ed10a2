import { z } from 'zod';
import { ApiError } from '../apiError.js';
import { PREMIUM_PRODUCT_ID } from '../premiumProduct.js';
import { verifySignedData } from './appleSignedData.js';

// SHA-256 of "Apple Root CA - G3", which expires on 2039-04-30.
const APPLE_ROOT_FINGERPRINT =
  '63:34:3A:BF:B8:9A:6A:03:EB:B5:7E:9B:3F:5F:A7:BE:7C:4F:5C:75:6F:30:17:B3:A8:C4:88:C3:65:3E:91:79';

const REFUND_NOTIFICATION_TYPES = ['REFUND', 'REVOKE', 'REFUND_REVERSED'];

const createTransactionSchema = (bundleId) =>
  z.object({
    bundleId: z.literal(bundleId),
    productId: z.literal(PREMIUM_PRODUCT_ID),
    type: z.literal('Non-Consumable'),
    // App Review sends Sandbox transactions to the production server.
    environment: z.enum(['Production', 'Sandbox']),
    originalTransactionId: z.string(),
    signedDate: z.number(),
    revocationDate: z.number().optional(),
  });

const notificationSchema = z.object({
  notificationType: z.string(),
  signedDate: z.number(),
  data: z.object({ signedTransactionInfo: z.string().optional() }).optional(),
});

const getPurchaseId = ({ environment, originalTransactionId }) =>
  `${environment}:${originalTransactionId}`;

export const createAppleVerifier = ({ bundleId, rootFingerprint = APPLE_ROOT_FINGERPRINT }) => {
  const transactionSchema = createTransactionSchema(bundleId);

  const parseSignedData = async (schema, signedData) => {
    try {
      return schema.parse(await verifySignedData(signedData, rootFingerprint));
    } catch (cause) {
      throw new ApiError('invalidReceipt', 'Apple did not sign this for this product.', { cause });
    }
  };

  const verifyReceipt = async (signedTransaction) => {
    const transaction = await parseSignedData(transactionSchema, signedTransaction);
    const purchaseId = getPurchaseId(transaction);
    const reportedAt = new Date(transaction.signedDate);
    return {
      purchaseId,
      orderRef: transaction.originalTransactionId,
      isTest: transaction.environment === 'Sandbox',
      refund: transaction.revocationDate ? { purchaseId, reportedAt } : null,
    };
  };

  /** Returns the refund or reversal that a version 2 notification reports, or null. */
  const verifyNotification = async (signedPayload) => {
    const notification = await parseSignedData(notificationSchema, signedPayload);
    const { notificationType, signedDate, data } = notification;
    if (!REFUND_NOTIFICATION_TYPES.includes(notificationType)) return null;
    const transaction = await parseSignedData(transactionSchema, data?.signedTransactionInfo);
    return {
      purchaseId: getPurchaseId(transaction),
      reportedAt: new Date(signedDate),
      isReversed: notificationType === 'REFUND_REVERSED',
    };
  };

  return { verifyReceipt, verifyNotification };
};

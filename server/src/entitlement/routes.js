import { z } from 'zod';
import { ApiError } from '../apiError.js';
import { authenticateRequest } from '../auth/sessions.js';
import { parseBody } from '../validation.js';
import { assignPurchase, getEntitlement } from './purchases.js';
import { isPurchaseRefunded, recordRefund } from './refunds.js';

const receiptSchema = z.object({
  store: z.enum(['apple', 'google']),
  receipt: z.string().regex(/^[!-~]+$/, 'must be printable ASCII without spaces'),
});
const notificationSchema = z.object({ signedPayload: z.string() });

export const registerEntitlementRoutes = async (server, { database, verifiers }) => {
  const getVerifier = (store) => {
    if (!verifiers[store]) {
      throw new ApiError('storeUnavailable', `store ${store} is not configured.`);
    }
    return verifiers[store];
  };

  server.get('/entitlement', (request) => getEntitlement(database, request));

  server.post('/entitlement/verify', { onRequest: server.rateLimit() }, async (request) => {
    const userId = await authenticateRequest(database, request);
    const { store, receipt } = parseBody(receiptSchema, request);
    const { refund, ...purchase } = await getVerifier(store).verifyReceipt(receipt);
    if (refund) await recordRefund(database, store, refund);
    if (await isPurchaseRefunded(database, store, purchase.purchaseId)) {
      throw new ApiError('purchaseRevoked', 'The store refunded or revoked this purchase.');
    }
    await assignPurchase(database, userId, { ...purchase, store, receipt });
    return getEntitlement(database, request);
  });

  server.post('/notifications/apple', async (request, reply) => {
    const { signedPayload } = parseBody(notificationSchema, request);
    const refund = await getVerifier('apple').verifyNotification(signedPayload);
    if (refund) await recordRefund(database, 'apple', refund);
    return reply.code(200).send();
  });
};

import { querySession, SESSION_SQL } from '../auth/sessions.js';

// Every app foreground runs this, so it is one round trip and a named (prepared) statement.
const ENTITLEMENT_STATEMENT = {
  name: 'select_entitlement',
  text: `SELECT (
           SELECT order_ref FROM purchases LEFT JOIN refunds USING (store, purchase_id)
           WHERE user_id = session.user_id AND (refunds.purchase_id IS NULL OR is_reversed)
           ORDER BY created_at DESC LIMIT 1
         ) AS "orderRef"
         FROM (${SESSION_SQL}) AS session`,
};

/** The user of `request` is premium while holding a purchase that is not refunded. */
export const getEntitlement = async (database, request) => {
  const { orderRef } = await querySession(database, request, ENTITLEMENT_STATEMENT);
  return { premium: orderRef !== null, orderRef };
};

/** Assigns the purchase to `userId`, which removes it from any other user. */
export const assignPurchase = (
  database,
  userId,
  { store, purchaseId, orderRef, receipt, isTest },
) =>
  database.query(
    `INSERT INTO purchases (store, purchase_id, user_id, order_ref, receipt, is_test)
     VALUES ($1, $2, $3, $4, $5, $6)
     ON CONFLICT (store, purchase_id)
     DO UPDATE SET user_id = excluded.user_id, receipt = excluded.receipt`,
    [store, purchaseId, userId, orderRef, receipt, isTest],
  );

/** A user is premium while holding a purchase that is not refunded; the newest gives `orderRef`. */
export const getEntitlement = async (database, userId) => {
  const { rows } = await database.query(
    `SELECT order_ref AS "orderRef" FROM purchases LEFT JOIN refunds USING (store, purchase_id)
     WHERE user_id = $1 AND (refunds.purchase_id IS NULL OR is_reversed)
     ORDER BY created_at DESC LIMIT 1`,
    [userId],
  );
  return { premium: rows.length > 0, orderRef: rows[0]?.orderRef ?? null };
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

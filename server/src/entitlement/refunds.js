/** Records a refund or its reversal. Reports arrive in any order; the newest one is kept. */
export const recordRefund = (database, store, { purchaseId, reportedAt, isReversed = false }) =>
  database.query(
    `INSERT INTO refunds (store, purchase_id, is_reversed, reported_at) VALUES ($1, $2, $3, $4)
     ON CONFLICT (store, purchase_id)
     DO UPDATE SET is_reversed = excluded.is_reversed, reported_at = excluded.reported_at
     WHERE refunds.reported_at < excluded.reported_at`,
    [store, purchaseId, isReversed, reportedAt],
  );

export const isPurchaseRefunded = async (database, store, purchaseId) => {
  const { rowCount } = await database.query(
    'SELECT FROM refunds WHERE store = $1 AND purchase_id = $2 AND NOT is_reversed',
    [store, purchaseId],
  );
  return rowCount > 0;
};

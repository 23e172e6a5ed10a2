/** The id of the one non-consumable product, in both stores. */
export const PREMIUM_PRODUCT_ID = 'quarterturn_premium';

import { millisecondsInDay } from 'date-fns/constants';

const CACHE_LIFETIME_MS = 30 * millisecondsInDay;

export const NO_PURCHASE = { premium: false, orderRef: null };

/** Returns true while a cached premium entitlement is at most 30 days older than `timestamp`. */
export const isPremiumActive = ({ premium, verifiedAt }, timestamp) =>
  premium && Date.parse(timestamp) - Date.parse(verifiedAt) <= CACHE_LIFETIME_MS;

/**
 * Returns the entitlement fields after `source` (`store` or `account`) reports `ownership`. Each
 * source has its own grant, so an answer from one never discards what the other last reported.
 */
export const applyOwnership = (entitlement, source, ownership, timestamp) => {
  const grant = ownership.premium ? { orderRef: ownership.orderRef, verifiedAt: timestamp } : null;
  const grants = { ...entitlement.grants, [source]: grant };
  const [newestGrant] = Object.values(grants)
    .filter(Boolean)
    .sort((first, second) => Date.parse(second.verifiedAt) - Date.parse(first.verifiedAt));

  return {
    grants,
    premium: Boolean(newestGrant),
    orderRef: null,
    verifiedAt: null,
    ...newestGrant,
  };
};

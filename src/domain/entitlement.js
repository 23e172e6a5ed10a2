import { millisecondsInDay } from 'date-fns/constants';

const CACHE_LIFETIME_MS = 30 * millisecondsInDay;

export const NO_PURCHASE = { premium: false, orderRef: null };

/** Returns true while a cached premium entitlement is at most 30 days older than `timestamp`. */
export const isPremiumActive = ({ premium, verifiedAt }, timestamp) =>
  premium && Date.parse(timestamp) - Date.parse(verifiedAt) <= CACHE_LIFETIME_MS;

const MESSAGE_BY_ERROR_CODE = {
  offline: "You're offline — try again when connected",
  cancelled: 'Cancelled. You haven’t been charged.',
  pending: 'Your payment is waiting for approval. Premium unlocks by itself once it goes through.',
  failed: 'The store couldn’t complete that. Check your store account and try again.',
  checkoutUnavailable: 'Purchases aren’t available on this phone right now. Try again later.',
  noPurchase: 'No purchase found for this email address or this phone’s store account.',
  invalidRequest: 'We couldn’t send a code to that address. Check it and try again.',
  invalidCode: 'That code isn’t right. Check the newest email and try again.',
  expiredCode: 'That code has expired. Send a new one.',
  tooManyAttempts: 'Too many wrong tries for this code. Send a new one.',
  rateLimited: 'Too many attempts for now. Try again later.',
  unauthorized: 'Your sign-in has expired. Sign in again to continue.',
};

export const getPremiumMessage = (errorCode) =>
  MESSAGE_BY_ERROR_CODE[errorCode] ?? 'Something went wrong. Try again.';

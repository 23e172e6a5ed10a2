/**
 * An expected failure of billing, sign-in or verification. `code` is `offline`, a Billing code
 * (`cancelled`, `pending`, `failed`), `checkoutUnavailable`, `noPurchase` or a 4xx code of the API.
 */
export class PremiumError extends Error {
  constructor(code, options) {
    super(`Premium operation failed with code ${code}`, options);
    this.name = 'PremiumError';
    this.code = code;
  }
}

/** A rejection handler that discards a PremiumError and rethrows any other error. */
export const ignorePremiumError = (error) => {
  if (!(error instanceof PremiumError)) {
    throw error;
  }
};

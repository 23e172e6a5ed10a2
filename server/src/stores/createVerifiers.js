import { createAppleVerifier } from './appleVerifier.js';
import { createGoogleVerifier } from './googleVerifier.js';

/** Returns a verifier for each store that `settings` configures, keyed by store. */
export const createVerifiers = (settings) => {
  const verifiers = {};
  if (settings.APPLE_BUNDLE_ID) {
    verifiers.apple = createAppleVerifier({ bundleId: settings.APPLE_BUNDLE_ID });
  }
  if (settings.GOOGLE_PACKAGE_NAME) {
    verifiers.google = createGoogleVerifier({
      apiUrl: settings.GOOGLE_PLAY_API_URL,
      packageName: settings.GOOGLE_PACKAGE_NAME,
      serviceAccountKey: settings.GOOGLE_SERVICE_ACCOUNT_KEY,
    });
  }
  return verifiers;
};

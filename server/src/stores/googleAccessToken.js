import { SignJWT } from 'jose';
import { sendGoogleRequest } from './googleRequest.js';

const SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const GRANT_TYPE = 'urn:ietf:params:oauth:grant-type:jwt-bearer';
const RENEWAL_MARGIN_MS = 60_000;

/** Returns `getAccessToken()`, which caches the service account's OAuth token until it expires. */
export const createAccessTokenProvider = (serviceAccountKey) => {
  const { client_email: issuer, private_key: privateKey, token_uri: tokenUrl } = serviceAccountKey;
  let cache = { accessToken: null, renewalTimeMs: 0 };

  const requestAccessToken = async () => {
    const assertion = await new SignJWT({ scope: SCOPE })
      .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
      .setIssuer(issuer)
      .setAudience(tokenUrl)
      .setIssuedAt()
      .setExpirationTime('30 minutes')
      .sign(privateKey);
    const response = await sendGoogleRequest('oauth2.token', tokenUrl, {
      method: 'POST',
      body: new URLSearchParams({ grant_type: GRANT_TYPE, assertion }),
    });
    const { access_token: accessToken, expires_in: lifetimeSeconds } = await response.json();
    return { accessToken, renewalTimeMs: Date.now() + lifetimeSeconds * 1000 - RENEWAL_MARGIN_MS };
  };

  return async () => {
    if (Date.now() >= cache.renewalTimeMs) cache = await requestAccessToken();
    return cache.accessToken;
  };
};

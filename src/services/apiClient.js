import { PremiumError } from '../domain/PremiumError';

const REQUEST_TIMEOUT_MS = 8000;
const HTTP_NO_CONTENT = 204;
const HTTP_SERVER_ERROR = 500;

/** A timeout, a network failure and a body that is not JSON all reject with code `offline`. */
const fetchJson = async (url, options) => {
  const controller = new AbortController();
  const timeoutId = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    const response = await fetch(url, { ...options, signal: controller.signal });
    const body = response.status === HTTP_NO_CONTENT ? null : await response.json();
    return { response, body };
  } catch (cause) {
    throw new PremiumError('offline', { cause });
  } finally {
    clearTimeout(timeoutId);
  }
};

/** Client for the endpoints in docs/api.md. Every method rejects with a PremiumError. */
export const createApiClient = (baseUrl) => {
  const sendRequest = async (method, path, { token, payload } = {}) => {
    if (!baseUrl) {
      throw new PremiumError('checkoutUnavailable');
    }
    const { response, body } = await fetchJson(baseUrl.replace(/\/$/, '') + path, {
      method,
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(payload && { 'Content-Type': 'application/json' }),
      },
      body: JSON.stringify(payload),
    });
    if (!response.ok) {
      const isApiRejection = response.status < HTTP_SERVER_ERROR && body?.code;
      throw new PremiumError(isApiRejection ? body.code : 'offline');
    }
    return body;
  };

  return {
    getHealth: () => sendRequest('GET', '/health'),
    requestCode: (email) => sendRequest('POST', '/auth/code', { payload: { email } }),
    verifyCode: (email, code) => sendRequest('POST', '/auth/verify', { payload: { email, code } }),
    signOut: (token) => sendRequest('POST', '/auth/sign-out', { token }),
    deleteAccount: (token) => sendRequest('DELETE', '/account', { token }),
    getEntitlement: (token) => sendRequest('GET', '/entitlement', { token }),
    verifyReceipt: (token, { store, receipt }) =>
      sendRequest('POST', '/entitlement/verify', { token, payload: { store, receipt } }),
  };
};

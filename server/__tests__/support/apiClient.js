import assert from 'node:assert/strict';

/** Returns one function per route. Each resolves to `{ status, headers, body }`. */
export const createApiClient = (baseUrl) => {
  const sendRequest = async (method, path, { body, token, headers } = {}) => {
    const response = await fetch(new URL(path, baseUrl), {
      method,
      headers: {
        ...(body && { 'content-type': 'application/json' }),
        ...(token && { authorization: `Bearer ${token}` }),
        ...headers,
      },
      body: typeof body === 'string' ? body : JSON.stringify(body),
    });
    const isJson = response.headers.get('content-type')?.startsWith('application/json');
    return {
      status: response.status,
      headers: response.headers,
      body: isJson ? await response.json() : await response.text(),
    };
  };

  return {
    sendRequest,
    getHealth: () => sendRequest('GET', '/health'),
    requestCode: (email, headers) =>
      sendRequest('POST', '/auth/code', { body: { email }, headers }),
    verifyCode: (email, code) => sendRequest('POST', '/auth/verify', { body: { email, code } }),
    signOut: (token) => sendRequest('POST', '/auth/sign-out', { token }),
    deleteAccount: (token) => sendRequest('DELETE', '/account', { token }),
    getEntitlement: (token) => sendRequest('GET', '/entitlement', { token }),
    postReceipt: (token, store, receipt) =>
      sendRequest('POST', '/entitlement/verify', { token, body: { store, receipt } }),
    postNotification: (signedPayload) =>
      sendRequest('POST', '/notifications/apple', { body: { signedPayload } }),
  };
};

export const assertApiError = ({ status, body }, expectedStatus, expectedCode) =>
  assert.deepEqual({ status, code: body.code }, { status: expectedStatus, code: expectedCode });

export const sendInParallel = (requestCount, sendRequest) =>
  Promise.all(Array.from({ length: requestCount }, (_, index) => sendRequest(index)));

/** Counts responses by error code; successful ones count as `success`. */
export const countOutcomes = (responses) => {
  const counts = {};
  for (const { body } of responses) {
    const outcome = body.code ?? 'success';
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
};

const GOOGLE_TIMEOUT_MS = 5000;

/**
 * Returns a successful response, or throws an error with the response's `status` and Google's
 * `reason`. The message names `operation` in place of `url`, which can contain a purchase token.
 */
export const sendGoogleRequest = async (operation, url, options) => {
  const response = await fetch(url, { ...options, signal: AbortSignal.timeout(GOOGLE_TIMEOUT_MS) });
  if (response.ok) return response;

  const { status } = response;
  // A gateway's error page is not JSON.
  const body = await response.json().catch(() => null);
  const reason = body?.error?.errors?.[0]?.reason ?? body?.error_description ?? 'no reason';
  const message = `${operation} returned status ${status} (${reason})`;
  throw Object.assign(new Error(message), { operation, status, reason });
};

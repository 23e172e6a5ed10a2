const STATUS_BY_CODE = {
  invalidRequest: 400,
  invalidCode: 400,
  expiredCode: 400,
  unauthorized: 401,
  notFound: 404,
  purchasePending: 409,
  bodyTooLarge: 413,
  invalidReceipt: 422,
  purchaseRevoked: 422,
  tooManyAttempts: 429,
  rateLimited: 429,
  internalError: 500,
  serviceUnavailable: 503,
  storeUnavailable: 503,
};

/** The client receives `code` and `message`; `options.cause` appears in the log only. */
export class ApiError extends Error {
  name = 'ApiError';

  constructor(code, message, options) {
    super(message, options);
    this.code = code;
    this.statusCode = STATUS_BY_CODE[code];
  }
}

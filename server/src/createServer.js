import rateLimit from '@fastify/rate-limit';
import Fastify from 'fastify';
import { ApiError } from './apiError.js';
import { applyMigrations } from './applyMigrations.js';
import { registerDeletionPage } from './auth/deletionPage.js';
import { createMailer } from './auth/mailer.js';
import { registerAuthRoutes } from './auth/routes.js';
import { createSignInCodes } from './auth/signInCodes.js';
import { createDatabase } from './database.js';
import { registerEntitlementRoutes } from './entitlement/routes.js';
import { sendErrorResponse } from './errorHandling.js';
import { createLoggingOptions } from './logging.js';

// The largest body is an Apple notification, which nests certificate chains.
const BODY_LIMIT_BYTES = 64 * 1024;
const REQUEST_TIMEOUT_MS = 30_000;
const IP_LIMIT_WINDOW_MS = 10 * 60_000;

/**
 * Applies the migrations and returns a Fastify instance that is not listening yet.
 *
 * `verifiers` maps each configured store to an object whose `verifyReceipt(receipt)` resolves to
 * `{ purchaseId, orderRef, isTest, refund }` or rejects with an ApiError. `refund` is null unless
 * the store reports one. `logStream` defaults to standard output.
 */
export const createServer = async ({ settings, verifiers, logStream }) => {
  const server = Fastify({
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: sendErrorResponse,
    trustProxy: settings.TRUSTED_PROXIES ?? false,
    ...createLoggingOptions(settings.LOG_LEVEL, logStream),
  });
  await applyMigrations(settings.DATABASE_URL, server.log);

  const database = createDatabase(settings.DATABASE_URL, server.log);
  const mailer = createMailer(settings.SMTP_URL, settings.MAIL_FROM);
  const signInCodes = createSignInCodes({ database, mailer, secret: settings.AUTH_CODE_SECRET });
  server.addHook('onClose', async () => {
    mailer.close();
    await database.close();
  });

  server.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'no-store');
  });
  server.setErrorHandler(sendErrorResponse);
  server.setNotFoundHandler(async () => {
    throw new ApiError('notFound', 'No route matches this method and path.');
  });
  await server.register(rateLimit, {
    global: false,
    max: settings.IP_REQUEST_LIMIT,
    timeWindow: IP_LIMIT_WINDOW_MS,
    errorResponseBuilder: (request, { max, after }) =>
      new ApiError('rateLimited', `This IP address exceeded ${max} requests; retry in ${after}.`),
  });

  server.register(registerAuthRoutes, { database, signInCodes });
  server.register(registerDeletionPage);
  server.register(registerEntitlementRoutes, { database, verifiers });
  server.get('/health', async () => {
    await database.query('SELECT 1');
    return { stores: Object.keys(verifiers) };
  });
  return server;
};

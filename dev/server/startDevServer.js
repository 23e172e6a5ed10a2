import cors from '@fastify/cors';
import { createServer } from '../../server/src/createServer.js';
import { parseSettings } from '../../server/src/settings.js';
import { emailSchema } from '../../server/src/signInSchemas.js';
import { createTestDatabase } from './databases.js';
import { DEV_ENVIRONMENT } from './devEnvironment.js';
import { fakeVerifiers } from './fakeVerifiers.js';
import { startMailSink } from './mailSink.js';

/**
 * Starts the real server with fake receipt verifiers, a mail sink and CORS, and adds
 * `GET /dev/newest-code?email=` → `{ code }`. Resolves to `{ url, close }`.
 */
export const startDevServer = async ({ databaseUrl, host, port, onMessage }) => {
  const mailSink = await startMailSink({ onMessage });
  const settings = parseSettings({
    ...DEV_ENVIRONMENT,
    DATABASE_URL: databaseUrl,
    SMTP_URL: mailSink.url,
    LOG_LEVEL: 'warn',
  });
  const server = await createServer({ settings, verifiers: fakeVerifiers });
  server.addHook('onClose', mailSink.close);
  server.register(cors, { methods: ['GET', 'POST', 'DELETE'] });
  server.get('/dev/newest-code', async ({ query }) => ({
    code: mailSink.getNewestCode(emailSchema.safeParse(query.email).data) ?? null,
  }));
  return { url: await server.listen({ host, port }), close: () => server.close() };
};

/** Starts the dev server on loopback with a new database, which `close()` drops. */
export const startIsolatedServer = async ({ port = 0 } = {}) => {
  const database = await createTestDatabase();
  try {
    const server = await startDevServer({ databaseUrl: database.url, host: '127.0.0.1', port });
    return { url: server.url, close: () => server.close().finally(database.drop) };
  } catch (error) {
    await database.drop();
    throw error;
  }
};

import { generateKeyPairSync } from 'node:crypto';
import Fastify from 'fastify';
import { jwtVerify } from 'jose';

const PACKAGE_NAME = 'app.quarterturn.mobile';
const CLIENT_EMAIL = 'verifier@quarterturn.test';
const ACCESS_TOKEN = 'play-access-token';
const PURCHASES_PATH = `/androidpublisher/v3/applications/${PACKAGE_NAME}/purchases`;
const PURCHASE_PATH = `${PURCHASES_PATH}/products/quarterturn_premium/tokens/:token(^[^:]+)`;

const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });

const sendFailure = (reply, { status, reason }) =>
  reply.code(status).send({ error: { code: status, errors: [{ reason }] } });

const addTokenRoute = (server, state) => {
  server.addContentTypeParser(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    async (request, body) => new URLSearchParams(body),
  );
  server.post('/token', async ({ body }, reply) => {
    state.tokenRequestCount += 1;
    const { payload } = await jwtVerify(body.get('assertion'), publicKey, {
      issuer: CLIENT_EMAIL,
      audience: `${server.listeningOrigin}/token`,
      requiredClaims: ['iat', 'exp'],
    });
    const isGranted =
      !state.isKeyRevoked &&
      body.get('grant_type') === 'urn:ietf:params:oauth:grant-type:jwt-bearer' &&
      payload.scope === 'https://www.googleapis.com/auth/androidpublisher';
    if (!isGranted) return reply.code(400).send({ error: 'invalid_grant' });
    return { access_token: ACCESS_TOKEN, expires_in: state.tokenLifetimeSeconds };
  });
};

const addPurchaseRoutes = (server, state) => {
  const createRouteOptions = (operation) => ({
    onRequest: async ({ headers }, reply) => {
      if (headers.authorization !== `Bearer ${ACCESS_TOKEN}`) {
        return sendFailure(reply, { status: 401, reason: 'authError' });
      }
      if (state.failures[operation]) return sendFailure(reply, state.failures[operation]);
    },
  });

  server.get(
    PURCHASE_PATH,
    createRouteOptions('get'),
    async ({ params }, reply) =>
      state.purchases.get(params.token) ?? sendFailure(reply, { status: 400, reason: 'invalid' }),
  );

  server.post(
    `${PURCHASE_PATH}::acknowledge`,
    createRouteOptions('acknowledge'),
    ({ params }, reply) => {
      state.purchases.get(params.token).acknowledgementState = 1;
      state.acknowledgedTokens.push(params.token);
      return reply.code(204).send();
    },
  );

  // One purchase a page.
  server.get(`${PURCHASES_PATH}/voidedpurchases`, createRouteOptions('list'), async ({ query }) => {
    const pageIndex = Number(query.token ?? 0);
    const [purchaseToken, nextPurchaseToken] = state.voidedTokens.slice(pageIndex);
    return {
      voidedPurchases: purchaseToken && [{ purchaseToken, voidedTimeMillis: '1700000000000' }],
      tokenPagination: nextPurchaseToken && { nextPageToken: String(pageIndex + 1) },
    };
  });
};

/**
 * Serves Google's token endpoint and the Play Developer API on loopback. Returns the mutable
 * `state` that it answers from and the `environment` that points the server at it.
 */
export const startFakePlayApi = async (context) => {
  const state = {
    purchases: new Map(),
    voidedTokens: [],
    acknowledgedTokens: [],
    failures: {},
    isKeyRevoked: false,
    tokenLifetimeSeconds: 3600,
    tokenRequestCount: 0,
  };
  const server = Fastify();
  addTokenRoute(server, state);
  addPurchaseRoutes(server, state);
  context.after(() => server.close());
  const url = await server.listen({ host: '127.0.0.1', port: 0 });

  const environment = {
    GOOGLE_PLAY_API_URL: url,
    GOOGLE_PACKAGE_NAME: PACKAGE_NAME,
    GOOGLE_SERVICE_ACCOUNT_KEY: JSON.stringify({
      client_email: CLIENT_EMAIL,
      private_key: privateKey.export({ type: 'pkcs8', format: 'pem' }),
      token_uri: `${url}/token`,
    }),
  };
  return { state, environment };
};

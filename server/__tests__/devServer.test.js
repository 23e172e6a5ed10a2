import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { startIsolatedServer } from '../../dev/server/startDevServer.js';
import { createApiClient } from './support/apiClient.js';
import { runScript } from './support/processes.js';
import { startTcpProxy } from './support/tcpProxy.js';
import { createDependencies, EMAIL } from './support/testServer.js';

const startClient = async (context) => {
  const server = await startIsolatedServer();
  context.after(server.close);
  return createApiClient(server.url);
};

describe('the dev server', () => {
  it('returns the newest code of an address', async (context) => {
    const client = await startClient(context);
    await client.requestCode(EMAIL);
    await client.requestCode(EMAIL);
    const { body } = await client.sendRequest('GET', `/dev/newest-code?email=${EMAIL}`);
    assert.equal((await client.verifyCode(EMAIL, body.code)).status, 200);
  });

  it('allows a cross-origin DELETE', async (context) => {
    const client = await startClient(context);
    const { headers } = await client.sendRequest('OPTIONS', '/account', {
      headers: { origin: 'http://localhost:8081', 'access-control-request-method': 'DELETE' },
    });
    assert.equal(headers.get('access-control-allow-origin'), '*');
    assert.match(headers.get('access-control-allow-methods'), /DELETE/);
  });

  it('reports an unreachable PostgreSQL in one line', async (context) => {
    const { environment } = await createDependencies(context);
    const proxy = await startTcpProxy(context, environment.DATABASE_URL);
    proxy.startOutage();
    const { stderr } = await runScript('../dev/server/index.js', { DATABASE_URL: proxy.url });
    assert.match(stderr, /^.*PostgreSQL is unreachable.*\n$/);
  });
});

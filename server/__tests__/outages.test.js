import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { createDatabase } from '../src/database.js';
import { assertApiError, countOutcomes, sendInParallel } from './support/apiClient.js';
import { startTcpProxy } from './support/tcpProxy.js';
import { createDependencies, EMAIL, startInstance } from './support/testServer.js';

const startWithProxy = async (context, variableName) => {
  const dependencies = await createDependencies(context);
  const proxy = await startTcpProxy(context, dependencies.environment[variableName]);
  const environment = { [variableName]: proxy.url };
  return { proxy, server: await startInstance(context, dependencies, { environment }) };
};

describe('a database outage', () => {
  it('is reported as 503', async (context) => {
    const { proxy, server } = await startWithProxy(context, 'DATABASE_URL');
    const token = await server.signIn();
    proxy.startOutage();
    assertApiError(await server.getHealth(), 503, 'serviceUnavailable');
    assertApiError(await server.getEntitlement(token), 503, 'serviceUnavailable');
    assertApiError(await server.verifyCode(EMAIL, '123456'), 503, 'serviceUnavailable');
  });

  it('needs no restart once it ends', async (context) => {
    const { proxy, server } = await startWithProxy(context, 'DATABASE_URL');
    const token = await server.signIn();
    proxy.startOutage();
    await sendInParallel(20, () => server.verifyCode(EMAIL, '123456'));
    await proxy.endOutage();
    assert.equal((await server.getEntitlement(token)).status, 200);
  });

  it('times out a stalled connection and replaces it', async (context) => {
    const { proxy, server } = await startWithProxy(context, 'DATABASE_URL');
    await server.getHealth();
    proxy.stallConnections();
    assertApiError(await server.getHealth(), 503, 'serviceUnavailable');
    assert.equal((await server.getHealth()).status, 200);
  });

  it('rolls back a transaction in progress', async (context) => {
    const { proxy, server } = await startWithProxy(context, 'DATABASE_URL');
    const database = createDatabase(proxy.url, { warn: context.mock.fn() });
    context.after(database.close);
    const transaction = database.runTransaction(async ({ query }) => {
      await query('INSERT INTO users (email) VALUES ($1)', [EMAIL]);
      proxy.startOutage();
    });
    await assert.rejects(transaction, { code: 'serviceUnavailable' });
    assert.deepEqual(await server.queryRows('SELECT * FROM users'), []);
  });
});

describe('an SMTP outage', () => {
  it('is reported as 503', async (context) => {
    const { proxy, server } = await startWithProxy(context, 'SMTP_URL');
    proxy.startOutage();
    assertApiError(await server.requestCode(EMAIL), 503, 'serviceUnavailable');
  });

  it('does not count toward the send limit', async (context) => {
    const { proxy, server } = await startWithProxy(context, 'SMTP_URL');
    proxy.startOutage();
    await sendInParallel(5, () => server.requestCode(EMAIL));
    await proxy.endOutage();
    const responses = await sendInParallel(5, () => server.requestCode(EMAIL));
    assert.deepEqual(countOutcomes(responses), { success: 5 });
  });

  it('leaves the previous code valid', async (context) => {
    const { proxy, server } = await startWithProxy(context, 'SMTP_URL');
    const code = await server.receiveCode();
    proxy.startOutage();
    await server.requestCode(EMAIL);
    assert.equal((await server.verifyCode(EMAIL, code)).status, 200);
  });
});

import assert from 'node:assert/strict';
import { once } from 'node:events';
import { describe, it } from 'node:test';
import { assertApiError, createApiClient } from './support/apiClient.js';
import { PURCHASE_TOKEN, startGoogleServer } from './support/googleServer.js';
import { runScript, spawnServer } from './support/processes.js';
import { createDependencies, EMAIL } from './support/testServer.js';

const START_SCRIPT = 'src/commands/start.js';
const REVOKE_SCRIPT = 'src/commands/revokeVoidedPurchases.js';

describe('npm start', () => {
  const startProductionServer = async (context) => {
    const { environment, mailSink } = await createDependencies(context);
    const { url, child } = await spawnServer(context, START_SCRIPT, {
      ...environment,
      APPLE_BUNDLE_ID: 'app.quarterturn.mobile',
    });
    return { ...createApiClient(url), child, mailSink };
  };

  it('names every missing required variable', async () => {
    const { exitCode, stderr } = await runScript(START_SCRIPT, {});
    assert.equal(exitCode, 1);
    assert.deepEqual(stderr.match(/\w+(?=: is required)/g), [
      'DATABASE_URL',
      'SMTP_URL',
      'MAIL_FROM',
      'AUTH_CODE_SECRET',
    ]);
  });

  it('lists only the configured stores in GET /health', async (context) => {
    const server = await startProductionServer(context);
    assert.deepEqual((await server.getHealth()).body, { stores: ['apple'] });
  });

  it('rejects a development receipt', async (context) => {
    const server = await startProductionServer(context);
    await server.requestCode(EMAIL);
    const { body } = await server.verifyCode(EMAIL, server.mailSink.getNewestCode(EMAIL));
    const response = await server.postReceipt(body.token, 'apple', 'dev-receipt:order-1');
    assertApiError(response, 422, 'invalidReceipt');
  });

  it('exits with status 0 on SIGTERM', async (context) => {
    const { child } = await startProductionServer(context);
    child.kill('SIGTERM');
    const [exitCode] = await once(child, 'exit');
    assert.equal(exitCode, 0);
  });
});

describe('npm run revoke-voided', () => {
  const startWithPremiumUser = async (context) => {
    const server = await startGoogleServer(context);
    server.addPurchase();
    assert.equal((await server.postReceipt()).body.premium, true);
    return server;
  };

  it('revokes a purchase on the last page of the voided list', async (context) => {
    const server = await startWithPremiumUser(context);
    server.playState.voidedTokens = ['other-1', 'other-2', PURCHASE_TOKEN];
    const { stdout } = await runScript(REVOKE_SCRIPT, server.environment);
    assert.equal(stdout, 'Voided purchases recorded: 3\n');
    assert.equal(await server.isPremium(), false);
  });

  it('revokes nothing when the list is empty', async (context) => {
    const server = await startWithPremiumUser(context);
    assert.equal((await runScript(REVOKE_SCRIPT, server.environment)).exitCode, 0);
    assert.equal(await server.isPremium(), true);
  });

  it('fails and revokes nothing during a Google outage', async (context) => {
    const server = await startWithPremiumUser(context);
    server.playState.failures = { list: { status: 503 } };
    const { exitCode, stderr } = await runScript(REVOKE_SCRIPT, server.environment);
    assert.equal(exitCode, 1);
    assert.match(stderr, /status 503/);
    assert.equal(await server.isPremium(), true);
  });
});

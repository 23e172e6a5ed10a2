import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { countOutcomes, sendInParallel } from './support/apiClient.js';
import {
  createDependencies,
  EMAIL,
  getIncorrectCode,
  OTHER_EMAIL,
  startInstance,
} from './support/testServer.js';

// Both instances migrate the empty database at the same time.
const startTwoInstances = async (context) => {
  const dependencies = await createDependencies(context);
  return Promise.all([startInstance(context, dependencies), startInstance(context, dependencies)]);
};

const countParallelOutcomes = async (servers, sendRequest) =>
  countOutcomes(await sendInParallel(30, (index) => sendRequest(servers[index % servers.length])));

describe('two instances on one database', () => {
  it('share codes and sessions', async (context) => {
    const [first, second] = await startTwoInstances(context);
    const { body } = await second.verifyCode(EMAIL, await first.receiveCode());
    assert.equal((await first.getEntitlement(body.token)).status, 200);
  });

  it('evaluate 5 of 30 parallel incorrect attempts at one code', async (context) => {
    const servers = await startTwoInstances(context);
    const code = getIncorrectCode(await servers[0].receiveCode());
    const counts = await countParallelOutcomes(servers, (server) => server.verifyCode(EMAIL, code));
    assert.deepEqual(counts, { invalidCode: 5, tooManyAttempts: 25 });
  });

  it('accept 1 of 30 parallel uses of the correct code', async (context) => {
    const servers = await startTwoInstances(context);
    const code = await servers[0].receiveCode();
    const counts = await countParallelOutcomes(servers, (server) => server.verifyCode(EMAIL, code));
    assert.deepEqual(counts, { success: 1, expiredCode: 29 });
  });

  it('send 5 of 30 codes requested in parallel', async (context) => {
    const servers = await startTwoInstances(context);
    const counts = await countParallelOutcomes(servers, (server) => server.requestCode(EMAIL));
    assert.deepEqual(counts, { success: 5, rateLimited: 25 });
    assert.equal(servers[0].mailSink.messages.length, 5);
  });

  it('unlock one of two accounts that post a receipt in parallel', async (context) => {
    const servers = await startTwoInstances(context);
    const tokens = [await servers[0].signIn(EMAIL), await servers[1].signIn(OTHER_EMAIL)];
    await sendInParallel(2, (index) =>
      servers[index].postReceipt(tokens[index], 'apple', 'dev-receipt:order-1'),
    );
    const premiumFlags = await Promise.all(tokens.map(servers[0].isPremium));
    assert.deepEqual(premiumFlags.sort(), [false, true]);
  });
});

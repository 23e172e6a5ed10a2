import { parseSettings } from '../../src/settings.js';
import { createVerifiers } from '../../src/stores/createVerifiers.js';
import { startFakePlayApi } from './fakePlayApi.js';
import { createDependencies, startInstance } from './testServer.js';

export const PURCHASE_TOKEN = 'play-purchase-token';
export const ORDER_ID = 'GPA.1234-5678-9012-34567';

/** Starts a server with the real Google verifier, a fake Play API and one signed-in user. */
export const startGoogleServer = async (context) => {
  const dependencies = await createDependencies(context);
  const playApi = await startFakePlayApi(context);
  const environment = { ...dependencies.environment, ...playApi.environment };
  const verifiers = createVerifiers(parseSettings(environment));
  const server = await startInstance(context, dependencies, { verifiers });
  const token = await server.signIn();

  const addPurchase = (fields, purchaseToken = PURCHASE_TOKEN) =>
    playApi.state.purchases.set(purchaseToken, {
      purchaseState: 0,
      acknowledgementState: 0,
      orderId: ORDER_ID,
      ...fields,
    });

  return {
    environment,
    playState: playApi.state,
    logLines: server.logLines,
    addPurchase,
    postReceipt: (receipt = PURCHASE_TOKEN) => server.postReceipt(token, 'google', receipt),
    isPremium: () => server.isPremium(token),
  };
};

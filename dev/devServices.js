import { createApiClient } from '../src/services/apiClient';
import BlankAdBanner from './BlankAdBanner';
import { createFakeBilling } from './fakeBilling';

const DEV_SERVER_PORT = 8090;

/** Without `apiUrl`, the app calls the dev server on `hostname`, the machine that serves the bundle. */
export const createDevServices = ({ hostname, apiUrl, chooseOutcome }) => ({
  api: createApiClient(apiUrl ?? `http://${hostname}:${DEV_SERVER_PORT}`),
  billing: createFakeBilling(chooseOutcome),
  AdBanner: BlankAdBanner,
});

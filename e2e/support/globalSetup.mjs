import { startIsolatedServer } from '../../dev/server/startDevServer.js';

/** Starts the API on a database of its own. Playwright calls the returned function after the run. */
const startApiServer = async () => {
  const { url, close } = await startIsolatedServer();
  process.env.E2E_API_URL = url;
  return close;
};

export default startApiServer;

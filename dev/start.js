// Runs the phone bundler, the browser preview and the dev server, and prints their addresses.
const os = require('node:os');
const concurrently = require('concurrently');
const QRCode = require('qrcode');

const PHONE_PORT = 8081;
const BROWSER_PORT = 8082;
// The app uses no Expo service, so the CLI needs neither an account nor the internet.
const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

const getLanHostname = () =>
  Object.values(os.networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal)?.address ?? 'localhost';

const main = async () => {
  const hostname = process.env.REACT_NATIVE_PACKAGER_HOSTNAME ?? getLanHostname();
  const phoneUrl = `exp://${hostname}:${PHONE_PORT}`;
  console.log(await QRCode.toString(phoneUrl, { type: 'terminal', small: true }));
  console.log(`Phone (Expo Go):  ${phoneUrl}`);
  console.log(`Browser preview:  http://localhost:${BROWSER_PORT}\n`);

  const { result } = concurrently([
    { name: 'phone', command: `expo start dev --lan --port ${PHONE_PORT}`, env: EXPO_ENVIRONMENT },
    {
      name: 'browser',
      command: `expo start dev/browser --port ${BROWSER_PORT}`,
      env: EXPO_ENVIRONMENT,
    },
    { name: 'server', command: 'node dev/server/index.js' },
  ]);
  // concurrently has already printed each command's exit code.
  await result.catch(() => process.exit(1));
};

main();

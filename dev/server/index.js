import { ensureDevDatabase } from './databases.js';
import { startDevServer } from './startDevServer.js';

const port = Number(process.env.PORT || 8090);

try {
  await startDevServer({
    databaseUrl: await ensureDevDatabase(),
    // Every interface, so that a phone on the same network reaches it.
    host: '0.0.0.0',
    port,
    onMessage: ({ recipient, code }) => console.log(`Sign-in code for ${recipient}: ${code}`),
  });
  console.log(`Dev server listening on port ${port}. Sign-in codes are printed here.`);
} catch (error) {
  console.error(`Sign-in and purchases are off: ${error.message}`);
  process.exit(1);
}

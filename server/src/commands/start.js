import { createServer } from '../createServer.js';
import { createVerifiers } from '../stores/createVerifiers.js';
import { runCommand } from './runCommand.js';

await runCommand(async (settings) => {
  const server = await createServer({ settings, verifiers: createVerifiers(settings) });
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => server.close());
  await server.listen({ host: settings.HOST, port: settings.PORT });
});

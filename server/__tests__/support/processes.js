import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';

const SERVER_DIRECTORY_URL = new URL('../..', import.meta.url);

// pg reads these when DATABASE_URL omits the user or the password. Nothing else is inherited.
const inheritedVariables = {
  USER: process.env.USER,
  PGUSER: process.env.PGUSER,
  PGPASSWORD: process.env.PGPASSWORD,
};

const spawnScript = (scriptPath, environment) =>
  spawn(process.execPath, [scriptPath], {
    cwd: SERVER_DIRECTORY_URL,
    env: { ...inheritedVariables, ...environment },
  });

export const runScript = async (scriptPath, environment) => {
  const child = spawnScript(scriptPath, environment);
  const [stdout, stderr, [exitCode]] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'exit'),
  ]);
  return { stdout, stderr, exitCode };
};

/** Starts a script that runs Fastify and resolves to `{ url, child }` once it listens. */
export const spawnServer = async (context, scriptPath, environment) => {
  const child = spawnScript(scriptPath, { ...environment, PORT: '0' });
  context.after(() => child.kill());
  const lines = createInterface(child.stdout);
  for await (const line of lines) {
    const url = line.match(/listening at (http:[\d/.:]+)/)?.[1];
    if (url) {
      lines.close();
      // Later output is discarded; a full pipe would block the child.
      child.stdout.resume();
      return { url, child };
    }
  }
  throw new Error(`${scriptPath} exited before listening: ${await text(child.stderr)}`);
};

import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';

import packageJson from '../../../package.json' with { type: 'json' };

const PROJECT_ROOT = join(import.meta.dirname, '../../..');
// The arguments that `npm run server` passes to node, including its heap limit.
const SERVER_ARGS = packageJson.scripts.server.split(' ').slice(1);

/** Starts the production server on a free port. Rejects with its output if it refuses to start. */
export async function startServerProcess(environment) {
  const child = spawn(process.execPath, SERVER_ARGS, {
    cwd: PROJECT_ROOT,
    env: { ...process.env, MAIL_FROM: 'hello@example.com', PORT: '0', ...environment },
  });
  const stderr = text(child.stderr);
  const exitCode = once(child, 'exit').then(([code]) => code);

  function stop(signal = 'SIGTERM') {
    child.kill(signal);
    return exitCode;
  }

  const lines = createInterface({ input: child.stdout });
  for await (const line of lines) {
    const { msg, url } = JSON.parse(line);
    if (msg !== 'listening') continue;
    lines.close();
    child.stdout.resume();
    return { url, pid: child.pid, stop };
  }
  throw Object.assign(new Error(await stderr), { exitCode: await exitCode });
}

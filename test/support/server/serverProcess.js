import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';

const ENTRY = join(import.meta.dirname, '../../../server/index.js');

/** Starts the production server on a free port. Rejects with its output if it refuses to start. */
export async function startServerProcess(environment) {
  const child = spawn(process.execPath, [ENTRY], {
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

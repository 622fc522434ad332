import { execFile } from 'node:child_process';
import { createHash } from 'node:crypto';
import { mkdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { QUIET_EXPO } from '../../dev/launcher/expo.js';

const CLI = createRequire(import.meta.url).resolve('expo/bin/cli');

// Metro's cache, in the temporary folder, keeps the EXPO_PUBLIC_ values that it inlined first. Each
// set of them gets its own folder, so that a test's address never ends up in another build.
function temporaryFolderFor(env) {
  const inlined = Object.entries(env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));
  const owner = JSON.stringify([CLI, process.getuid?.(), inlined.sort()]);
  const hash = createHash('sha256').update(owner).digest('hex').slice(0, 12);
  const folder = join(tmpdir(), `forewhisker-expo-${hash}`);
  mkdirSync(folder, { recursive: true });
  return folder;
}

/** Runs Expo's CLI to its end and gives its output. A failure quotes all that it printed. */
export async function runExpo(args, { cwd, env } = {}) {
  const settings = { ...process.env, ...QUIET_EXPO, CI: '1', ...env };
  const folder = temporaryFolderFor(settings);
  try {
    const { stdout } = await promisify(execFile)(process.execPath, [CLI, ...args], {
      cwd,
      env: { ...settings, TMPDIR: folder, TEMP: folder },
      maxBuffer: Infinity,
    });
    return stdout;
  } catch (error) {
    throw new Error(`${error.message}\n${error.stdout ?? ''}`);
  }
}

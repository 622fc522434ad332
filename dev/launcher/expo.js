import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { join } from 'node:path';

const CLI = createRequire(import.meta.url).resolve('expo/bin/cli');
const STOP_GRACE_MS = 5000;

/** Turns off Expo's telemetry, version checks, DevTools download and network discovery. */
export const QUIET_EXPO = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_DEPENDENCY_VALIDATION: '1',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  EXPO_UNSTABLE_BONJOUR: '0',
};

/** Runs `expo start --web` on the dev project. `exitCode` is 0 if it ended because of `stop()`. */
export function startExpo({ port, lanHost, backend }) {
  const args = ['start', '--web', '--port', String(port), lanHost ? '--lan' : '--localhost'];
  const child = spawn(process.execPath, [CLI, ...args], {
    cwd: join(import.meta.dirname, '..'),
    // Given the terminal, Expo fills it with a QR code and a menu, which only a phone needs.
    stdio: lanHost ? 'inherit' : ['ignore', 'pipe', 'inherit'],
    env: {
      ...process.env,
      ...QUIET_EXPO,
      REACT_NATIVE_PACKAGER_HOSTNAME: lanHost,
      EXPO_PUBLIC_API_URL: backend.apiUrl,
      EXPO_PUBLIC_MAILBOX_URL: backend.codeFeedUrl,
      EXPO_PUBLIC_DEMO_EMAIL: backend.demoEmail,
    },
  });
  child.stdout?.pipe(process.stdout);
  process.on('exit', () => child.kill());

  return {
    exitCode: once(child, 'exit').then(([code]) => (child.killed ? 0 : (code ?? 1))),
    stop() {
      child.kill();
      setTimeout(() => child.kill('SIGKILL'), STOP_GRACE_MS).unref();
    },
  };
}

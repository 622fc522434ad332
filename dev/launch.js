// `npm run dev` and `npm run demo`: the API, a mailbox and the app, until one Ctrl-C stops them.
import { startBackend } from './launcher/backend.js';
import { startExpo } from './launcher/expo.js';
import { printCode, printWelcome } from './launcher/messages.js';
import { freePort, lanAddress } from './launcher/network.js';
import { readOptions, USAGE } from './launcher/options.js';
import { SetupError } from './launcher/SetupError.js';

// A browser keeps storage for each port, so the demo never replaces a development sign-in.
const APP_PORTS = { dev: 8081, demo: 8082 };

async function run({ demo, lan }) {
  const lanHost = lan ? lanAddress() : undefined;
  const port = await freePort(demo ? APP_PORTS.demo : APP_PORTS.dev);
  const appOrigins = ['localhost', '127.0.0.1', lanHost]
    .filter(Boolean)
    .map((host) => `http://${host}:${port}`);

  const backend = await startBackend({ demo, lanHost, appOrigins, onMail: printCode });
  printWelcome({ ...backend, appUrl: appOrigins[0], lan });

  const expo = startExpo({ port, lanHost, backend });
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, expo.stop);
  process.exitCode = await expo.exitCode;
  await backend.close();
}

try {
  const options = readOptions();
  if (options.help) console.log(USAGE);
  else await run(options);
} catch (error) {
  if (!(error instanceof SetupError)) throw error;
  console.error(error.message);
  process.exit(1);
}

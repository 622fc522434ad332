import { pino } from 'pino';

import { createApp } from './createApp.js';
import { listen } from './listen.js';
import { describeFailure } from './logging.js';
import { openPostgresStore } from './postgres/index.js';
import { loadEnvironment, readSettings } from './settings.js';
import { createSmtpMailer } from './smtpMailer.js';
import { startSweeper } from './sweeper.js';

function refuseToStart(...problems) {
  console.error(['The server cannot start:', ...problems].join('\n  '));
  process.exit(1);
}

const { settings, problems } = readSettings(loadEnvironment());
if (problems) refuseToStart(...problems);

const logger = pino();

// Node would print the whole error, and a database error carries the statement that failed.
process.on('uncaughtException', (error) => {
  logger.fatal({ failure: describeFailure(error) }, 'crashed');
  process.exit(1);
});

const store = await openPostgresStore(settings.databaseUrl).catch((error) =>
  refuseToStart(`DATABASE_URL could not be opened: ${error.message || error.original?.code}`),
);
const app = createApp({ store, mailer: createSmtpMailer(settings.mail), logger });
const api = await listen(app, { port: settings.port }).catch((error) =>
  refuseToStart(`PORT could not be opened: ${error.message}`),
);
const sweeper = startSweeper({ store, logger });

const stopSignal = new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
logger.info({ url: api.url }, 'listening');

logger.info({ signal: await stopSignal }, 'stopping');
await Promise.all([api.close(), sweeper.close()]);
await store.close();
logger.info('stopped');

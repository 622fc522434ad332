import cors from 'cors';
import express from 'express';
import { pino } from 'pino';

import { createApp } from '../../server/createApp.js';
import { listen } from '../../server/listen.js';
import { openPostgresStore } from '../../server/postgres/index.js';
import { createSmtpMailer } from '../../server/smtpMailer.js';
import { startSweeper } from '../../server/sweeper.js';
import { devDatabaseUrl, ensureDatabase } from '../server/database.js';
import { startMailbox } from '../server/mailbox.js';
import { createMemoryStore } from '../server/memoryStore.js';
import { DEMO_EMAIL, seedSampleCats } from '../server/seed.js';
import { startCodeFeed } from './codeFeed.js';
import { SetupError } from './SetupError.js';

const API_PORT = 4000;
const MAIL_FROM = 'Forewhisker <hello@forewhisker.example>';

async function openDevDatabase() {
  try {
    const url = devDatabaseUrl();
    await ensureDatabase(url);
    return await openPostgresStore(url);
  } catch (cause) {
    const hint = 'To try the app with no database, run: npm run demo';
    throw new SetupError(`${cause.message}\n\n${hint}`, { cause });
  }
}

function listenOnUsualPortIfFree(app, host) {
  return listen(app, { host, port: API_PORT }).catch((error) => {
    if (error.code !== 'EADDRINUSE') throw error;
    return listen(app, { host });
  });
}

/** All that the app talks to in development. With `lanHost` the API listens there. */
export async function startBackend({ demo, lanHost, appOrigins, onMail }) {
  const store = demo ? createMemoryStore() : await openDevDatabase();
  const mailListeners = [];
  const mailbox = await startMailbox({
    onMail: (mail) => mailListeners.forEach((listener) => listener(mail)),
  });

  const logger = pino({ level: 'error' });
  const mailer = createSmtpMailer({ url: mailbox.url, from: MAIL_FROM });
  const app = express().use(
    cors({ origin: appOrigins, exposedHeaders: ['Retry-After'], maxAge: 600 }),
    createApp({ store, mailer, logger }),
  );
  const api = await listenOnUsualPortIfFree(app, lanHost);
  const sweeper = startSweeper({ store, logger });

  // Seeding signs in too. Listeners join after it, so that nobody is shown its spent code.
  if (demo) await seedSampleCats({ apiUrl: api.url, mailbox });
  const codeFeed = lanHost ? undefined : await startCodeFeed({ appOrigins });
  mailListeners.push(onMail, (mail) => codeFeed?.publish(mail));

  return {
    apiUrl: api.url,
    codeFeedUrl: codeFeed?.url,
    demoEmail: demo ? DEMO_EMAIL : undefined,
    async close() {
      for (const part of [api, codeFeed, mailbox, sweeper, store]) await part?.close();
    },
  };
}

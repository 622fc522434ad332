import { join } from 'node:path';

import express from 'express';

import { startMailbox } from '../../../dev/server/mailbox.js';
import { createApp } from '../../../server/createApp.js';
import { listen } from '../../../server/listen.js';
import { openPostgresStore } from '../../../server/postgres/index.js';
import { createSmtpMailer } from '../../../server/smtpMailer.js';
import { createTestDatabase } from '../database.js';

export const WEB_FOLDER = join(import.meta.dirname, '../../../dev/dist');

/** The web export at `origin`, with the real server (PostgreSQL and SMTP) at `url`. */
export async function startSite() {
  const database = await createTestDatabase();
  const store = await openPostgresStore(database.url);
  const mailbox = await startMailbox();
  const mailer = createSmtpMailer({ url: mailbox.url, from: 'hello@example.com' });
  const site = await listen(
    express()
      .use('/api', createApp({ store, mailer }))
      .use(express.static(WEB_FOLDER))
      .get('/{*link}', (_request, response) =>
        response.sendFile('index.html', { root: WEB_FOLDER }),
      ),
  );

  return {
    origin: site.url,
    url: `${site.url}/api`,
    databaseUrl: database.url,
    mailbox,
    async close() {
      for (const close of [site.close, mailbox.close, store.close, database.drop]) await close();
    },
  };
}

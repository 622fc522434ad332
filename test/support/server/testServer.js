import { after, before, describe } from 'node:test';

import express from 'express';
import { pino } from 'pino';

import { startMailbox } from '../../../dev/server/mailbox.js';
import { createMemoryStore } from '../../../dev/server/memoryStore.js';
import { createApp } from '../../../server/createApp.js';
import { listen } from '../../../server/listen.js';
import { openPostgresStore } from '../../../server/postgres/index.js';
import { createSmtpMailer } from '../../../server/smtpMailer.js';
import { createTestDatabase } from '../database.js';

/**
 * Runs the real app, mounted under /api, for the enclosing `describe`. Its clock stands still at
 * `server.time` until a test moves it. `prepare(databaseUrl)` runs before the migrations.
 */
export function serveDuringSuite({ inMemory = false, prepare } = {}) {
  const server = { time: Date.now(), mails: [], logLines: [] };
  const cleanups = [];

  async function openDatabase() {
    const database = await createTestDatabase();
    cleanups.unshift(database.drop);
    server.databaseUrl = database.url;
    await prepare?.(database.url);
    return openPostgresStore(database.url);
  }

  before(async () => {
    const store = inMemory ? createMemoryStore() : await openDatabase();
    const mailbox = await startMailbox({ onMail: (mail) => server.onMail(mail) });
    const app = createApp({
      store,
      mailer: createSmtpMailer({ url: mailbox.url, from: 'Forewhisker <hello@example.com>' }),
      logger: pino({}, { write: (line) => server.logLines.push(line) }),
      now: () => server.time,
    });
    const api = await listen(express().use('/api', app));
    cleanups.unshift(api.close, mailbox.close, store.close);
    Object.assign(server, { store, mailbox, url: `${api.url}/api` });
  });

  after(async () => {
    for (const cleanup of cleanups) await cleanup();
  });

  const keepMail = (mail) => server.mails.push(mail);
  server.onMail = keepMail;

  /** Has the SMTP server reject every mail, quoting its recipient, while `work` runs. */
  server.whileMailBounces = (work) => {
    server.onMail = ({ to }) => {
      throw new Error(`No mailbox for ${to}`);
    };
    return work().finally(() => (server.onMail = keepMail));
  };

  return server;
}

/** The contract: declares the same tests once for each store. */
export function describeOnBothStores(title, declareTests) {
  describe(`${title}, on PostgreSQL`, () => declareTests(serveDuringSuite()));
  describe(`${title}, in memory`, () => declareTests(serveDuringSuite({ inMemory: true })));
}

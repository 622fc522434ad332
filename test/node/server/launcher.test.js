import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { after, before, describe, it } from 'node:test';
import { promisify } from 'node:util';

import { photoKeysOf, RECORD_TYPES } from '@forewhisker/schema';
import supertest from 'supertest';

import { startBackend } from '../../../dev/launcher/backend.js';
import { freePort } from '../../../dev/launcher/network.js';
import { ensureDatabase, runSql } from '../../../dev/server/database.js';
import { createTestDatabase } from '../../support/database.js';
import { signIn, visitorAt } from '../../support/server/client.js';
import { download } from '../../support/server/images.js';

const APP_ORIGIN = 'http://localhost:8082';

describe('the demo’s backend', () => {
  const mails = [];
  let backend;
  let server;

  before(async () => {
    const onMail = (mail) => mails.push(mail);
    backend = await startBackend({ demo: true, appOrigins: [APP_ORIGIN], onMail });
    server = { url: backend.apiUrl, mailbox: { nextCode: () => mails.shift().code } };
  });
  after(() => backend.close());

  it('lets the first code that it shows open three cats, with every kind of record', async () => {
    const phone = await signIn(server, backend.demoEmail);
    const { changes } = await phone.pull();

    assert.deepEqual(changes.map(({ record }) => record.name).filter(Boolean), [
      'Pip',
      'Miso',
      'Otto',
    ]);
    assert.deepEqual(new Set(changes.map(({ type }) => type)), new Set(RECORD_TYPES));
    const keys = changes.flatMap(({ record }) => photoKeysOf(record));
    assert.ok(keys.length > 3);
    for (const key of keys) await download(phone, { key }).expect(200);
  });

  it('sends each code to the page', async () => {
    const events = (await fetch(backend.codeFeedUrl)).body.getReader();
    const visitor = visitorAt(server);
    const code = await visitor.receiveCode();

    const event = Buffer.from((await events.read()).value).toString();
    assert.equal(event, `data: {"to":"${visitor.email}","code":"${code}"}\n\n`);
  });

  it('opens the API and the codes to the app’s origin and to no other page', async () => {
    for (const url of [`${backend.apiUrl}/health`, backend.codeFeedUrl]) {
      const allowed = async (Origin) =>
        (await fetch(url, { headers: { Origin } })).headers.get('Access-Control-Allow-Origin');
      assert.equal(await allowed(APP_ORIGIN), APP_ORIGIN);
      assert.equal(await allowed('https://elsewhere.example'), null);
    }
    await supertest(backend.codeFeedUrl).get('').set('Host', 'elsewhere.example').expect(403);
  });

  it('steps aside from ports that are taken', async (t) => {
    const taken = Number(new URL(backend.apiUrl).port);
    assert.notEqual(await freePort(taken), taken);

    const second = await startBackend({ demo: true, appOrigins: [], onMail: assert.fail });
    t.after(second.close);
    assert.notEqual(second.apiUrl, backend.apiUrl);
  });
});

describe('the development commands', () => {
  const run = (script, environment) =>
    promisify(execFile)(process.execPath, [join(import.meta.dirname, '../../..', script)], {
      env: { ...process.env, ...environment },
    });
  const deadDatabase = async () => `postgres://me:secret@127.0.0.1:${await freePort(0)}/cats`;

  it('create the database when it is missing, and otherwise leave it alone', async (t) => {
    const { url, drop } = await createTestDatabase();
    t.after(drop);
    await drop();

    await ensureDatabase(url);
    await runSql(url, 'CREATE TABLE kept AS SELECT 1 AS value');
    await ensureDatabase(url);
    assert.deepEqual(await runSql(url, 'TABLE kept'), [{ value: 1 }]);
  });

  it('say what they tried without PostgreSQL, and offer the demo', async () => {
    await assert.rejects(run('dev/launch.js', { DATABASE_URL: await deadDatabase() }), (error) => {
      assert.match(error.stderr, /127\.0\.0\.1.*set DATABASE_URL.*npm run demo/s);
      assert.doesNotMatch(error.stderr, /secret/);
      return error.code === 1;
    });
  });

  it('name all that the tests lack', async () => {
    const environment = { DATABASE_URL: await deadDatabase(), CHROMIUM_PATH: '/no/chromium' };
    await assert.rejects(run('test/support/preflight.js', environment), {
      code: 1,
      stderr: /\/no\/chromium.*set CHROMIUM_PATH.*set DATABASE_URL/s,
    });
  });
});

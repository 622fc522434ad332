import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';

import { Client } from 'pg';
import supertest from 'supertest';

import { runSql, withDatabaseName } from '../../../dev/server/database.js';
import { startMailbox } from '../../../dev/server/mailbox.js';
import { ALLOWANCES } from '../../../server/auth/allowances.js';
import { createTestDatabase } from '../../support/database.js';
import { idsOf, newAddress, phoneAt, signIn, visitorAt } from '../../support/server/client.js';
import { childOf, create, household, times } from '../../support/server/records.js';
import { startServerProcess } from '../../support/server/serverProcess.js';
import { until } from '../../support/server/until.js';

const SERVER_CONNECTIONS = `
  FROM pg_stat_activity WHERE datname = current_database() AND application_name = 'forewhisker'`;

describe('server processes', () => {
  let database;
  let mailbox;

  before(async () => {
    [database, mailbox] = await Promise.all([createTestDatabase(), startMailbox()]);
  });
  after(() => Promise.all([database.drop(), mailbox.close()]));

  async function start(t, environment) {
    const settings = { DATABASE_URL: database.url, SMTP_URL: mailbox.url, ...environment };
    const server = await startServerProcess(settings);
    t.after(() => server.stop('SIGKILL'));
    return { ...server, mailbox };
  }

  const cutConnections = () =>
    runSql(database.url, `SELECT pg_terminate_backend(pid) ${SERVER_CONNECTIONS}`);

  /** Signs in, has one push acknowledged, and stalls another half-written behind a table lock. */
  async function stallMidPush(server) {
    const phone = await signIn(server);
    const [acknowledged, stalled] = [household(), household()];
    await phone.push(...acknowledged);

    const blocker = new Client(database.url);
    await blocker.connect();
    await blocker.query('BEGIN; LOCK TABLE visits');
    const outcome = phone
      .call('post', '/sync')
      .send({ changes: stalled })
      .then(
        ({ status }) => status,
        ({ code }) => code,
      );
    const waiting = `SELECT pid ${SERVER_CONNECTIONS} AND wait_event_type = 'Lock'`;
    await until(async () => (await runSql(database.url, waiting)).length > 0);
    return { phone, acknowledged, stalled, outcome, release: () => blocker.end() };
  }

  async function assertHolds(server, session, changes) {
    const pulled = await phoneAt(server.url, session).pull();
    assert.deepEqual(idsOf(pulled.changes).sort(), idsOf(changes).sort());
  }

  it('show a poller every write, with two of them taking writes at once', async (t) => {
    const servers = await Promise.all([start(t), start(t)]);
    const session = await signIn(servers[0]);
    const phoneOn = (turn) => phoneAt(servers[turn % 2].url, session);
    const cat = create('cat');
    const written = await session.push(cat);

    let writersLeft = 6;
    async function write(writer) {
      for (let round = 0; round < 25; round += 1) {
        const batch = times(1 + ((writer + round) % 7), () => childOf(cat, 'weight'));
        written.push(...(await phoneOn(writer).push(...batch)));
      }
    }
    const writing = Promise.all(
      times(writersLeft, (writer) => write(writer).finally(() => (writersLeft -= 1))),
    );

    const seen = [];
    for (let turn = 0, cursor, isLast = false; !isLast; turn += 1) {
      isLast = writersLeft === 0;
      const pulled = await phoneOn(turn).pull(cursor);
      seen.push(...pulled.changes);
      cursor = pulled.cursor;
    }
    await writing;
    assert.deepEqual(idsOf(seen).sort(), idsOf(written).sort());
  });

  it('share codes and rate limits', async (t) => {
    const servers = await Promise.all([start(t), start(t)]);
    const email = newAddress();
    const [here, there] = servers.map((server) => visitorAt(server, { email }));
    const code = await here.receiveCode();
    await there.verify(code).expect(200);

    await Promise.all(times(ALLOWANCES.addressGuesses.points, () => here.verify(code).expect(400)));
    await there.verify(code).expect(429);
  });

  it('keep what was acknowledged, and no half of a push, when killed', async (t) => {
    const doomed = await start(t);
    const { phone, acknowledged, stalled, outcome, release } = await stallMidPush(doomed);
    await doomed.stop('SIGKILL');
    await release();
    assert.equal(await outcome, 'ECONNRESET');

    const restarted = await start(t);
    await assertHolds(restarted, phone, acknowledged);
    await phoneAt(restarted.url, phone).push(...stalled);
    await assertHolds(restarted, phone, [...acknowledged, ...stalled]);
  });

  it('fail a push whose database connection is cut, and carry on', async (t) => {
    const server = await start(t);
    const { phone, acknowledged, outcome, release } = await stallMidPush(server);
    await cutConnections();
    assert.equal(await outcome, 500);
    await release();

    await until(async () => (await phone.call('get', '/sync')).ok);
    await assertHolds(server, phone, acknowledged);
  });

  it('lose nothing acknowledged while their connections are cut again and again', async (t) => {
    const server = await start(t);
    const phone = await signIn(server);
    const batches = times(60, household);

    async function write(writer) {
      for (const [round, changes] of batches.slice(writer * 15, (writer + 1) * 15).entries()) {
        await until(async () => (await phone.call('post', '/sync').send({ changes })).ok);
        if (round % 4 === writer) await cutConnections();
      }
    }
    await Promise.all(times(4, write));

    assert.equal(await server.stop(), 0);
    await assertHolds(await start(t), phone, batches.flat());
  });

  it('finish a push under way before stopping on SIGTERM', async (t) => {
    const server = await start(t);
    const { outcome, release } = await stallMidPush(server);

    const exitCode = server.stop();
    const health = () => Promise.allSettled([supertest(server.url).get('/health')]);
    await until(async () => (await health())[0].status === 'rejected');
    await release();
    assert.deepEqual([await outcome, await exitCode], [200, 0]);
  });

  it('report ill health without their database', async (t) => {
    const shortLived = await createTestDatabase();
    const { url } = await start(t, { DATABASE_URL: shortLived.url }).finally(shortLived.drop);
    await supertest(url)
      .get('/health')
      .expect(503, /unavailable/);
  });

  it('name each missing or malformed setting, without quoting it, and exit', async (t) => {
    const wrong = { DATABASE_URL: '', SMTP_URL: 'secret', MAIL_FROM: '', PORT: '70000' };
    await assert.rejects(start(t, wrong), ({ exitCode, message }) => {
      assert.match(message, /DATABASE_URL is not set.*SMTP_URL is not valid.*MAIL_FROM.*PORT/s);
      assert.doesNotMatch(message, /secret/);
      return exitCode === 1;
    });
  });

  it('say so when the port is taken or the database is missing', async (t) => {
    const { port } = new URL(mailbox.url);
    await assert.rejects(start(t, { PORT: port }), /PORT could not be opened/);
    await assert.rejects(
      start(t, { DATABASE_URL: withDatabaseName(database.url, 'forewhisker_never_created') }),
      /DATABASE_URL could not be opened/,
    );
  });
});

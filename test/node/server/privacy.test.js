import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { createTransport } from 'nodemailer';

import { runSql } from '../../../dev/server/database.js';
import { transportOptions } from '../../../server/smtpMailer.js';
import { signIn, visitorAt } from '../../support/server/client.js';
import { addCatWithPhotos } from '../../support/server/images.js';
import { create, household, remove } from '../../support/server/records.js';
import { serveDuringSuite } from '../../support/server/testServer.js';

/** The rows of every table that has any, by the table's name. */
async function readDatabase({ databaseUrl }) {
  const sql = "SELECT tablename FROM pg_tables WHERE schemaname = 'public' ORDER BY 1";
  const tables = {};
  for (const { tablename } of await runSql(databaseUrl, sql)) {
    const rows = await runSql(databaseUrl, `TABLE ${tablename}`);
    if (rows.length > 0) tables[tablename] = rows;
  }
  return tables;
}

function assertHoldsNone(text, secrets) {
  assert.deepEqual(
    secrets.filter((secret) => text.includes(secret)),
    [],
  );
}

describe('what the database keeps', () => {
  const server = serveDuringSuite();

  it('is tombstones for a deleted cat, and bare hashes for a deleted account', async () => {
    const visitor = visitorAt(server);
    const phone = await visitor.signIn();
    async function fill() {
      const changes = household();
      await phone.push(...changes);
      return [changes[0], (await addCatWithPhotos(phone)).cat];
    }

    await phone.push(...(await fill()).map((cat) => remove(cat)));
    const withoutCats = ['accounts', 'grants', 'ledger_entries', 'migrations', 'rate_limits'];
    assert.deepEqual(Object.keys(await readDatabase(server)), withoutCats);

    await fill();
    await visitor.receiveCode();
    await phone.call('delete', '/account').expect(204);
    const left = await readDatabase(server);
    assert.deepEqual(Object.keys(left), ['deleted_grants', 'migrations', 'rate_limits']);
    assertHoldsNone(JSON.stringify(left), [visitor.email, phone.account.id]);
  });

  it('holds no code, token or IP address as it was sent', async () => {
    const visitor = visitorAt(server, { ip: '203.0.113.7' });
    const { token, refreshToken } = await visitor.signIn();
    const code = await visitor.receiveCode();

    const tables = await readDatabase(server);
    assert.equal(tables.sign_in_codes.length, 1);
    assertHoldsNone(JSON.stringify(tables), [token, refreshToken, `${code}"`, visitor.ip]);
  });
});

describe('the log', () => {
  const server = serveDuringSuite();
  const entries = () => server.logLines.map((line) => JSON.parse(line));

  it('has a line for each request, with no address, code, token or content', async () => {
    const visitor = visitorAt(server);
    const phone = await visitor.signIn();
    await phone.push(...household());
    await phone.call('post', '/sync').type('json').send('{"name": Miso}').expect(400);
    await phone.call('get', `/Miso?email=${visitor.email}`).expect(404);
    await server.whileMailBounces(async () => visitor.requestCode().expect(503));

    assert.deepEqual(
      entries().map(({ route, status }) => [route, status]),
      [
        ['/auth/request-code', 204],
        ['/auth/verify', 200],
        ['/sync', 200],
        ['/sync', 400],
        [undefined, 404],
        ['/auth/request-code', 503],
      ],
    );
    assert.equal(entries().at(-1).failure.cause.code, 'EMESSAGE');
    const log = server.logLines.join('');
    assertHoldsNone(log, [visitor.email, visitor.ip, phone.token, phone.refreshToken, 'Miso']);
    assert.doesNotMatch(log, new RegExp(`\\b${server.mails[0].code}\\b`));
  });

  it('names a database failure and where it happened, but not the record it quotes', async () => {
    const phone = await signIn(server);
    await runSql(server.databaseUrl, 'ALTER TABLE cats ADD CHECK (name::integer > 0) NOT VALID');

    const changes = [create('cat', { name: 'Mochi' })];
    const { text } = await phone.call('post', '/sync').send({ changes }).expect(500);
    const { failure } = entries().at(-1);
    assert.deepEqual([failure.type, failure.code], ['SequelizeDatabaseError', '22P02']);
    assert.ok(failure.frames.some((frame) => frame.includes('accountData.js')));
    assertHoldsNone(text + server.logLines.join(''), ['Mochi']);
  });
});

describe('mail in transit', () => {
  const requiresTls = (url) => createTransport(transportOptions(url)).options.requireTLS;

  it('needs TLS except to loopback, whatever the URL asks for', () => {
    const remote = [
      'mail.example',
      'localhost.example',
      '127.0.0.1.example',
      'mail.example?requireTLS=false',
    ];
    for (const host of remote) assert.equal(requiresTls(`smtp://${host}`), true, host);
    for (const host of ['localhost', '127.0.0.1:2525', '[::1]']) {
      assert.equal(requiresTls(`smtp://${host}`), false, host);
    }
  });
});

import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { describe, it } from 'node:test';

import { RECORD_TYPES, recordSchemas } from '@forewhisker/schema';

import { runSql } from '../../../dev/server/database.js';
import { openPostgresStore } from '../../../server/postgres/index.js';
import { createTestDatabase } from '../../support/database.js';
import { idsOf, phoneAt, signIn } from '../../support/server/client.js';
import { download } from '../../support/server/images.js';
import { childOf, household, remove } from '../../support/server/records.js';
import { serveDuringSuite } from '../../support/server/testServer.js';

const readFixture = (name) => readFile(new URL(`../../fixtures/${name}`, import.meta.url), 'utf8');
const dump = await readFixture('database-v1.sql');
const expected = JSON.parse(await readFixture('database-v1.json'));

describe('migrations', () => {
  it('run once when several servers open an empty database at the same moment', async (t) => {
    const database = await createTestDatabase();
    t.after(database.drop);

    const openAndClose = async () => (await openPostgresStore(database.url)).close();
    await Promise.all([openAndClose(), openAndClose(), openAndClose(), openAndClose()]);
    const [first] = await runSql(database.url, 'SELECT name FROM migrations ORDER BY name');
    assert.equal(first.name, '001-initial.js');
  });
});

describe('a read', () => {
  const server = serveDuringSuite();

  it('sees one snapshot, whatever is committed meanwhile', async () => {
    const phone = await signIn(server);
    const changes = household();
    await phone.push(...changes);

    const records = await server.store.read(phone.account.id, async (data) => {
      const entries = await data.entriesAfter(0, changes.length);
      await phone.push(remove(changes[0]));
      return data.recordsOf(entries);
    });
    assert.deepEqual(
      records.map(({ id }) => id),
      idsOf(changes),
    );
  });
});

describe('a database that version 1.0 wrote', () => {
  const server = serveDuringSuite({ prepare: (url) => runSql(url, dump) });
  server.time = Date.parse(expected.cursor);

  it('opens with every record, tombstone and photo', async () => {
    const phone = await signIn(server, expected.account.email);
    assert.deepEqual(phone.account, expected.account);

    // Parsed again, so that a field added since is expected with its default.
    const asReadToday = ({ op, type, record }) => ({
      op,
      type,
      record: op === 'delete' ? record : recordSchemas[type].parse(record),
    });
    const { changes } = await phone.pull();
    assert.deepEqual(changes, expected.changes.map(asReadToday));
    assert.deepEqual(new Set(changes.map(({ type }) => type)), new Set(RECORD_TYPES));

    for (const photo of expected.photos) {
      const { body } = await download(phone, photo).expect(200);
      assert.equal(body.toString('base64'), photo.jpeg);
    }
  });

  it('lets its phones carry on with their sign-in and cursor', async () => {
    const { body } = await phoneAt(server.url, expected).refresh().expect(200);
    const phone = phoneAt(server.url, body);
    const weight = childOf(expected.changes[0], 'weight');

    await phone.push(weight);
    assert.deepEqual(idsOf((await phone.pull(expected.cursor)).changes), idsOf([weight]));
    await phone.refresh(expected.deletedAccountRefreshToken).expect(410);
  });
});

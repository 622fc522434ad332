import assert from 'node:assert/strict';
import { it } from 'node:test';

import { LIMITS } from '@forewhisker/schema';

import { MAX_IDS } from '../../../server/sync/ledger.js';
import { idsOf, signIn, statusesOf } from '../../support/server/client.js';
import { childOf, create, edit, remove, times } from '../../support/server/records.js';
import { describeOnBothStores } from '../../support/server/testServer.js';

const LONGEST_NOTES = '👨‍👩‍👧‍👦'.repeat(LIMITS.notes);

async function pushInBatches(phone, changes, size) {
  for (let start = 0; start < changes.length; start += size) {
    await phone.push(...changes.slice(start, start + size));
  }
}

describeOnBothStores('limits', (server) => {
  it('refuses one cat too many, until another is deleted', async () => {
    const phone = await signIn(server);
    const [extra, ...cats] = times(LIMITS.cats + 1, () => create('cat'));

    const results = await phone.push(...cats, extra, edit(cats[0], 1));
    assert.deepEqual(statusesOf(results.slice(-3)), ['applied', 'refused', 'applied']);
    assert.match(results.at(-2).reason, /at most 100 cats/);
    assert.deepEqual(statusesOf(await phone.push(remove(cats[0]), extra)), ['applied', 'applied']);
  });

  it('fills an account, pages through it, refuses more, and deletes it all with the cat', async () => {
    const phone = await signIn(server);
    const cat = create('cat');
    const all = [cat, ...times(LIMITS.records - 1, () => childOf(cat, 'weight'))];
    await pushInBatches(phone, all, LIMITS.changesPerCall);

    const { changes, pages, cursor } = await phone.pull();
    assert.deepEqual(idsOf(changes), idsOf(all));
    assert.equal(pages.length, LIMITS.records / LIMITS.changesPerCall);
    const extra = create('cat');
    assert.match((await phone.push(extra))[0].reason, /at most 10,000 records/);

    await phone.push(remove(cat));
    assert.deepEqual(idsOf((await phone.pull(cursor)).changes).sort(), idsOf(all).sort());
    assert.deepEqual(statusesOf(await phone.push(extra)), ['applied']);
  });

  it('bounds pages and replies by bytes, and loses nothing by it', async () => {
    const phone = await signIn(server);
    const cat = create('cat');
    const stale = times(80, () => childOf(cat, 'visit'));
    const long = stale.map((visit) => edit(visit, 1, { notes: LONGEST_NOTES }));
    await pushInBatches(phone, [cat, ...long], 8);

    const { pages, changes } = await phone.pull();
    assert.deepEqual(changes.slice(1), long);
    for (const page of pages)
      assert.ok(Buffer.byteLength(JSON.stringify(page)) <= LIMITS.bodyBytes);

    const answered = statusesOf(await phone.push(...stale)).indexOf('refused');
    assert.ok(answered > 0);
    const retried = await phone.push(...stale.slice(answered));
    assert.deepEqual(new Set(statusesOf(retried)), new Set(['superseded']));
  });

  it('stops the ledger growing at its cap, while edits and deletes go on', async () => {
    const phone = await signIn(server);
    await server.store.write(phone.account.id, (data) =>
      data.saveEntries([], { idCount: MAX_IDS - 1 }),
    );
    const [last, extra] = [create('cat'), create('cat')];

    const results = await phone.push(
      last,
      extra,
      remove(create('cat')),
      edit(last, 1),
      remove(last),
    );
    assert.deepEqual(statusesOf(results), ['applied', 'refused', 'applied', 'applied', 'applied']);
    assert.deepEqual((await phone.pull()).changes, [remove(last)]);
  });
});

import assert from 'node:assert/strict';
import { beforeEach, it } from 'node:test';

import { CHILD_TYPES } from '@forewhisker/schema';
import * as fc from 'fast-check';

import { MINUTE } from '../../../server/durations.js';
import { anyFieldsByType } from '../../support/server/arbitraries.js';
import { idsOf, signIn, statusesOf } from '../../support/server/client.js';
import {
  atMinute,
  childOf,
  create,
  edit,
  household,
  remove,
} from '../../support/server/records.js';
import { describeOnBothStores } from '../../support/server/testServer.js';

// Far from UTC, so that a day which passed through the server's time zone would shift.
process.env.TZ = 'Pacific/Auckland';

const opsOf = (changes) => changes.map(({ op }) => op);
const recordsOf = (changes) => changes.map(({ record }) => record);

describeOnBothStores('sync', (server) => {
  let phone;
  let cat;

  beforeEach(async () => {
    phone = await signIn(server);
    cat = create('cat', { ownerId: phone.account.id });
  });

  it('gives back every valid record exactly as the schema parsed it', async () => {
    let cursor;
    const roundTrip = fc.asyncProperty(anyFieldsByType, async (fields) => {
      const parent = create('cat', { ...fields.cat, ownerId: phone.account.id });
      const sent = [parent, ...CHILD_TYPES.map((type) => childOf(parent, type, fields[type]))];

      const results = await phone.push(...sent);
      const pulled = await phone.pull(cursor);
      cursor = pulled.cursor;
      assert.deepEqual(recordsOf(results), recordsOf(sent));
      assert.deepEqual(recordsOf(pulled.changes), recordsOf(sent));
    });
    await fc.assert(roundTrip, { seed: 20260310, numRuns: 100 });
  });

  it('ends in the same state whatever the order and batching of the changes', async () => {
    const step = fc.record({
      target: fc.nat(2),
      minute: fc.nat(9),
      isDelete: fc.nat(9).map((n) => n === 0),
    });
    let cursor;

    const converges = fc.asyncProperty(
      fc.array(fc.array(step), { maxLength: 4 }),
      async (batches) => {
        const parent = create('cat');
        const targets = [parent, childOf(parent, 'weight'), childOf(parent, 'visit')];
        const toChange = ({ target, minute, isDelete }) =>
          (isDelete ? remove : edit)(targets[target], minute);
        await phone.push(...targets);
        await Promise.all(batches.map((batch) => phone.push(...batch.map(toChange))));

        const pulled = await phone.pull(cursor);
        cursor = pulled.cursor;
        const stepsOn = (...indexes) =>
          batches.flat().filter(({ target }) => indexes.includes(target));
        idsOf(targets).forEach((id, index) => {
          const { op, record } = pulled.changes.find((change) => change.record.id === id);
          const isGone = stepsOn(0, index).some(({ isDelete }) => isDelete);
          const newest = Math.max(0, ...stepsOn(index).map(({ minute }) => minute));
          assert.equal(
            op === 'delete' ? 'gone' : record.updatedAt,
            isGone ? 'gone' : atMinute(newest),
          );
        });
      },
    );
    await fc.assert(converges, { seed: 20260311, numRuns: 60 });
  });

  it('sets the owner from the token and stores no field that the schema lacks', async () => {
    const reminder = childOf(cat, 'reminder');
    await phone.push(
      edit(cat, 0, { ownerId: 'someone else' }),
      edit(reminder, 0, { localNotificationId: 'on this phone only' }),
    );
    assert.deepEqual(recordsOf((await phone.pull()).changes), recordsOf([cat, reminder]));
  });

  it('gives an empty account a cursor that later finds its first record', async () => {
    const { cursor, changes } = await phone.pull();
    assert.deepEqual(changes, []);

    await phone.push(cat);
    assert.deepEqual(idsOf((await phone.pull(cursor)).changes), idsOf([cat]));
  });

  it('delivers a late offline edit, even if the server’s clock has gone back', async () => {
    await phone.push(cat);
    const { cursor } = await phone.pull();
    assert.deepEqual(await phone.pullPage(cursor), { changes: [], cursor, hasMore: false });

    server.time -= 30 * MINUTE;
    const renamed = edit(cat, 1, { name: 'Mochi' });
    await phone.push(renamed);
    assert.deepEqual((await phone.pull(cursor)).changes, [renamed]);
  });

  it('winds back a cursor that is ahead of it, as after a restore from backup', async () => {
    const { cursor } = await phone.pull(new Date(server.time + MINUTE).toISOString());
    await phone.push(cat);
    assert.deepEqual(idsOf((await phone.pull(cursor)).changes), idsOf([cat]));
  });

  it('lets only a strictly newer edit win, and answers a loser with the winner', async () => {
    const winner = edit(cat, 5, { name: 'Winner' });
    await phone.push(winner);
    const { cursor } = await phone.pull();

    const lost = { id: cat.record.id, status: 'superseded', record: winner.record };
    assert.deepEqual(await phone.push(cat, edit(cat, 5, { name: 'Tie' })), [lost, lost]);
    assert.deepEqual((await phone.pull(cursor)).changes, []);
  });

  it('compares instants, not how they are written', async () => {
    await phone.push(edit(cat, 60));
    const earlier = edit(cat, 0, { updatedAt: '2026-03-10T09:30:00+09:00' });
    assert.deepEqual(statusesOf(await phone.push(earlier)), ['superseded']);
  });

  it('lets a delete beat any edit, before or after it', async () => {
    const weight = childOf(cat, 'weight');
    await phone.push(cat, edit(weight, 50));

    const { id } = weight.record;
    const tombstone = { id, op: 'delete', record: { id, updatedAt: atMinute(50) } };
    assert.deepEqual(await phone.push(remove(weight, 1)), [{ ...tombstone, status: 'applied' }]);
    assert.deepEqual(await phone.push(edit(weight, 99)), [{ ...tombstone, status: 'superseded' }]);
  });

  it('remembers the delete of a record that it has not seen yet', async () => {
    await phone.push(remove(cat));
    assert.deepEqual(opsOf(await phone.push(edit(cat, 9))), ['delete']);
  });

  const waysToDelete = {
    'a pushed change': (target) => phone.push(remove(target)),
    'DELETE /cats/:id': (target) => phone.call('delete', `/cats/${target.record.id}`).expect(204),
  };
  for (const [way, deleteCat] of Object.entries(waysToDelete)) {
    it(`leaves a tombstone for a cat and each child after ${way}, once`, async () => {
      const [doomed, spared] = [household(), household()];
      await phone.push(...doomed, ...spared);
      const before = await phone.pull();

      await deleteCat(doomed[0]);
      const { changes, cursor } = await phone.pull(before.cursor);
      assert.deepEqual(idsOf(changes).sort(), idsOf(doomed).sort());
      for (const { op, record } of changes) {
        assert.deepEqual([op, Object.keys(record)], ['delete', ['id', 'updatedAt']]);
      }

      await deleteCat(doomed[0]);
      assert.deepEqual((await phone.pull(cursor)).changes, []);
    });
  }

  it('turns a new child of a deleted cat into a tombstone', async () => {
    await phone.push(cat, remove(cat));
    assert.deepEqual(opsOf(await phone.push(childOf(cat, 'visit'))), ['delete']);
    assert.deepEqual(opsOf((await phone.pull()).changes), ['delete', 'delete']);
  });

  it('refuses a child until its cat arrives, in whichever order they are then sent', async () => {
    const weight = childOf(cat, 'weight');
    const [{ status, reason }] = await phone.push(weight);
    assert.equal(status, 'refused');
    assert.match(reason, /has not synced yet/);

    assert.deepEqual(statusesOf(await phone.push(weight, cat)), ['applied', 'applied']);
  });

  it('keeps a record that moves to another cat in the push that deletes its old one', async () => {
    const [other, reminder] = [create('cat'), childOf(cat, 'reminder')];
    await phone.push(cat, other, reminder);

    const moved = edit(reminder, 1, { catId: other.record.id });
    await phone.push(remove(cat, 2), moved);
    assert.deepEqual((await phone.pull()).changes.at(-1), moved);
  });

  it('refuses bad changes one by one, in an owner’s words, and applies the rest', async () => {
    const tooHeavy = edit(childOf(cat, 'weight'), 0, { kg: 950 });
    const stillOpen = edit(childOf(cat, 'recommendation'), 0, { state: 'open' });
    const garbled = edit(childOf(cat, 'visit'), 0, { catId: 'not an id' });
    const fine = childOf(cat, 'weight');

    const results = await phone.push(cat, tooHeavy, stillOpen, garbled, fine);
    assert.deepEqual(results[1], {
      id: tooHeavy.record.id,
      status: 'refused',
      reason: 'Enter a weight from 0.2 to 15 kg.',
      field: 'kg',
    });
    assert.match(results[2].reason, /Only done and dismissed/);
    assert.match(results[3].reason, /could not read this change/);
    assert.deepEqual(idsOf((await phone.pull()).changes), idsOf([cat, fine]));
  });

  it('lets no change treat a record as one of another type', async () => {
    const weight = childOf(cat, 'weight');
    await phone.push(cat, weight);
    const { cursor } = await phone.pull();

    const asVisit = childOf(cat, 'visit', { id: weight.record.id });
    const results = await phone.push(edit(asVisit, 5), remove(asVisit), childOf(weight, 'visit'));
    assert.deepEqual(statusesOf(results), ['refused', 'refused', 'refused']);
    await phone.call('delete', `/cats/${weight.record.id}`).expect(400);
    assert.deepEqual((await phone.pull(cursor)).changes, []);
  });
});

import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { retryDelay } from '../../../src/store/syncLoop.js';
import { create, times } from '../../support/server/records.js';
import {
  holdReply,
  HOUR,
  householdsDuringSuite,
  syncInTurn,
} from '../../support/store/household.js';
import { noSignal } from '../../support/store/simulatedPhone.js';

describe('syncing records', () => {
  const { server, twoPhones } = householdsDuringSuite();
  const nameOn = (phone) => phone.list('cat')[0]?.name;

  test('an edit made offline reaches a phone that has synced since', async () => {
    const { a, b, cat, catId } = await twoPhones();
    a.setOffline(true);
    await a.edit('cat', cat, { name: 'Mochi' });
    server.time += HOUR;
    await b.add('weight', { catId });
    await b.sync();
    server.time += HOUR;
    await syncInTurn(a, b);
    assert.equal(nameOn(b), 'Mochi');
  });

  test('an edit beats the version it was made on, whatever the clocks', async () => {
    const { a, b, cat } = await twoPhones();
    a.hardware.clockSkew = 24 * HOUR;
    await a.edit('cat', cat, { name: 'Early' });
    await syncInTurn(a, b);
    await b.edit('cat', cat, { name: 'Late' });
    await syncInTurn(b, a);
    assert.deepEqual([a, b].map(nameOn), ['Late', 'Late']);
  });

  test('a phone whose edit lost adopts the winner from the reply', async () => {
    const { a, b, cat } = await twoPhones();
    a.setOffline(true);
    await a.edit('cat', cat, { name: 'Loser' });
    b.hardware.clockSkew = HOUR;
    await b.edit('cat', cat, { name: 'Winner' });
    a.intercept('pull', () => Promise.reject(noSignal()));
    await syncInTurn(b, a);
    assert.equal(nameOn(a), 'Winner');
  });

  test('deleting a cat beats a later edit, and takes a visit added meanwhile', async () => {
    const { a, b, cat, catId } = await twoPhones();
    b.setOffline(true);
    await a.actions().remove('cat', catId);
    b.hardware.clockSkew = HOUR;
    await b.edit('cat', cat, { name: 'Mochi' });
    await b.add('visit', { catId });
    await syncInTurn(a, b, a);
    for (const { hardware } of [a, b])
      assert.doesNotMatch([...hardware.values.keys()].join(), /record/);
  });

  test('a reminder moved off a cat outlives that cat', async () => {
    const { a, b, catId } = await twoPhones();
    const other = await a.add('cat');
    const reminder = await a.add('reminder', { catId });
    await syncInTurn(a, b);
    a.setOffline(true);
    await a.edit('reminder', reminder, { catId: other.id });
    await a.actions().remove('cat', catId);
    await syncInTurn(a, b);
    assert.deepEqual(
      [a, b].map((phone) => phone.list('reminder').length),
      [1, 1],
    );
  });

  test('a reply marks as sent only the version that was sent', async () => {
    const { a, b, cat } = await twoPhones();
    const release = holdReply(a, 'push');
    await a.edit('cat', cat, { name: 'First' });
    await a.settle();
    await a.edit('cat', cat, { name: 'Second' });
    release();
    await syncInTurn(a, b);
    assert.equal(nameOn(b), 'Second');
  });

  test('a pulled edit does not cancel an unsent delete', async () => {
    const { a, b, cat, catId } = await twoPhones();
    await b.edit('cat', cat, { name: 'Mochi' });
    await b.sync();
    const release = holdReply(a, 'pull');
    a.sync();
    await a.settle();
    await a.actions().remove('cat', catId);
    release();
    await syncInTurn(a, b);
    assert.deepEqual([a, b].map(nameOn), [undefined, undefined]);
  });

  test('a refused change stays queued with its reason, and blocks nothing', async () => {
    const { a, b, cat, catId } = await twoPhones();
    const stop = a.intercept('push', (send, [, changes]) => {
      changes[0].record = { ...changes[0].record, kg: 99 };
      return send();
    });
    await a.add('weight', { catId });
    await a.add('visit', { catId });
    await b.edit('cat', cat, { name: 'Mochi' });
    await syncInTurn(b, a, b);
    assert.match(a.state().outbox[0].refusal, /0.2 to 15 kg/);
    assert.deepEqual([nameOn(a), b.list('visit').length, b.list('weight').length], ['Mochi', 1, 0]);

    stop();
    await syncInTurn(a, b);
    assert.deepEqual([a.state().outbox, b.list('weight').length], [[], 1]);
  });

  test('a large outbox is split by count and bytes, and records may arrive before their cat', async () => {
    const { a, b } = await twoPhones();
    a.setOffline(true);
    const cat = await a.add('cat');
    const many = (count, type, more) =>
      times(count, () => ({ type, fields: create(type, { catId: cat.id, ...more }).record }));
    await a
      .actions()
      .save(...many(600, 'weight'), ...many(100, 'visit', { notes: '猫'.repeat(5000) }));
    await syncInTurn(a);
    await a.edit('cat', cat, { name: 'Last' });
    await syncInTurn(a, b);
    assert.deepEqual([b.list('weight').length, b.list('visit').length], [600, 100]);
  });

  test('a kill in the middle of a page loses none of it', async () => {
    const { a, b, catId } = await twoPhones();
    for (const kg of [4, 5, 6]) await a.add('weight', { catId, kg });
    await a.sync();
    b.writesLeft = 1;
    b.sync();
    await b.settle();
    assert.equal(b.isAlive(), false);
    await b.restart();
    await b.sync();
    assert.equal(b.list('weight').length, 3);
  });

  test('a record too new to read is fetched again after an update, and new fields are kept', async () => {
    const { a, b, cat, catId } = await twoPhones();
    await a.add('reminder', { catId });
    await a.edit('cat', cat, { name: 'Mochi' });
    const stop = b.intercept('pull', async (send) => {
      const page = await send();
      for (const { record } of page.changes) record.repeat = 'daily';
      return page;
    });
    await syncInTurn(a, b);
    assert.deepEqual([nameOn(b), b.list('reminder')], ['Mochi', []]);
    assert.equal((await b.edit('cat', cat, { waterBowls: 2 })).repeat, 'daily');

    stop();
    await b.restart();
    await b.sync();
    assert.equal(b.list('reminder').length, 1);
  });

  test('a server that cannot be reached is shown until it answers', async () => {
    const { a } = await twoPhones();
    const stop = a.intercept('pull', () => Promise.reject(noSignal()));
    await a.sync();
    assert.match(a.state().syncFailure, /Cannot reach the server/);
    stop();
    await a.sync();
    assert.equal(a.state().syncFailure, null);
  });
});

test('retries back off, with jitter, up to five minutes', () => {
  assert.deepEqual(
    [1, 2, 3, 50].map((failures) => retryDelay(failures, 1)),
    [2000, 4000, 8000, 300_000],
  );
  assert.equal(retryDelay(3, 0), 4000);
});

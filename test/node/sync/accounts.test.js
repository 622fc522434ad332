import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { newAddress, phoneAt } from '../../support/server/client.js';
import {
  holdReply,
  HOUR,
  householdsDuringSuite,
  syncInTurn,
} from '../../support/store/household.js';
import { noSignal } from '../../support/store/simulatedPhone.js';

describe('staying signed in, and signing out', () => {
  const { server, twoPhones } = householdsDuringSuite();
  const leftOn = ({ hardware: { values, files, alerts, tokens } }) => [
    values.size,
    files.size,
    alerts.size,
    tokens,
  ];

  test('both phones stay signed in when their tokens expire, and over a restart', async () => {
    const { a, b, catId } = await twoPhones();
    server.time += 2 * HOUR;
    await syncInTurn(a, b);
    await a.restart();
    await a.add('visit', { catId });
    await syncInTurn(a, b);
    assert.equal(b.list('visit').length, 1);
  });

  test('a lost reply to a refresh signs nobody out', async () => {
    const { a } = await twoPhones();
    server.time += 2 * HOUR;
    const stop = a.intercept('refresh', (send) => send().then(() => Promise.reject(noSignal())));
    await a.sync();
    stop();
    await a.sync();
    assert.ok(a.state().account);
    assert.equal(a.state().syncFailure, null);
  });

  test('after a refused refresh a visit waits for its own account, unseen by another', async () => {
    const { a, b, catId, email } = await twoPhones();
    a.setOffline(true);
    await a.add('visit', { catId });
    await phoneAt(server.url, a.hardware.tokens).call('post', '/auth/sign-out').expect(204);
    await syncInTurn(a);
    assert.deepEqual([a.state().account, a.state().lastEvent], [null, 'expired']);

    await a.signIn(newAddress());
    await syncInTurn(a, b);
    assert.deepEqual([a.records().size, a.state().outbox, b.list('visit')], [0, [], []]);

    await a.store.signOut();
    await a.signIn(email);
    await syncInTurn(a, b);
    assert.equal(b.list('visit').length, 1);
  });

  test('a late reply reaches neither the next account nor the storage', async () => {
    const { a, b, cat } = await twoPhones();
    await b.edit('cat', cat, { name: 'Mochi' });
    await b.sync();
    const release = holdReply(a, 'pull');
    a.sync();
    await a.settle();
    await a.store.signOut();
    await a.signIn(newAddress());
    release();
    await syncInTurn(a);
    assert.equal(a.records().size, 0);
    assert.doesNotMatch([...a.hardware.values.values()].join(), /Mochi|Miso/);
  });

  test('signing out removes the copy, drafts and alerts, and ends the sign-in on the server', async () => {
    const { a, catId } = await twoPhones();
    const { tokens } = a.hardware;
    await a.add('reminder', { catId });
    await a.actions().keepDraft('cat/new', { name: 'Pip' });
    await syncInTurn(a);
    assert.ok(a.hardware.alerts.size > 0);
    await a.store.signOut();
    await a.settle();
    assert.deepEqual(leftOn(a), [0, 0, 0, null]);
    await phoneAt(server.url, tokens).refresh().expect(401);
  });

  test('signing out offline keeps only what is unsent, for the next sign-in', async () => {
    const { a, b, catId, email } = await twoPhones();
    a.setOffline(true);
    await a.add('visit', { catId });
    await a.store.signOut();
    assert.deepEqual(leftOn(a), [1, 0, 0, null]);
    await a.signIn(email);
    await syncInTurn(a, b);
    assert.deepEqual([a.list('visit').length, b.list('visit').length], [1, 1]);
  });

  test('deleting the account wipes this phone, and the other when it next connects', async () => {
    const { a, b, catId } = await twoPhones();
    b.setOffline(true);
    await b.add('reminder', { catId });
    await a.actions().setPreference('crashReports', true);
    assert.equal(a.hardware.sendsCrashes, true);
    await a.store.deleteAccount();
    await syncInTurn(b);
    for (const phone of [a, b]) {
      assert.deepEqual(leftOn(phone), [0, 0, 0, null]);
      assert.deepEqual([phone.state().lastEvent, phone.hardware.sendsCrashes], ['deleted', false]);
    }
  });

  test('tokens left in the keychain by a reinstall sign nobody in', async () => {
    const { a } = await twoPhones();
    a.hardware.values.clear();
    await a.restart();
    assert.deepEqual([a.state().account, a.hardware.tokens], [null, null]);
  });
});

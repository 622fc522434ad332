import assert from 'node:assert/strict';
import { it } from 'node:test';

import { DAY, HOUR } from '../../../server/durations.js';
import { sweep } from '../../../server/sweeper.js';
import { phoneAt, signIn, statusesOf, visitorAt } from '../../support/server/client.js';
import { addCatWithPhotos, download } from '../../support/server/images.js';
import { household, times } from '../../support/server/records.js';
import { describeOnBothStores } from '../../support/server/testServer.js';

describeOnBothStores('sessions', (server) => {
  const poll = (phone) => phone.call('get', '/sync');
  const refreshed = async (phone) => phoneAt(server.url, (await phone.refresh().expect(200)).body);

  async function twoPhones() {
    const first = await signIn(server);
    return [first, await signIn(server, first.account.email)];
  }

  it('ends a token after an hour, and keeps both phones signed in by refresh', async () => {
    const phones = await twoPhones();
    server.time += HOUR;

    for (const phone of phones) {
      await poll(phone).expect(401);
      await poll(await refreshed(phone)).expect(200);
    }
  });

  it('honours a refresh token until its successor is used', async () => {
    const phone = await signIn(server);
    const lostReply = await refreshed(phone);
    const successor = await refreshed(phone);

    await refreshed(successor);
    await phone.refresh().expect(401);
    await lostReply.refresh().expect(401);
  });

  it('signs nobody out when a timed-out refresh arrives after its retry', async () => {
    const phone = await signIn(server);
    const retry = await refreshed(phone);
    await refreshed(phone);

    await poll(retry).expect(200);
    await poll(await refreshed(retry)).expect(200);
  });

  it('keeps only the latest successors of one refresh token', async () => {
    const phone = await signIn(server);
    const successors = [];
    for (let count = 0; count < 12; count += 1) {
      server.time += 1;
      successors.push(await refreshed(phone));
    }

    await poll(successors[0]).expect(401);
    await poll(successors.at(-1)).expect(200);
  });

  it('does not take one kind of token for the other', async () => {
    const phone = await signIn(server);
    await phone.refresh(phone.token).expect(401);
    await poll(phoneAt(server.url, { token: phone.refreshToken })).expect(401);
  });

  it('signs out one phone, with all of its tokens, and no other', async () => {
    const [leaving, staying] = await twoPhones();
    const latest = await refreshed(leaving);
    await latest.call('post', '/auth/sign-out').expect(204);

    for (const phone of [leaving, latest]) {
      await poll(phone).expect(401);
      await phone.refresh().expect(401);
    }
    await poll(staying).expect(200);
  });

  it('ends a sign-in that was not used for a year', async () => {
    const [idle, active] = await twoPhones();
    server.time += 364 * DAY;
    const stillActive = await refreshed(active);
    server.time += DAY;

    await idle.refresh().expect(401);
    await sweep(server.store, server.time);
    await stillActive.refresh().expect(200);
  });

  it('tells the phones of a deleted account so on refresh, and only them', async () => {
    const [deleting, other] = await twoPhones();
    const successor = await refreshed(other);
    await deleting.call('delete', '/account').expect(204);

    for (const phone of [deleting, other, successor]) {
      await poll(phone).expect(401);
      await phone.refresh().expect(410, /account_deleted/);
    }
    await other.refresh('never issued').expect(401);
  });

  it('gives the address of a deleted account a new, empty one', async () => {
    const visitor = visitorAt(server);
    const old = await visitor.signIn();
    const { catPhoto } = await addCatWithPhotos(old);
    const unusedCode = await visitor.receiveCode();
    await old.call('delete', '/account').expect(204);
    await visitor.verify(unusedCode).expect(400);

    const fresh = await visitor.signIn();
    assert.notEqual(fresh.account.id, old.account.id);
    assert.deepEqual((await fresh.pull()).changes, []);
    await download(fresh, catPhoto).expect(404);
    await old.refresh().expect(410);
  });

  it('answers pushes and refreshes that race a deletion as either before or after it', async () => {
    const phone = await signIn(server);
    const push = () => phone.call('post', '/sync').send({ changes: household() });
    const [pushes, , refreshes] = await Promise.all([
      Promise.all(times(4, push)),
      phone.call('delete', '/account').expect(204),
      Promise.all(times(4, () => phone.refresh())),
    ]);

    assert.ok(statusesOf(pushes).every((status) => status === 200 || status === 401));
    for (const { status, body } of refreshes) {
      if (status === 200) await phone.refresh(body.refreshToken).expect(410);
      else assert.equal(status, 410);
    }
  });
});

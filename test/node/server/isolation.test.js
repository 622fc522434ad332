import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { it } from 'node:test';

import { DAY } from '../../../server/durations.js';
import { sweep } from '../../../server/sweeper.js';
import { signIn, statusesOf } from '../../support/server/client.js';
import { addCatWithPhotos, download, plainImage, smallJpeg } from '../../support/server/images.js';
import { childOf, edit, household, remove } from '../../support/server/records.js';
import { describeOnBothStores } from '../../support/server/testServer.js';

describeOnBothStores('another account’s ids', (server) => {
  /** Runs a stranger's calls, then checks that the owner's records and photo are as they were. */
  async function asStranger(makeCalls) {
    const [owner, stranger] = await Promise.all([signIn(server), signIn(server)]);
    const changes = household();
    await owner.push(...changes);
    const owned = { changes, ...(await addCatWithPhotos(owner)) };
    const ownersView = async () => [
      await owner.pull(),
      (await download(owner, owned.catPhoto).expect(200)).body,
    ];

    const before = await ownersView();
    await makeCalls(stranger, owned);
    await sweep(server.store, server.time + 31 * DAY);
    assert.deepEqual(await ownersView(), before);
  }

  it('read nothing', () =>
    asStranger(async (stranger, { catPhoto }) => {
      const own = household();
      await stranger.push(...own);
      assert.equal((await stranger.pull()).changes.length, own.length);
      await download(stranger, catPhoto).expect(404);
    }));

  it('take no child and no photo', () =>
    asStranger(async (stranger, { cat }) => {
      assert.deepEqual(statusesOf(await stranger.push(childOf(cat, 'weight'))), ['refused']);
      const photo = { key: randomUUID(), parentId: cat.record.id };
      await stranger.upload(photo, smallJpeg).expect(404, /parent_unknown/);
    }));

  it('make unrelated records, whether older or newer', () =>
    asStranger(async (stranger, { changes }) => {
      for (const minute of [-5, 5]) {
        const results = await stranger.push(...changes.map((change) => edit(change, minute)));
        assert.deepEqual(new Set(statusesOf(results)), new Set(['applied']));
        assert.equal(results[0].record.ownerId, stranger.account.id);
      }
    }));

  it('make an unrelated photo, which is swept alone', () =>
    asStranger(async (stranger, { cat, catPhoto }) => {
      await stranger.push(cat);
      await stranger.upload(catPhoto, await plainImage(9, 9).png().toBuffer()).expect(200);
      await stranger.push(edit(cat, 1, { photoKey: null }));
    }));

  it('delete nothing', () =>
    asStranger(async (stranger, { changes, cat, catPhoto }) => {
      await stranger.push(cat, ...changes.map((change) => remove(change)));
      await stranger.upload(catPhoto, smallJpeg).expect(200);
      await stranger.call('delete', `/cats/${cat.record.id}`).expect(204);
      await stranger.call('delete', '/account').expect(204);
    }));
});

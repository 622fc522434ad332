import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import sharp from 'sharp';

import { selectWaitingCount } from '../../../src/store/selectors.js';
import { smallJpeg } from '../../support/server/images.js';
import { householdsDuringSuite, syncInTurn } from '../../support/store/household.js';
import { noSignal } from '../../support/store/simulatedPhone.js';

async function pick(phone, bytes = smallJpeg) {
  phone.hardware.chosenPhoto = bytes;
  return (await phone.actions().pickPhotos('library', 1)).keys;
}

const widthOn = async (phone, [key]) =>
  (await sharp(await phone.actions().locatePhoto(key)).metadata()).width;

describe('syncing photos', () => {
  const { twoPhones } = householdsDuringSuite();

  test('one picked offline survives a restart, a sign-out and a lost reply', async () => {
    const { a, b, catId, email } = await twoPhones();
    a.setOffline(true);
    const { photoKeys } = await a.add('visit', { catId, photoKeys: await pick(a) });
    await a.restart();
    const stop = a.intercept('uploadPhoto', (send) =>
      send().then(() => Promise.reject(noSignal())),
    );
    await syncInTurn(a);
    assert.equal(selectWaitingCount(a.state()), 1);

    await a.store.signOut();
    assert.equal(a.hardware.files.size, 1);
    stop();
    await a.signIn(email);
    await syncInTurn(a, b);
    assert.equal(selectWaitingCount(a.state()), 0);
    assert.equal(await widthOn(b, photoKeys), 60);
  });

  test('one that the server refuses shows why, holds nothing up, and can be removed', async () => {
    const { a, b, catId } = await twoPhones();
    const photoKeys = [...(await pick(a, Buffer.from('no image'))), ...(await pick(a))];
    const visit = await a.add('visit', { catId, photoKeys });
    await a.add('weight', { catId });
    await syncInTurn(a, b);
    assert.equal(b.list('weight').length, 1);
    assert.equal(await widthOn(b, photoKeys.slice(1)), 60);
    assert.match(a.state().uploads[photoKeys[0]].refusal, /photo/i);

    await a.edit('visit', visit, { photoKeys: photoKeys.slice(1) });
    await a.settle();
    assert.deepEqual([a.state().uploads, a.hardware.files.size], [{}, 1]);
  });

  test('one in a draft is kept over a restart, and goes with the draft', async () => {
    const { a, catId } = await twoPhones();
    await a.actions().keepDraft('visit', { photoKeys: await pick(a) }, { type: 'cat', id: catId });
    await a.restart();
    await syncInTurn(a);
    assert.equal(a.hardware.files.size, 1);
    await a.actions().dropDraft('visit');
    await a.settle();
    assert.equal(a.hardware.files.size, 0);
  });

  test('deleting a cat takes its photos and drafts from every phone', async () => {
    const { a, b, catId } = await twoPhones();
    const { photoKeys } = await a.add('visit', { catId, photoKeys: await pick(a) });
    await syncInTurn(a, b);
    await widthOn(b, photoKeys);
    await b.actions().keepDraft('visit', { notes: 'Limping' }, { type: 'cat', id: catId });
    await a.actions().remove('cat', catId);
    await syncInTurn(a, b);
    assert.deepEqual([a.hardware.files.size, b.hardware.files.size], [0, 0]);
    assert.doesNotMatch([...b.hardware.values.values()].join(), /Limping/);
  });
});

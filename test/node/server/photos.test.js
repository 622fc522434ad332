import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { beforeEach, it } from 'node:test';

import { LIMITS } from '@forewhisker/schema';
import sharp from 'sharp';

import { DAY } from '../../../server/durations.js';
import { sweep } from '../../../server/sweeper.js';
import { signIn, statusesOf } from '../../support/server/client.js';
import { addCatWithPhotos, download, plainImage, smallJpeg } from '../../support/server/images.js';
import { childOf, edit, remove, times } from '../../support/server/records.js';
import { describeOnBothStores } from '../../support/server/testServer.js';
import { until } from '../../support/server/until.js';

async function isWhiteAt(jpeg, left, top) {
  const pixel = await sharp(jpeg).extract({ left, top, width: 1, height: 1 }).raw().toBuffer();
  return pixel.every((channel) => channel > 240);
}

describeOnBothStores('photos', (server) => {
  let phone, cat, visit, catPhoto, visitPhoto;

  beforeEach(async () => {
    phone = await signIn(server);
    ({ cat, visit, catPhoto, visitPhoto } = await addCatWithPhotos(phone));
  });

  const newPhoto = (parentId = visit.record.id) => ({ key: randomUUID(), parentId });

  async function roundTrip(image) {
    const photo = newPhoto();
    await phone.upload(photo, await image.toBuffer()).expect(200);
    const { body } = await download(phone, photo).expect(200).expect('Content-Type', 'image/jpeg');
    return { jpeg: body, ...(await sharp(body).metadata()) };
  }

  it('gives back a photo with GPS and rotation tags upright and with no tags', async () => {
    const whiteHalf = await plainImage(30, 40, 'white').png().toBuffer();
    const sideways = plainImage(60, 40, 'black')
      .composite([{ input: whiteHalf, left: 0, top: 0 }])
      .withExif({ IFD0: { Make: 'Camera' }, IFD3: { GPSLatitude: '51/1 30/1 0/1' } })
      .withMetadata({ orientation: 6 })
      .jpeg();
    const original = await sharp(await sideways.toBuffer()).metadata();
    assert.ok(original.orientation === 6 && original.exif.includes('Camera'));

    const { jpeg, width, height, exif, xmp, iptc, icc, orientation } = await roundTrip(sideways);
    assert.deepEqual([width, height], [40, 60]);
    assert.deepEqual([await isWhiteAt(jpeg, 35, 5), await isWhiteAt(jpeg, 5, 55)], [true, false]);
    assert.deepEqual([exif, xmp, iptc, icc, orientation].filter(Boolean), []);
  });

  it('scales a large picture down, and puts a transparent one on white', async () => {
    const { width, height } = await roundTrip(plainImage(4096, 1024).webp({ effort: 0 }));
    assert.deepEqual([width, height], [2048, 512]);

    const { jpeg } = await roundTrip(plainImage().ensureAlpha(0).png());
    assert.ok(await isWhiteAt(jpeg, 0, 0));
  });

  it('refuses what is not a whole JPEG, PNG or WebP', async () => {
    const files = [
      Buffer.from('just words'),
      Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
      Buffer.alloc(0),
      smallJpeg.subarray(0, 20),
      (await plainImage(600, 400).jpeg().toBuffer()).subarray(0, 800),
    ];
    for (const file of files) {
      await phone.upload(newPhoto(), file).expect(415, /could not be read as a photo/);
    }
  });

  it('takes a photo at the limits, and refuses one just past them', async () => {
    const padded = (length) => Buffer.concat([smallJpeg], length);
    await phone.upload(newPhoto(), padded(LIMITS.uploadBytes)).expect(200);
    await phone.upload(newPhoto(), padded(LIMITS.uploadBytes + 1)).expect(413, /over 10 MB/);

    const rows = (height) => plainImage(10_000, height).jpeg({ optimiseCoding: false }).toBuffer();
    await phone.upload(newPhoto(), await rows(5000)).expect(200);
    await phone.upload(newPhoto(), await rows(5001)).expect(413, /over 50 megapixels/);

    const strip = await plainImage(25_001, 1).png().toBuffer();
    await phone.upload(newPhoto(), strip).expect(413, /25,000 pixels long/);
  });

  it('refuses photos past the account’s storage, until some are deleted', async () => {
    const filler = { ...newPhoto(), jpeg: smallJpeg, chargedBytes: LIMITS.accountPhotoBytes };
    await server.store.write(phone.account.id, (data) => data.addPhoto(filler));
    const photo = newPhoto(cat.record.id);

    await phone.upload(photo, smallJpeg).expect(413, /at most 1 GB/);
    await phone.push(remove(visit));
    await phone.upload(photo, smallJpeg).expect(200);
  });

  it('takes a repeated upload, at once or later, and keeps the first image', async () => {
    const photo = newPhoto();
    const uploads = await Promise.all(times(3, () => phone.upload(photo, smallJpeg)));
    assert.deepEqual(statusesOf(uploads), [200, 200, 200]);

    const first = await download(phone, photo);
    await phone.upload(photo, await plainImage(9, 9).png().toBuffer()).expect(200);
    assert.deepEqual((await download(phone, photo)).body, first.body);
  });

  it('says why a parent cannot take a photo', async () => {
    const weight = childOf(cat, 'weight');
    await phone.push(weight);

    await phone.upload(newPhoto(randomUUID()), smallJpeg).expect(404, /parent_unknown/);
    await phone.upload(newPhoto(weight.record.id), smallJpeg).expect(400, /Only a cat or/);
    await phone.upload({ ...visitPhoto, key: catPhoto.key }, smallJpeg).expect(400, /elsewhere/);
    await phone.push(remove(cat));
    await phone.upload(visitPhoto, smallJpeg).expect(404, /parent_deleted/);
  });

  it('removes a visit’s photos with the visit', async () => {
    await phone.push(remove(visit));
    await download(phone, visitPhoto).expect(404);
    await download(phone, catPhoto).expect(200);
  });

  it('removes all of a cat’s photos with the cat, even one on its way', async () => {
    const late = newPhoto();
    const slowToEncode = await plainImage(3000, 3000).png().toBuffer();
    await Promise.all([phone.upload(late, slowToEncode), phone.push(remove(cat))]);

    for (const photo of [catPhoto, visitPhoto, late]) await download(phone, photo).expect(404);
  });

  it('sweeps a photo 30 days after it left its record, unless an edit brought it back', async () => {
    const neverListed = newPhoto();
    await phone.upload(neverListed, smallJpeg).expect(200);
    await phone.push(edit(cat, 1, { photoKey: null }), edit(visit, 1, { photoKeys: [] }));
    await phone.push(edit(visit, 2));

    async function statusesAfter(wait) {
      await sweep(server.store, server.time + wait);
      const photos = [catPhoto, neverListed, visitPhoto];
      return statusesOf(await Promise.all(photos.map((photo) => download(phone, photo))));
    }
    assert.deepEqual(await statusesAfter(30 * DAY - 1), [200, 200, 200]);
    assert.deepEqual(await statusesAfter(30 * DAY), [404, 404, 200]);
  });

  it('holds only so many bytes for one account, and frees those of broken-off uploads', async () => {
    const headers = {
      Authorization: `Bearer ${phone.token}`,
      'Content-Type': 'multipart/form-data; boundary=x',
      'Content-Length': LIMITS.uploadBytes,
    };
    const stalled = times(4, () => request(`${server.url}/media`, { method: 'POST', headers }));
    const answers = stalled.map((upload) => once(upload, 'response'));
    for (const upload of stalled) upload.write('--x\r\n');

    const [{ statusCode }] = await Promise.race(answers);
    assert.equal(statusCode, 503);
    await addCatWithPhotos(await signIn(server));

    for (const upload of stalled) upload.destroy();
    await until(async () => (await phone.upload(newPhoto(), smallJpeg)).status === 200);
  });
});

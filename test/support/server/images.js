import { randomUUID } from 'node:crypto';

import sharp from 'sharp';

import { childOf, create } from './records.js';

export const plainImage = (width = 60, height = 40, background = 'orange') =>
  sharp({ create: { width, height, channels: 3, background } });

export const smallJpeg = await plainImage().jpeg().toBuffer();

/** Pushes a cat and a visit that each list one photo, and uploads both. */
export async function addCatWithPhotos(phone) {
  const cat = create('cat', { photoKey: randomUUID() });
  const visit = childOf(cat, 'visit', { photoKeys: [randomUUID()] });
  const catPhoto = { key: cat.record.photoKey, parentId: cat.record.id };
  const visitPhoto = { key: visit.record.photoKeys[0], parentId: visit.record.id };

  await phone.push(cat, visit);
  for (const photo of [catPhoto, visitPhoto]) {
    await phone.upload(photo, smallJpeg).expect(200, { key: photo.key });
  }
  return { cat, visit, catPhoto, visitPhoto };
}

export const download = (phone, { key }) => phone.call('get', `/media/${key}`);

import sharp from 'sharp';

import { buildSampleCats } from '../../dev/server/sampleCats.js';
import { catWithWeight, expect, test } from '../support/browser/fixtures.js';
import { download, plainImage } from '../support/server/images.js';
import { childOf } from '../support/server/records.js';

const sidewaysPhoto = () =>
  plainImage(3200, 2400)
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();

async function startVisit(owner, reason) {
  await owner.tab('Vet record');
  await owner.tap('Add a visit');
  await owner.type('Reason', reason);
}

test('a visit with a photo, added offline, survives a restart and reaches a second phone', async ({
  ownerOf,
}) => {
  const first = await ownerOf(catWithWeight());
  const second = await ownerOf([]);
  await second.tab('Vet record');

  await first.setOffline(true);
  await startVisit(first, 'Sore paw');
  await first.addPhoto(await sidewaysPhoto());
  await first.button('Open photo 1').waitFor();
  await first.tap('Save');
  await expect(first.row('button', 'Sore paw')).toBeVisible();
  await expect(first.text('Offline — changes saved on this phone')).toBeVisible();

  const unblock = await first.blockApi();
  await first.setOffline(false);
  await first.page.reload();
  await expect(first.byRole('img', 'Waiting to upload')).toBeVisible();
  await expect(first.page.locator('img')).toHaveJSProperty('naturalHeight', 1600);
  await unblock();
  await first.bringToFront();
  await expect(first.byRole('img', 'Waiting to upload')).toHaveCount(0);

  await second.syncUntil(second.row('button', 'Sore paw'));
  await second.open('Sore paw');
  await second.tap('Open photo 1');
  await expect(second.byRole('img', 'Photo 1 of 1')).toHaveJSProperty('naturalWidth', 1200);

  const [key] = (await first.api.pull()).changes.find(({ type }) => type === 'visit').record
    .photoKeys;
  const { exif, orientation } = await sharp((await download(first.api, { key })).body).metadata();
  expect([exif, orientation]).toEqual([undefined, undefined]);

  await second.tap('Close the photo');
  await second.tap('Delete');
  await second.tap('Yes, delete');
  await first.syncUntil(first.heading('No visits yet'));
  await download(first.api, { key }).expect(404);
  for (const phone of [first, second]) await expect.poll(phone.countPhotoFiles).toBe(0);
});

test('a visit’s draft survives a restart, and its clinic is suggested', async ({ ownerOf }) => {
  const changes = catWithWeight();
  const owner = await ownerOf([...changes, childOf(changes[0], 'visit')]);
  await startVisit(owner, 'Sneezing');
  await owner.tap('Riverside Vets');
  await owner.page.reload();
  await expect(owner.field('Clinic')).toHaveValue('Riverside Vets');
  await owner.tap('Save');

  await owner.open('Sneezing');
  await owner.tap('Edit');
  await owner.type('Notes', 'Better in a week.');
  await owner.tap('Save');
  await expect(owner.heading('Notes')).toBeVisible();
  await expect(owner.text('Better in a week.')).toBeVisible();
});

test('visit prep is one page, made offline, on which typed HTML stays text', async ({
  ownerOf,
}) => {
  const { changes, cats } = buildSampleCats();
  const typed = '<img src=x><b>bold</b>';
  cats.miso.name = `Miso ${typed}`;
  const more = [
    childOf({ record: cats.miso }, 'visit', { notes: typed }),
    childOf({ record: cats.miso }, 'urgentCheck'),
  ];
  const owner = await ownerOf([...changes, ...more]);
  await owner.setOffline(true);
  await owner.tab('Vet record');
  await owner.open('Visit prep');
  await expect(owner.text('after any contact with a lily?')).toBeVisible();
  await owner.tap('Share as PDF');

  const printed = await owner.page.context().newPage();
  await printed.setContent(await owner.page.locator('#print-frame').getAttribute('srcdoc'));
  await expect(printed.locator('h1')).toHaveText(`Miso ${typed}`);
  await expect(printed.locator('section')).toContainText([
    'Male cat straining',
    'Dry only',
    'Up 18%',
    'lily',
    typed,
  ]);
  await expect(printed.locator('img')).toHaveCount(0);
  for (const format of ['A4', 'Letter']) {
    const pdf = await printed.pdf({ format, path: test.info().outputPath(`${format}.pdf`) });
    expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(1);
  }
});

import { catWithWeight, expect, test } from '../support/browser/fixtures.js';
import { smallJpeg } from '../support/server/images.js';
import { household } from '../support/server/records.js';

const ALLOWED = { permissions: ['notifications'] };
const storedOn = ({ page }) => page.evaluate(() => Object.entries(localStorage).join('\n'));

async function addCatPhoto(owner) {
  await owner.tap('Edit Miso');
  await owner.addPhoto(smallJpeg);
  await owner.button('Remove photo').waitFor();
}

test('deleting a cat, offline, takes its visits, weights and reminders from every screen', async ({
  ownerOf,
}) => {
  const owner = await ownerOf([...household(), ...catWithWeight({ name: 'Otto' })], ALLOWED);
  await addCatPhoto(owner);
  await owner.setOffline(true);
  await owner.tap('Delete Miso');
  await expect(owner.page.getByRole('dialog')).toContainText('visits, reminders and photos');
  await owner.tap('Yes, delete');

  await expect(owner.button(/open/)).toHaveText([/Otto/]);
  await owner.tap('Reminders');
  await expect(owner.heading('No reminders yet')).toBeVisible();
  await expect.poll(() => storedOn(owner)).not.toMatch(/Miso|Worming|Riverside|"kg":4\.2/);
  await expect.poll(owner.countPhotoFiles).toBe(0);

  await owner.setOffline(false);
  const liveTypes = async () =>
    (await owner.api.pull()).changes.filter(({ op }) => op !== 'delete').map(({ type }) => type);
  await expect.poll(liveTypes).toEqual(['cat', 'weight']);
});

test('deleting the account empties this phone, and the other when it next connects', async ({
  ownerOf,
}) => {
  const first = await ownerOf(household(), ALLOWED);
  const second = await ownerOf([], ALLOWED);
  await addCatPhoto(first);
  await first.go('/settings');
  await first.choose('lb');
  await first.tap('Delete account');
  await first.tap('Yes, delete everything');

  for (const owner of [first, second]) {
    await owner.syncUntil(owner.text('The account has been deleted'));
    expect([await storedOn(owner), await owner.countPhotoFiles()]).toEqual(['', 0]);
  }
});

test('signing out says first that a change is unsent, and keeps it', async ({ ownerOf, email }) => {
  const owner = await ownerOf(catWithWeight());
  await owner.setOffline(true);
  await owner.open('Done');
  await owner.tap('Go back');
  await owner.tap('Settings');
  await owner.tap('Sign out');
  await expect(owner.page.getByRole('dialog')).toContainText('1 change has not synced yet');
  await owner.tap('Yes, sign out');
  await expect(owner.heading('Forewhisker')).toBeVisible();
  expect(await storedOn(owner)).not.toContain('Miso');

  await owner.setOffline(false);
  await owner.signIn(email);
  await owner.open('Miso');
  await expect(owner.button('Closed items (1)')).toBeVisible();
});

test('crash reports are off until turned on, and the disclaimer claims no review', async ({
  ownerOf,
}) => {
  const owner = await ownerOf(catWithWeight());
  await owner.go('/settings');
  await expect(owner.text('has had no veterinary review')).toBeVisible();
  await expect(owner.row('checkbox', 'Send crash reports')).not.toBeChecked();
  await owner.tick('Send crash reports');
  await owner.page.reload();
  await expect(owner.row('checkbox', 'Send crash reports')).toBeChecked();
});

test('a screen that fails to draw is reported, and the app starts again at the list', async ({
  ownerOf,
}) => {
  const owner = await ownerOf(catWithWeight());
  await owner.page.evaluate(() => {
    Object.assign(Number.prototype, { toLocaleString: null });
  });
  await owner.tab('Weight');
  await owner.tap('Start again');
  await expect(owner.heading('Your cats')).toBeVisible();
  expect(owner.faults.splice(0).join()).toContain('toLocaleString');
});

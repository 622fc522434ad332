import { catWithWeight, expect, test } from '../support/browser/fixtures.js';

const ALLOWED = { permissions: ['notifications'], timezoneId: 'Europe/Berlin' };
const TITLE = 'Worming tablet';

const alerts = (owner) => owner.byRole('complementary', 'Phone alerts').getByRole('alert');

/** Sets the clock to 10:00, and adds a reminder for two minutes later. */
async function remindSoon(owner, repeat = 'Once') {
  await owner.page.clock.install({ time: '2030-01-31T10:00:00+01:00' });
  await owner.go('/reminders');
  await owner.tap('Add a reminder');
  await owner.type('Title', TITLE);
  await owner.type('Time', '10.02');
  await owner.choose(repeat);
  await owner.tap('Save');
  await expect(owner.row('button', TITLE)).toContainText(/Today, 10:02.*Miso/);
}

test('a reminder two minutes ahead fires once, opens from its alert, and stays due until cleared', async ({
  ownerOf,
}) => {
  const owner = await ownerOf(catWithWeight(), ALLOWED);
  await remindSoon(owner);
  await owner.page.reload();
  await owner.row('button', TITLE).waitFor();
  await expect(alerts(owner)).toHaveCount(0);
  await owner.page.clock.fastForward('02:00');
  await expect(alerts(owner)).toHaveText([/Worming tablet For Miso/]);

  await owner.tap('Open');
  await expect(owner.field('Title')).toHaveValue(TITLE);
  await owner.tap('Go back');
  await owner.tap(`Clear: ${TITLE}`);
  await expect(owner.heading('No reminders yet')).toBeVisible();
  await owner.tap('Undo');
  await expect(owner.button(`Clear: ${TITLE}`)).toBeVisible();
});

test('a reminder deleted beforehand does not fire', async ({ ownerOf }) => {
  const owner = await ownerOf(catWithWeight(), ALLOWED);
  await remindSoon(owner);
  await owner.open(TITLE);
  await owner.tap('Delete');
  await owner.tap('Yes, delete');
  await expect(owner.heading('No reminders yet')).toBeVisible();
  await owner.page.clock.runFor('05:00');
  await expect(alerts(owner)).toHaveCount(0);
});

test('with notifications refused it is listed with a hint, and granting them books it', async ({
  ownerOf,
}) => {
  const owner = await ownerOf(catWithWeight(), { ...ALLOWED, permissions: [] });
  await remindSoon(owner, 'Monthly');
  await expect(owner.text('Notifications are off')).toBeVisible();
  await expect(owner.button('Open settings')).toBeVisible();

  await owner.page.context().grantPermissions(ALLOWED.permissions);
  await owner.page.waitForFunction(() => Notification.permission === 'granted');
  await owner.bringToFront();
  await expect(owner.text('Notifications are off')).toHaveCount(0);
  await owner.page.clock.fastForward('02:00');
  await expect(alerts(owner)).toHaveCount(1);
  await expect(owner.row('button', TITLE)).toContainText('28 Feb 2030, 10:02');
});

test('Add reminder starts from the recommendation’s suggestion', async ({ ownerOf }) => {
  const owner = await ownerOf(catWithWeight({ birthDate: '2012-01-01' }), ALLOWED);
  await owner.tap('Details: Senior check-ups');
  await owner.tap('Add reminder');
  await owner.tap('Save');
  await expect(owner.text('Reminder added')).toBeVisible();
  await owner.tap('Go back');
  await owner.tab('Reminders');
  await expect(owner.row('button', 'Book the senior check-up')).toContainText('Every 6 months');
});

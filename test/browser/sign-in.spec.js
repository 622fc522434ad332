import { catWithWeight, expect, test } from '../support/browser/fixtures.js';

const HYDRATION = 'Hydration on dry food';

test('an address and a code are accepted as people paste them', async ({
  ownerOf,
  newPhone,
  email,
}) => {
  await ownerOf(catWithWeight());
  const owner = await newPhone();
  await expect(owner.text('does not replace a veterinarian')).toBeVisible();
  const code = await owner.requestCode(` ${email.toUpperCase()} `);
  await owner.type('Sign-in code', `${code.slice(0, 3)} ${code.slice(3)}`);
  await expect(owner.row('button', 'Miso')).toBeVisible();
  await expect(owner.heading('Your cats')).toBeVisible();
});

test('a wrong code is refused, and a new one or another address can be tried', async ({
  newPhone,
  site,
  email,
}) => {
  const owner = await newPhone();
  await owner.requestCode(`slip-${email}`);
  await owner.tap('Change address');
  const code = await owner.requestCode(email);
  await owner.type('Sign-in code', code === '000000' ? '000001' : '000000');
  await expect(owner.problem()).toContainText('Code not accepted, ask for a new one');
  await owner.tap('Send a new code');
  await expect(owner.text('A new code is on its way')).toBeVisible();
  await owner.type('Sign-in code', await site.mailbox.nextCode(email));
  await owner.tap('Go back');
  await expect(owner.heading('Add your first cat')).toBeVisible();
});

test('an unreachable or silent server gets a retry button', async ({ newPhone, email }) => {
  const owner = await newPhone();
  const unblock = await owner.blockApi();
  await owner.type('E-mail address', email);
  await owner.tap('Send me a code');
  await expect(owner.problem()).toContainText('could not be reached');
  await unblock();

  await owner.page.route('**/request-code', () => {}, { times: 1 });
  await owner.tap('Retry');
  await expect(owner.button('Send me a code')).toBeDisabled();
  await owner.tap('Retry');
  await expect(owner.field('Sign-in code')).toBeVisible();
});

test('an edit and a dismissal made offline reach the other phone', async ({ ownerOf }) => {
  const first = await ownerOf(catWithWeight());
  const second = await ownerOf([]);
  await expect(second.heading(HYDRATION)).toBeVisible();

  await first.setOffline(true);
  await first.tap(`Not relevant: ${HYDRATION}`);
  await first.editStep('Miso', 'The basics');
  await expect(first.text('Offline — changes saved on this phone')).toBeVisible();
  await first.type('Your cat’s name', 'ミケ 🐈');
  await first.tap('Save');
  await first.setOffline(false);

  await second.syncUntil(second.heading('ミケ 🐈'));
  await expect(second.heading(HYDRATION)).toHaveCount(0);
});

test('an open app fetches other phones’ changes by itself', async ({ ownerOf }) => {
  const owner = await ownerOf(catWithWeight());
  await owner.page.clock.install();
  await Promise.all([owner.page.waitForResponse('**/api/sync*'), owner.go('/')]);
  await owner.api.push(...catWithWeight({ name: 'Otto' }));
  await expect(async () => {
    await owner.page.clock.fastForward(30_000);
    await expect(owner.row('button', 'Otto')).toBeVisible({ timeout: 1000 });
  }).toPass();
});

test('a signed-in owner starts and works with no server', async ({ ownerOf }) => {
  const owner = await ownerOf(catWithWeight());
  await owner.blockApi();
  await owner.go('/');
  await expect(owner.text('Cannot reach the server')).toBeVisible();
  await owner.open('Miso');
  await owner.tap(`Done: ${HYDRATION}`);
  await expect(owner.button('Closed items (1)')).toBeVisible();
  await owner.go('/settings');
  await expect(owner.text('1 change waiting to sync')).toBeVisible();
});

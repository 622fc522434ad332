import { catWithWeight, daysAgo, expect, test } from '../support/browser/fixtures.js';

const CHECK = 'Worried? Check urgent signs';
const STRAINING = 'Male cat straining in the litter box with little or no urine';
const URGENT = 'See a vet today';
const RED = 'rgb(198, 40, 53)';
const ALARM_GLYPH = '\u{f078f}';

async function tickStraining(owner) {
  await owner.tap(CHECK);
  await owner.tick(STRAINING);
}

test('a ticked sign ranks first under a red banner, and again a month after it was closed', async ({
  ownerOf,
}) => {
  const owner = await ownerOf(catWithWeight({ sex: 'male', plants: ['lily'] }));
  await tickStraining(owner);
  await expect(owner.page.getByRole('main')).toHaveCSS('background-color', RED);
  await expect(owner.problem()).toContainText('Contact a vet today');
  await owner.tap('Go to the report');

  const banner = owner.cards().first().getByRole('alert');
  await expect(banner).toHaveText(ALARM_GLYPH + URGENT);
  await expect(banner).toHaveCSS('background-color', RED);
  await expect(owner.cards()).toHaveCount(3);
  await owner.tap('Go back');
  await expect(owner.row('button', 'Miso')).toContainText(URGENT);

  await owner.open('Miso');
  await owner.tap(`Done: ${URGENT}`);
  await owner.tap('Yes, close it');
  await expect(owner.titles().first()).toHaveText('Lilies and cats');

  await owner.page.clock.setFixedTime(daysAgo(-30));
  await owner.page.reload();
  await tickStraining(owner);
  await owner.tap('Go to the report');
  await expect(owner.titles().first()).toHaveText(URGENT);
});

test('more signs can be ticked, and a slip taken back', async ({ ownerOf }) => {
  const owner = await ownerOf(catWithWeight());
  await tickStraining(owner);
  await owner.tap('Change the signs');
  await owner.tick(STRAINING);
  await expect(owner.text('it cannot tell you that a cat is well')).toBeVisible();
  await owner.tick('A seizure');
  await owner.tap('Go to the report');
  await expect(owner.cards().first()).toContainText('you ticked: a seizure, or sudden staggering.');
});

test('it works signed out and offline', async ({ newPhone }) => {
  const owner = await newPhone();
  await owner.heading('Forewhisker').waitFor();
  await owner.page.evaluate(() => document.fonts.ready);
  await owner.setOffline(true);
  await tickStraining(owner);
  await expect(owner.heading(URGENT)).toBeVisible();
  await expect(owner.text('waste builds up in the blood')).toBeVisible();
});

test('with several cats the red screen asks which, and can call that cat’s vet', async ({
  ownerOf,
}) => {
  const owner = await ownerOf([
    ...catWithWeight(),
    ...catWithWeight({ name: 'Otto', vetPhone: '+44 20 7946 0123' }),
  ]);
  await owner.tap('Go back');
  await tickStraining(owner);
  await owner.choose('Otto');

  const dialled = owner.page.waitForRequest(/^tel:/);
  await owner.tap('Call your vet');
  expect((await dialled).url()).toBe('tel:+442079460123');

  await owner.go('/');
  await expect(owner.button(/open/)).toContainText([
    /Otto.*See a vet today/,
    /Miso.*3 open recommendations/,
  ]);
});

test('recording the visit starts from the signs, and closes the item', async ({ ownerOf }) => {
  const owner = await ownerOf(catWithWeight());
  await tickStraining(owner);
  await owner.tap('Record vet visit');
  await expect(owner.field('Reason')).toHaveValue(STRAINING);
  await owner.tap('Save');
  await expect(owner.row('button', STRAINING)).toBeVisible();
  await owner.tab('Report');
  await expect(owner.titles().first()).toHaveText('Hydration on dry food');
});

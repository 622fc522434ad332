import { catWithWeight, daysAgo, expect, test } from '../support/browser/fixtures.js';

const HYDRATION = 'Hydration on dry food';
const CROWDED = { breedCode: 'ragdoll', plants: ['lily', 'monstera'], cleaners: ['bleach'] };
const RANKED = ['Lilies and cats', 'Plants that sting the mouth', 'Strong cleaners', HYDRATION];

test('a first report appears as soon as the profile is complete', async ({ newcomer: owner }) => {
  await owner.describeCat();
  await expect(owner.cards()).toHaveCount(3);
  await expect(owner.cards().first()).toContainText(HYDRATION);
  await expect(owner.cards().first()).toContainText(
    'Why Miso eats only dry food and has one water bowl. Cats on dry food',
  );
  await expect(owner.text('Evaluated today')).toBeVisible();
  await expect(owner.text('3 more waiting')).toBeVisible();

  await owner.tap('Go back');
  await expect(owner.row('button', 'Miso')).toContainText(
    /Adult.*about 3 years.*3 open recommendations/,
  );
});

test('three are open, Done opens the fourth, and Undo takes it back', async ({ ownerOf }) => {
  const owner = await ownerOf(catWithWeight(CROWDED));
  await expect(owner.titles()).toHaveText(RANKED.slice(0, 3));
  await owner.tap('Done: Lilies and cats');
  await expect(owner.titles()).toHaveText(RANKED.slice(1));
  await owner.tap('Undo');
  await expect(owner.titles()).toHaveText(RANKED.slice(0, 3));
});

test('a double tap on Done does not close the next card too', async ({ ownerOf }) => {
  const owner = await ownerOf(catWithWeight({ plants: ['tulip', 'monstera', 'kalanchoe'] }));
  await owner.row('button', 'Done').dblclick({ delay: 60 });
  await expect(owner.row('button', 'Done')).toBeEnabled();
  await expect(owner.button('Closed items (1)')).toBeVisible();
});

test('a dismissed item stays away when the profile is saved again, until reopened', async ({
  ownerOf,
}) => {
  const owner = await ownerOf(catWithWeight());
  await owner.tap(`Not relevant: ${HYDRATION}`);
  await owner.editStep('Miso', 'Diet');
  await owner.tap('Save');
  await expect(owner.cards()).toHaveCount(3);
  await expect(owner.heading(HYDRATION)).toHaveCount(0);

  await owner.open('Closed items');
  await owner.tap(`Reopen: ${HYDRATION}`);
  await owner.tap('Back to the report');
  await expect(owner.titles().first()).toHaveText(HYDRATION);
});

test('lilies are high, and no profile is urgent', async ({ newcomer: owner }) => {
  await owner.describeCat({
    sex: 'Male',
    weight: '9',
    living: 'Both',
    plants: ['Stargazer'],
    cleaners: ['antifreeze'],
  });
  await expect(owner.cards().first()).toContainText(/Lilies and cats.*High/);
  await expect(owner.cards()).toHaveCount(3);
  await expect(owner.text('See a vet today')).toHaveCount(0);
});

test('a birth date twelve years ago makes a senior', async ({ ownerOf }) => {
  const owner = await ownerOf(catWithWeight());
  await owner.editStep('Miso', 'The basics');
  await owner.tap('Open the calendar');
  await owner.page.getByLabel('Choose a date').fill(daysAgo(12 * 366));
  await owner.tap('Done');
  await owner.tap('Save');
  await expect(owner.text(/^Senior$/)).toBeVisible();
  await expect(owner.heading('Senior check-ups')).toBeVisible();
});

test('a kitten has grown up when the app next comes to the front', async ({ ownerOf }) => {
  const owner = await ownerOf(catWithWeight({ birthDate: daysAgo(360) }));
  await expect(owner.heading('A good start')).toBeVisible();
  await owner.page.clock.setFixedTime(daysAgo(-10));
  await owner.bringToFront();
  await expect(owner.heading('A yearly check-up')).toBeVisible();
});

test('raw food gets safety facts, and no side is taken', async ({ newcomer: owner }) => {
  await owner.describeCat({ diet: 'Raw' });
  await expect(owner.cards().filter({ hasText: /raw|dry food/i })).toHaveCount(1);
  await owner.tap('Details: Hygiene with raw food');
  await expect(owner.heading('Safety facts')).toBeVisible();
  await expect(owner.text('Forewhisker takes no side')).toBeVisible();
});

test('with everything closed the report is calm', async ({ ownerOf }) => {
  const owner = await ownerOf(catWithWeight());
  for (let closed = 1; closed <= 6; closed += 1) {
    await owner.open('Done');
    await expect(owner.button(`Closed items (${closed})`)).toBeVisible();
  }
  await expect(owner.heading('Nothing open right now')).toBeVisible();
});

test('links survive a reload, tabs add nothing to Back, and a dead link lands on a list', async ({
  ownerOf,
}) => {
  const changes = catWithWeight();
  const owner = await ownerOf(changes);
  await owner.tab('Weight');
  await owner.tab('Reminders');
  await owner.page.goBack();
  await owner.open('Miso');
  await owner.tap(`Details: ${HYDRATION}`);
  await owner.page.waitForURL(/hydration_dry/);
  await owner.page.reload();
  await expect(owner.heading('How it works')).toBeVisible();
  await owner.tap('Go back');
  await expect(owner.cards()).toHaveCount(3);

  await owner.go(`/cats/${changes[0].record.id}/visit/gone`);
  await expect(owner.heading('No visits yet')).toBeVisible();
  await owner.go('/reminder/gone');
  await expect(owner.heading('No reminders yet')).toBeVisible();
  for (const link of ['/cats/gone/weight', '/nowhere']) {
    await owner.go(link);
    await expect(owner.heading('Your cats')).toBeVisible();
  }
});

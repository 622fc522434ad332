import { catWithWeight, daysAgo, expect, test } from '../support/browser/fixtures.js';
import { childOf } from '../support/server/records.js';

const RISING = 'Weight is rising';

async function addWeight(owner, weight, day) {
  await owner.tap('Add a weight');
  await owner.type('Weight in kg', weight);
  if (day) await owner.type('Weighed on', day);
  await owner.tap('Save');
}

test('4.0 kg, then 4.6 kg 60 days later, is a trend; one entry is none', async ({ ownerOf }) => {
  const owner = await ownerOf(catWithWeight().slice(0, 1));
  await owner.tab('Weight');
  await addWeight(owner, '4.0', daysAgo(60));
  await expect(owner.text('Ideal range, a rough guide')).toBeVisible();
  await expect(owner.text(RISING)).toHaveCount(0);

  await addWeight(owner, '4,6');
  await expect(owner.row('button', RISING)).toContainText('from 4.0 to 4.6 kg in 60 days');
  await owner.tab('Report');
  await owner.tap(`Done: ${RISING}`);
  await owner.tab('Weight');
  await expect(owner.row('button', RISING)).toBeVisible();
});

test('an unlikely weight is asked about once, and can be corrected or deleted', async ({
  ownerOf,
}) => {
  const owner = await ownerOf(catWithWeight());
  await owner.tab('Weight');
  await addWeight(owner, '8.8', 'tomorrow');
  await expect(owner.problem()).toContainText('has not come yet');
  await owner.type('Weighed on', 'today');
  await owner.tap('Save');
  await expect(owner.heading('Is 8.8 kg right?')).toBeVisible();
  await owner.tap('Yes, save it');

  await owner.tap(/\+4\.8 8\.8 kg/);
  await owner.type('Weight in kg', '8.8 lb');
  await owner.tap('Save');
  await owner.tap(/3\.992 kg/);
  await owner.tap('Delete');
  await owner.tap('Yes, delete');
  await expect(owner.button(/ kg/)).toHaveText([/4\.0 kg/]);
});

test('a tap on the chart gives that entry, in the phone’s locale', async ({ ownerOf }) => {
  const [cat, latest] = catWithWeight();
  const owner = await ownerOf(
    [cat, latest, childOf(cat, 'weight', { kg: 3.95, measuredOn: daysAgo(200) })],
    { locale: 'de-DE' },
  );
  await owner.tab('Weight');
  await owner.row('img', 'Weight chart of 2').click({ position: { x: 60, y: 80 } });
  await expect(owner.page.getByRole('status')).toContainText(/3,95 kgon \d+\. /);
  await owner.choose('3 months');
  await expect(owner.row('img', 'Weight chart of 1 entry')).toBeVisible();
});

test('a kitten gets an explanation in place of the band', async ({ ownerOf }) => {
  const owner = await ownerOf(catWithWeight({ birthDate: daysAgo(200) }));
  await owner.tab('Weight');
  await expect(owner.text('Kittens have no ideal range yet')).toBeVisible();
  await expect(owner.text('a rough guide')).toHaveCount(0);
});

import { catWithWeight, expect, test } from '../support/browser/fixtures.js';

test('each error stands beside its field, and goes when that is mended', async ({
  newcomer: owner,
}) => {
  await owner.type('Age', '31');
  await owner.tap('Next');
  await expect(owner.problem()).toContainText([
    'Enter your cat’s name',
    'female or male',
    'yes, no or not sure',
    '0 to 30 years',
  ]);
  await owner.choose('Male');
  await expect(owner.problem()).toHaveCount(3);
});

test('a draft survives a restart and Back, and can be discarded', async ({ newcomer: owner }) => {
  await owner.describeCat({ name: 'Zoë', breed: 'main coon', weight: '4,6' }, 3);
  await expect(owner.heading('Diet')).toBeVisible();
  await owner.page.reload();
  await expect(owner.heading('What does Zoë eat?')).toBeVisible();
  await owner.tap('Back');
  await expect(owner.field('Weight in kg')).toHaveValue('4,6');
  await owner.tap('Back');
  await expect(owner.row('radio', 'Maine Coon')).toBeChecked();

  await owner.page.reload();
  await owner.tap('Discard draft');
  await expect(owner.field('Your cat’s name')).toHaveValue('');
});

test('a comma stays while typing, and 950 is offered as 0.95 kg', async ({ newcomer: owner }) => {
  await owner.describeCat({}, 2);
  await owner.field('Weight in kg').pressSequentially('0,');
  await expect(owner.field('Weight in kg')).toHaveValue('0,');
  await owner.type('Weight in kg', '950');
  await owner.tap('Next');
  await expect(owner.problem()).toContainText('from 0.2 to 15 kg');
  await owner.tap('Use 0.95 kg');
  await expect(owner.field('Weight in kg')).toHaveValue('0.95');
});

test('10 lb is still 10 lb after saving again, with no second entry', async ({
  newcomer: owner,
}) => {
  await owner.describeCat({ unit: 'lb', weight: '10' });
  await expect(owner.cards()).toHaveCount(3);
  await owner.page.reload();
  await owner.editStep('Miso', 'Weight');
  await expect(owner.field('Weight in lb')).toHaveValue('10');
  await owner.tap('Save');
  await owner.tab('Weight');
  await expect(owner.button(/10 lb/)).toHaveCount(1);
});

test('a second cat starts from the first one’s household, and a change can be shared', async ({
  ownerOf,
}) => {
  const owner = await ownerOf(catWithWeight({ plants: ['monstera'] }));
  await owner.tap('Go back');
  await owner.tap('Add a cat');
  await owner.describeCat({ name: " O'Malley <3 " }, 6);
  await expect(owner.row('checkbox', 'Monstera')).toBeChecked();
  await owner.pick('plants', ['tiger lilies']);
  await owner.tick('Save for Miso too');
  await owner.tap('Next');
  await owner.button('See the report').dblclick();

  await owner.go('/');
  await expect(owner.button(/O'Malley <3/)).toHaveCount(1);
  await owner.open('Miso');
  await expect(owner.titles().first()).toHaveText('Lilies and cats');
});

test('the plant picker never reassures by accident', async ({ newcomer: owner }) => {
  await owner.describeCat({}, 6);
  const rows = owner.byRole('group', 'List of plants').getByRole('checkbox');
  await expect(rows).toHaveCount(12);
  await expect(rows.first()).toContainText(/Lilies.*Toxic to cats/);
  await owner.search('plants', 'money plant');
  await expect(rows).toContainText(['Toxic to cats', 'Not known toxic']);
  await owner.search('plants', 'fishtail palm');
  await expect(owner.text('No match. Unlisted does not mean safe')).toBeVisible();
  await owner.tap('Next');
  await expect(owner.problem()).toContainText('None or Not sure');
});

test('with storage full it says that it did not save, and keeps what was typed', async ({
  ownerOf,
}) => {
  const owner = await ownerOf(catWithWeight());
  await owner.editStep('Miso', 'The basics');
  await owner.page.evaluate(() => {
    for (let size = 2 ** 23, count = 0; size >= 1; count += 1) {
      try {
        localStorage.setItem(`f${count}`, 'x'.repeat(size));
      } catch {
        size /= 2;
      }
    }
  });
  await owner.type('Your cat’s name', 'Mochi the Magnificent');
  await owner.tap('Save');
  await expect(owner.problem()).toContainText('This did not save');
  await expect(owner.field('Your cat’s name')).toHaveValue('Mochi the Magnificent');

  await owner.page.evaluate(() => localStorage.removeItem('f1'));
  await owner.tap('Save');
  await expect(owner.heading('Mochi the Magnificent')).toBeVisible();
});

test('plant results are visible in the space above a keyboard', async ({ newcomer }) => {
  const keyboardHeight = 336;
  const { width, height } = newcomer.page.viewportSize();
  await newcomer.describeCat({}, 6);
  await newcomer.page.setViewportSize({ width, height: height - keyboardHeight });

  await newcomer.search('plants', 'lily');

  await expect(newcomer.row('checkbox', 'Lily of the valley')).toBeInViewport({ ratio: 1 });
});

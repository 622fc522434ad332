import { AxeBuilder } from '@axe-core/playwright';

import { expect, test } from '../support/browser/fixtures.js';
import { findCutOffText, scaleText } from '../support/browser/largeText.js';
import { TOURS } from '../support/browser/tour.js';

const WCAG_22_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

for (const [name, tour] of Object.entries(TOURS)) {
  test(`axe finds nothing on the ${name} screens`, async ({ newPhone, site, email }) => {
    const owner = await newPhone({ reducedMotion: 'reduce' });
    async function inspect(screen) {
      const { violations } = await new AxeBuilder({ page: owner.page })
        .withTags(WCAG_22_AA)
        .setLegacyMode()
        .analyze();
      expect
        .soft(
          violations.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`),
          screen,
        )
        .toEqual([]);
    }
    await tour(owner, inspect, { site, email });
  });

  test(`the ${name} screens work at 320 px with 200% text`, async ({ newPhone, site, email }) => {
    const owner = await newPhone({ viewport: { width: 320, height: 568 } });
    await scaleText(owner.page, 2);
    await owner.page.reload();
    const inspect = async (screen) =>
      expect.soft(await findCutOffText(owner.page), screen).toEqual([]);
    await tour(owner, inspect, { site, email });
  });
}

test('an urgent sign can be ticked with only a keyboard', async ({ newPhone }) => {
  const owner = await newPhone();
  const press = async (...keys) => {
    for (const key of keys) await owner.page.keyboard.press(key);
  };
  await owner.heading('Forewhisker').waitFor();
  await press('Tab', 'Tab', 'Tab', 'Enter');
  await owner.heading('Urgent check').waitFor();
  await press('Tab', 'Tab', 'Space');
  await expect(owner.heading('See a vet today')).toBeVisible();
});

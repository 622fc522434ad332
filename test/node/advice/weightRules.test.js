import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { contradictingEntry } from '../../../src/advice/unusualWeight.js';
import { aged, itemOn, reportOn, TODAY, weighed } from '../../support/reports.js';

const BOUNDARIES = {
  weight_gain: [
    ['a gram over ten percent', true, 36, [60, 4], [0, 4.401]],
    ['exactly ten percent, which floats would overshoot', false, 36, [60, 3.3], [0, 3.63]],
    ['an entry on day 90', true, 36, [90, 4], [0, 4.6]],
    ['an entry on day 91', false, 36, [91, 4], [0, 4.6]],
    ['a dip inside the window', false, 36, [80, 4.5], [40, 4], [0, 4.6]],
    ['two entries on one day', false, 36, [0, 4], [0, 4.6]],
    ['a slip corrected on the same day', false, 36, [60, 4], [0, 8.8], [0, 4]],
    ['equal entries', false, 36, [60, 4], [0, 4]],
  ],
  weight_loss: [
    ['exactly 5% and 0.2 kg', true, 36, [100, 4], [0, 3.8]],
    ['a gram short of 5%', false, 36, [100, 5], [0, 4.751]],
    ['over 5% but under 0.2 kg', false, 36, [100, 3], [0, 2.801]],
    ['a peak 365 days before the latest', true, 36, [375, 5], [10, 4.5]],
    ['a peak 366 days before the latest', false, 36, [376, 5], [10, 4.5]],
  ],
  kitten_not_gaining: [
    ['no rise in 7 days', true, 3, [7, 1.2], [0, 1.2]],
    ['no rise in 6 days', false, 3, [6, 1.2], [0, 1.2]],
    ['a stall between daily entries', true, 3, [30, 0.8], [7, 1.2], [1, 1.19], [0, 1.2]],
    ['one gram in 7 days', false, 3, [7, 1.2], [0, 1.201]],
    ['levelling off at six months', false, 6, [20, 3], [0, 3]],
    ['a fall of 5% at six months', true, 6, [20, 3], [0, 2.85]],
  ],
  weight_ceiling: [
    ['a gram over', true, 12, [0, 6.001]],
    ['a large kitten', false, 11, [0, 6.5]],
  ],
};

for (const [code, rows] of Object.entries(BOUNDARIES)) {
  describe(code, () => {
    for (const [name, fires, months, ...pairs] of rows) {
      test(`${fires ? 'fires' : 'does not fire'} on ${name}`, () => {
        assert.equal(Boolean(itemOn(code, { ...aged(months), ...weighed(...pairs) })), fires);
      });
    }
  });
}

test('a cat with no weights gets no weight item', () => {
  for (const months of [2, 8, 36]) {
    const { matches } = reportOn({ ...aged(months), weights: [] });
    assert.deepEqual(
      matches.filter(({ item }) => item.topic === 'weight'),
      [],
    );
  }
});

test('within a day the entry saved last counts, whatever the order they arrive in', () => {
  const entry = (id, kg, time) => ({
    id,
    kg,
    measuredOn: TODAY,
    createdAt: `${TODAY}T${time}:00.000Z`,
  });
  const weights = [entry('c', 4.1, '08:00'), entry('b', 4.3, '09:00'), entry('a', 4.2, '09:00')];
  assert.equal(reportOn({ weights }).latestWeight.kg, 4.3);
  assert.equal(reportOn({ weights: weights.toReversed() }).latestWeight.kg, 4.3);
});

test('an entry from a phone a day ahead counts, and one from a wrong clock does not', () => {
  assert.equal(reportOn(weighed([0, 4], [-1, 4.1], [-400, 9])).latestWeight.kg, 4.1);
});

test('the reason gives the figures in the owner’s unit and locale', () => {
  const gain = weighed([60, 4], [0, 4.6]);
  assert.equal(
    itemOn('weight_gain', gain).reason,
    'Miso went from 4.0 to 4.6 kg in 60 days, up 15%.',
  );
  assert.match(
    itemOn('weight_gain', gain, { unit: 'lb', locale: 'de' }).reason,
    /from 8,82 to 10,14 lb/,
  );
  assert.match(
    itemOn('weight_gain', { ...gain, ...aged(23) }).reason,
    /she may still be filling out/,
  );
});

test('only an entry far from all its neighbours is questioned', () => {
  const doubted = (months, entry, ...others) =>
    contradictingEntry(aged(months), weighed(entry).weights[0], weighed(...others).weights)?.kg;
  assert.equal(doubted(36, [0, 8.8], [30, 4]), 4);
  assert.equal(doubted(36, [0, 0.42], [30, 4.2]), 4.2);
  assert.equal(doubted(36, [60, 9], [0, 4]), 4);
  assert.equal(doubted(36, [0, 4.6], [60, 4]), undefined);
  assert.equal(doubted(36, [10, 4], [20, 9], [0, 4.1]), undefined);
  assert.equal(doubted(4, [0, 2], [60, 0.9]), undefined);
  assert.equal(doubted(36, [0, 4]), undefined);
});

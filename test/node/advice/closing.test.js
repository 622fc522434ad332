import assert from 'node:assert/strict';
import { test } from 'node:test';

import { closingsLike, returnsOn } from '../../../src/advice/covers.js';
import { inZone, ZONES } from '../../support/properties.js';
import { aged, closedDaysAgo, itemOn, TODAY, weighed } from '../../support/reports.js';

const afterClosing = (code, before, after) =>
  itemOn(code, after, { closed: [closedDaysAgo(1, itemOn(code, before))] });

for (const zone of ZONES) {
  test(`180 days are calendar days in ${zone}`, () => {
    inZone(zone, () => {
      const item = itemOn('dental_care', {});
      const [early, late] = [closedDaysAgo(180, item, '00:01'), closedDaysAgo(181, item, '23:59')];
      assert.equal(itemOn('dental_care', {}, { closed: [early] }), undefined);
      assert.ok(itemOn('dental_care', {}, { closed: [late] }));
      assert.equal(returnsOn(late), TODAY);
    });
  });
}

test('a new plant brings its item back, naming only itself', () => {
  const item = afterClosing(
    'plant_heart',
    { plants: ['kalanchoe'] },
    { plants: ['kalanchoe', 'oleander'] },
  );
  assert.equal(item.reason, 'Miso lives with an oleander.');
  assert.deepEqual(item.covers, ['oleander']);
});

test('a new cleaner brings its item back', () => {
  assert.ok(
    afterClosing(
      'cleaner_corrosive',
      { cleaners: ['bleach'] },
      { cleaners: ['bleach', 'ammonia'] },
    ),
  );
});

test('a closed loss comes back at each further 5%', () => {
  const fallenTo = (kg) => weighed([100, 5], [0, kg]);
  assert.equal(afterClosing('weight_loss', fallenTo(4.7), fallenTo(4.501)), undefined);
  assert.ok(afterClosing('weight_loss', fallenTo(4.7), fallenTo(4.5)));
});

test('a kitten still not gaining at its next weigh-in comes back', () => {
  const stalled = (...more) => ({ ...aged(3), ...weighed([20, 1], [10, 1], ...more) });
  assert.equal(afterClosing('kitten_not_gaining', stalled(), stalled()), undefined);
  assert.ok(afterClosing('kitten_not_gaining', stalled(), stalled([0, 1])));
});

test('one urgent item lists each sign of the checks that are still open', () => {
  const check = (id, ...signs) => ({ id, signs, createdAt: `${TODAY}T0${id}:00:00.000Z` });
  const checks = [
    check('1', 'eye'),
    check('2', 'seizure'),
    check('3', 'seizure', 'from_a_newer_app'),
  ];
  const { signs, covers } = afterClosing('urgent_signs', { checks: [checks[0]] }, { checks });
  assert.deepEqual(
    signs.map(({ code }) => code),
    ['seizure', 'from_a_newer_app'],
  );
  assert.deepEqual(covers, ['2', '3']);
});

test('reopening takes back the same closing from another phone, and no other', () => {
  const [mine, theirs, older] = [['a'], ['a'], ['b']].map((covers) => ({
    adviceCode: 'urgent_signs',
    covers,
  }));
  assert.deepEqual(closingsLike(mine, [mine, theirs, older]), [mine, theirs]);
});

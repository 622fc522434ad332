import assert from 'node:assert/strict';
import { test } from 'node:test';

import { prepareVisit } from '../../../src/advice/visitPrep.js';
import { layOutChart } from '../../../src/utils/chartLayout.js';
import { shiftDays } from '../../../src/utils/days.js';
import { visitPrepHtml } from '../../../src/utils/visitPrepHtml.js';
import { engineInput } from '../../../tools/advice/profiles.js';
import { closedDaysAgo, reportOn, TODAY, weighed } from '../../support/reports.js';

const prepare = (changes, { visits = [], closed } = {}) =>
  prepareVisit({
    ...engineInput(changes),
    report: reportOn(changes, { closed }),
    visits,
    unit: 'kg',
  });

const chartOf = (...pairs) =>
  layOutChart({
    entries: prepare(weighed(...pairs)).weight.entries,
    unit: 'kg',
    width: 986,
    height: 190,
  });

test('it covers twelve months of weight', () => {
  const { weight } = prepare(weighed([400, 6], [300, 5], [0, 5.5]));
  assert.equal(weight.entries.length, 2);
  assert.deepEqual(weight.changeLines, ['Up 10%, from 5.0 to 5.5 kg in 10 months.']);
});

test('a weight change that a finding states is not repeated', () => {
  const { weight } = prepare(weighed([300, 5], [0, 4.5]));
  assert.deepEqual(weight.changeLines, ['Miso went from 5.0 to 4.5 kg in 10 months, down 10%.']);
});

test('it lists open signs of any age, and closed ones of the last 30 days', () => {
  const check = (sign, days) => ({
    id: sign,
    signs: [sign],
    createdAt: `${shiftDays(TODAY, -days)}T12:00:00.000Z`,
  });
  const checks = [check('eye', 90), check('seizure', 60), check('pain', 2)];
  const closed = [closedDaysAgo(1, { adviceCode: 'urgent_signs', covers: ['eye', 'pain'] })];
  const { signs } = prepare({ checks }, { closed });
  assert.deepEqual(
    signs.map(({ label, isOpen }) => [label.slice(0, 9), isOpen]),
    [
      ['Severe pa', false],
      ['A seizure', true],
    ],
  );
});

test('an owner’s text stays text on the page', () => {
  const typed = `</title><img src="x">'&`;
  const visits = [{ id: 'a', date: TODAY, clinicName: typed, reason: typed, notes: typed }];
  const page = visitPrepHtml(prepare({ name: typed }, { visits }));
  assert.doesNotMatch(page, /<img/);
  assert.match(page, /<h1>&lt;\/title&gt;&lt;img src=&quot;x&quot;&gt;&#39;&amp;<\/h1>/);
});

test('a cat with no weights or visits still gets a whole page', () => {
  const page = visitPrepHtml(prepare({ weights: [] }));
  assert.match(page, /No weight recorded[^]*No visits recorded/);
  assert.doesNotMatch(page, /undefined|NaN|false/);
});

test('the chart puts entries in date order, placed by time', () => {
  const { points } = chartOf([90, 4], [0, 4.4], [89, 4.1]);
  assert.deepEqual(
    points.map(({ x }) => x - points[0].x),
    [0, 10, 900],
  );
});

for (const [name, ...pairs] of [
  ['one entry', [0, 0.2]],
  ['equal entries', [1, 15], [0, 15]],
  ['two on one day', [0, 4], [0, 4.6]],
  ['the whole range', [5, 0.2], [0, 15]],
]) {
  test(`the chart shows a dot inside its frame for ${name}`, () => {
    const { dots, plot, line } = chartOf(...pairs);
    assert.ok(dots.length > 0);
    assert.ok(
      dots.every(({ x, y }) => x > plot.left && x < plot.right && y > plot.top && y < plot.bottom),
    );
    assert.doesNotMatch(line, /NaN/);
  });
}

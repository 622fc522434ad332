import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';

import {
  newReminderValues,
  readReminder,
  savedReminderValues,
} from '../../../src/forms/reminderValues.js';
import { planAlerts } from '../../../src/store/alerts.js';
import { dayOf } from '../../../src/utils/days.js';
import { instantOn, timeOf } from '../../../src/utils/moments.js';
import { byNextDue, occurrenceAfter } from '../../../src/utils/recurrence.js';
import { daysAround, forAll, inZone, ZONES } from '../../support/properties.js';

const starting = (day, time, repeat, every = 1) => ({
  id: day,
  dueAt: instantOn(day, time).toISOString(),
  repeat,
  every,
});

const nextOnes = (count, ...rule) =>
  inZone('Europe/Berlin', () => {
    const reminder = starting(...rule);
    return planAlerts([reminder], Date.parse(reminder.dueAt), count).map(
      ({ dueAt }) => `${dayOf(dueAt)} ${timeOf(dueAt)}`,
    );
  });

test('monthly from 31 January is always counted from the first date', () => {
  assert.deepEqual(nextOnes(3, '2027-01-31', '08:00', 'monthly'), [
    '2027-02-28 08:00',
    '2027-03-31 08:00',
    '2027-04-30 08:00',
  ]);
});

test('weekly keeps 08:00 when the clocks change', () => {
  assert.deepEqual(nextOnes(1, '2027-03-21', '08:00', 'weekly'), ['2027-03-28 08:00']);
});

test('every 3 months from 15 January is 15 April', () => {
  assert.deepEqual(nextOnes(1, '2027-01-15', '08:00', 'monthly', 3), ['2027-04-15 08:00']);
});

test('yearly from 29 February returns to the 29th in a leap year', () => {
  const days = nextOnes(4, '2028-02-29', '08:00', 'yearly');
  assert.deepEqual([days[0], days[3]], ['2029-02-28 08:00', '2032-02-29 08:00']);
});

test('in any zone the next due time is later than now, and none is skipped or doubled', () => {
  function nthOccurrence({ dueAt, repeat, every }, count) {
    const first = new Date(dueAt);
    const month = first.getMonth() + count * every * { weekly: 0, monthly: 1, yearly: 12 }[repeat];
    const lastOfMonth = new Date(first.getFullYear(), month + 1, 0).getDate();
    const date =
      repeat === 'weekly'
        ? first.getDate() + 7 * count * every
        : Math.min(first.getDate(), lastOfMonth);
    return new Date(
      first.getFullYear(),
      month,
      date,
      first.getHours(),
      first.getMinutes(),
    ).getTime();
  }

  const rules = fc.tuple(
    daysAround('2027-01-07', -1500, 400),
    fc.constantFrom('00:00', '01:30', '02:30', '08:00', '23:59'),
    fc.constantFrom('weekly', 'monthly', 'yearly'),
    fc.integer({ min: 1, max: 6 }),
  );
  const zones = fc.constantFrom(
    ...ZONES,
    'Australia/Lord_Howe',
    'America/Santiago',
    'Asia/Kathmandu',
  );
  forAll(
    [zones, rules, fc.nat(60)],
    (zone, rule, count) =>
      inZone(zone, () => {
        const reminder = starting(...rule);
        const [due, next] = [count, count + 1].map((n) => nthOccurrence(reminder, n));
        assert.equal(occurrenceAfter(reminder, due - 1), due);
        assert.equal(occurrenceAfter(reminder, due), next);
        assert.equal(occurrenceAfter(reminder, (due + next) / 2), next);
      }),
    1500,
  );
});

test('a past one-off stays at the top of the list as due', () => {
  const reminders = [
    starting('2027-01-20', '09:00', 'none'),
    starting('2027-01-01', '09:00', 'weekly'),
    starting('2027-01-05', '09:00', 'none'),
  ];
  const rows = byNextDue(reminders, instantOn('2027-01-07', '12:00').getTime());
  assert.deepEqual(
    rows.map(({ due, isDue }) => [dayOf(due), isDue]),
    [
      ['2027-01-05', true],
      ['2027-01-08', false],
      ['2027-01-20', false],
    ],
  );
});

test('the form refuses a one-off in the past, unless it was saved so', () => {
  const now = instantOn('2027-01-07', '16:00').getTime();
  const values = { ...newReminderValues({ catId: 'cat', now }), title: 'Worming', time: '15:59' };
  assert.deepEqual(readReminder(values, {}, now).errors, { time: 'That time has passed today.' });
  assert.deepEqual(readReminder({ ...values, repeat: 'weekly' }, {}, now).errors, {});
  assert.match(
    readReminder({ ...values, repeat: 'weekly', every: '1,5' }, {}, now).errors.every,
    /whole number/,
  );

  const saved = savedReminderValues({ ...values, ...starting('2027-01-05', '09:00', 'none') });
  assert.equal(readReminder(saved, saved, now).fields.dueAt, saved.dueAt);
});

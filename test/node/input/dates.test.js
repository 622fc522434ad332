import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';

import { formatDay, formatTime } from '../../../src/utils/dateFormats.js';
import { dayOf, noonOn } from '../../../src/utils/days.js';
import { twoDigits } from '../../../src/utils/moments.js';
import { parseDay } from '../../../src/utils/parseDay.js';
import { exactTime, parseTime } from '../../../src/utils/parseTime.js';
import { daysAround, forAll, inZone, ZONES } from '../../support/properties.js';

const TODAY = '2027-01-07';
const parse = (text, locale = 'en-GB') => parseDay(text, TODAY, locale);
const locales = fc.constantFrom(
  ...'en-GB en-US de fr fr-CA es pt-BR pt-PT it nl pl cs fi sv ru el tr he ar-EG hi th vi ja ko zh-TW'.split(
    ' ',
  ),
);

test('every spelling of 10 March 2024 reads the same', () => {
  for (const text of [
    '2024-03-10',
    '10 March 2024',
    ' MARCH 10th, 2024',
    '10mar24',
    '10.3.2024',
    '10. 3. 24',
    '2024/3/10',
    '20240310',
    '10-Mar-2024',
  ]) {
    assert.deepEqual(parse(text), { value: '2024-03-10' }, text);
  }
  assert.equal(parse('10. März 2024', 'de').value, '2024-03-10');
  assert.equal(parse('Yesterday').value, '2027-01-06');
});

test('slashes are read only when they can mean one day', () => {
  assert.equal(parse('25/12/2026').value, '2026-12-25');
  assert.equal(parse('12/25/2026').value, '2026-12-25');
  assert.equal(parse('3/3/2026').value, '2026-03-03');
  assert.equal(
    parse('03/04/2026').error,
    'That could be 3 April or 4 March. Write the month as a word.',
  );
});

test('an impossible or partial date is refused, with the cause', () => {
  assert.equal(parse('30 February 2026').error, 'Feb 2026 has no day 30.');
  assert.equal(parse('29.2.2027').error, 'Feb 2027 has no day 29.');
  for (const text of ['', '10 March', 'March 2024', 'soon', '1.1.202']) {
    assert.match(parse(text).error, /^Enter a day, month and year/, text);
  }
});

test('10 March entered late in Los Angeles is 10 March in Auckland', () => {
  const day = inZone('America/Los_Angeles', () => dayOf(new Date(2024, 2, 10, 23, 30)));
  assert.equal(
    inZone('Pacific/Auckland', () => formatDay(day, 'en-GB')),
    '10 Mar 2024',
  );
});

test('a day reads back as it is shown or picked, in any locale and zone', () => {
  forAll(
    [daysAround(TODAY, -11_000, 800), locales, fc.constantFrom(...ZONES)],
    (day, locale, zone) =>
      inZone(zone, () => {
        assert.deepEqual(parse(formatDay(day, locale), locale), { value: day });
        assert.equal(dayOf(noonOn(day)), day);
      }),
    1500,
  );
});

test('every spelling of ten to six reads the same', () => {
  for (const text of [
    '17:50',
    '17.50',
    '1750',
    '5:50 PM',
    '5.50pm',
    '550 p.m.',
    '17h50',
    '17:50 Uhr',
  ]) {
    assert.deepEqual(parseTime(text, 'en-US'), { value: '17:50' }, text);
  }
  assert.equal(parseTime('12am', 'en-US').value, '00:00');
  assert.equal(parseTime('8', 'de').value, '08:00');
  for (const text of ['24:00', '8:60', '8:5', '13am', 'noonish', ''])
    assert.match(parseTime(text, 'de').error, /^Enter a time/);
});

test('on a twelve-hour phone, a bare 5:50 is asked about', () => {
  assert.equal(parseTime('5:50', 'en-US').error, 'That could be morning or evening. Add am or pm.');
});

test('a time reads back as it is shown or picked, in any locale', () => {
  forAll(
    [fc.nat(23), fc.nat(59), locales],
    (hours, minutes, locale) => {
      const value = `${twoDigits(hours)}:${twoDigits(minutes)}`;
      assert.deepEqual(parseTime(formatTime(value, locale), locale), { value });
      assert.deepEqual(parseTime(exactTime(value), locale), { value });
    },
    1000,
  );
});

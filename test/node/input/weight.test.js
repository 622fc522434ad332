import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';

import { readWeight, weightText, weightValues } from '../../../src/forms/weightValues.js';
import { parseWeight } from '../../../src/utils/parseWeight.js';
import { formatAmount, formatWeight } from '../../../src/utils/weightUnits.js';
import { forAll } from '../../support/properties.js';

const parse = (text, unit = 'kg') => parseWeight(text, unit, 'en-GB');

test('every spelling of 4.6 kg reads the same', () => {
  for (const text of [
    '4,6',
    '4.6',
    ' 4.6 kg',
    '4,6KG',
    '4, 6',
    '4.60 kilos',
    '４．６',
    '4600 g',
    '4 kg 600 g',
    '4.6\u00a0kg.',
  ]) {
    assert.deepEqual(parse(text), { value: 4.6 }, text);
  }
});

test('pounds are read from the field’s unit or the text', () => {
  assert.equal(parse('10', 'lb').value, 4.536);
  assert.equal(parse('10 lbs').value, 4.536);
  assert.equal(parse('2 lb. 2 oz').value, 0.964);
  assert.equal(parse('4.6 kg', 'lb').value, 4.6);
});

test('what is not one number is refused, saying what is wanted', () => {
  for (const text of [
    '4,6,1',
    'abc',
    '-4',
    '1e1',
    '',
    ' ',
    '4 6',
    '4-5',
    '4 stone',
    '0x4',
    '4'.repeat(1e6),
  ]) {
    assert.deepEqual(
      parse(text),
      { error: 'Enter the weight as one number, such as 4.2.' },
      text.slice(0, 9),
    );
  }
});

test('950 in the kg field is refused with the range, offering 0.95 kg', () => {
  assert.deepEqual(parse('950'), { error: 'Enter a weight from 0.2 to 15 kg.', suggestion: 0.95 });
});

test('both ends of the stated range are accepted, and nothing beyond', () => {
  assert.equal(parse('0.1', 'lb').error, 'Enter a weight from 0.45 to 33 lb.');
  assert.ok(
    [parse('0.2'), parse('15'), parse('0.45', 'lb'), parse('33', 'lb')].every(({ value }) => value),
  );
  assert.ok([parse('0.199'), parse('15.001')].every(({ error }) => error));
});

test('0.985 is kept and shown to the gram', () => {
  assert.equal(formatWeight(parse('0.985').value, 'kg', 'en-GB'), '0.985 kg');
});

test('a weight reads back as it is shown, in any locale and unit', () => {
  const locales = fc.constantFrom('en-US', 'de', 'fr', 'ar-EG', 'fa', 'bn', 'ja');
  forAll(
    [fc.integer({ min: 205, max: 14_990 }), fc.constantFrom('kg', 'lb'), locales],
    (grams, unit, locale) => {
      const shown = formatAmount(grams / 1000, unit, locale);
      assert.equal(formatAmount(parseWeight(shown, unit, locale).value, unit, locale), shown);
    },
  );
});

test('any text gives a weight in range or a message', () => {
  const typed = fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^[0-9., kglboz]{0,9}$/));
  forAll([typed], (text) => {
    const { value, error } = parse(text);
    assert.ok(error ? value === undefined : value >= 0.2 && value <= 15);
  });
});

test('a saved weight does not drift when it is reopened in pounds', () => {
  const values = weightValues({ kg: 4.6, measuredOn: '2027-01-07' }, 'lb');
  for (const weight of [null, weightText(values)]) {
    assert.equal(readWeight({ ...values, weight }, '2024-01-01', '2027-01-07').fields.kg, 4.6);
  }
});

test('a weight dated tomorrow or before birth is refused, with the cause', () => {
  const errorOn = (measuredOn) =>
    readWeight(weightValues({ kg: 4, measuredOn }, 'kg'), '2024-01-01', '2027-01-07').errors
      .measuredOn;
  assert.match(errorOn('tomorrow'), /not come yet.*earlier entry an earlier date/);
  assert.match(errorOn('2023-12-31'), /before the birth date/);
  assert.equal(errorOn('2024-01-01'), undefined);
});

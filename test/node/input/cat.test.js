import assert from 'node:assert/strict';
import { test } from 'node:test';

import { lifeStageOn } from '../../../src/advice/lifeStage.js';
import { newCatValues, savedCatValues, STEP_READERS } from '../../../src/forms/catValues.js';
import { describeAge } from '../../../src/utils/age.js';
import { inZone, ZONES } from '../../support/properties.js';
import { create } from '../../support/server/records.js';

const TODAY = '2027-03-31';
const ANSWERED = {
  ...newCatValues(undefined, 'kg', TODAY),
  name: 'Miso',
  sex: 'male',
  neutered: 'no',
  age: '3',
};
const basics = (values) => STEP_READERS.basics({ ...ANSWERED, ...values }, {}, TODAY);

test('a name is trimmed, and otherwise kept as typed', () => {
  for (const name of ['Miso', 'Zoë', 'ミケ', "O'Malley <3", '🐈‍⬛']) {
    assert.equal(basics({ name: `  ${name} ` }).fields.name, name);
  }
});

test('a name has 1 to 40 characters, counted as people count', () => {
  assert.deepEqual(basics({ name: '🐈‍⬛'.repeat(40) }).errors, {});
  assert.equal(basics({ name: 'a'.repeat(41) }).errors.name, 'Use at most 40 characters.');
  assert.equal(basics({ name: '  ' }).errors.name, 'Enter your cat’s name.');
});

for (const zone of ZONES) {
  test(`an estimated age is shown as it was given, in ${zone}`, () => {
    for (const [age, ageUnit, shown, stage] of [
      ['9', 'weeks', 'about 9 weeks', 'kitten'],
      ['9 Weeks', 'years', 'about 9 weeks', 'kitten'],
      ['11', 'months', 'about 11 months', 'kitten'],
      ['1', 'years', 'about 1 year', 'adult'],
      ['1,5', 'years', 'about 18 months', 'adult'],
      ['11', 'years', 'about 11 years', 'senior'],
      ['30', 'years', 'about 30 years', 'senior'],
    ]) {
      inZone(zone, () => {
        const { fields } = basics({ age, ageUnit });
        assert.deepEqual(
          [describeAge(fields, TODAY), lifeStageOn(fields.birthDate, TODAY)],
          [shown, stage],
        );
      });
    }
  });
}

test('an age or birth date outside 0 to 30 years is refused', () => {
  const born = (birthDate) => basics({ birthDateEstimated: false, birthDate }).errors.birthDate;
  assert.equal(basics({ age: '31' }).errors.age, 'Enter an age from 0 to 30 years.');
  assert.match(basics({ age: '-1' }).errors.age, /one number/);
  assert.equal(born('2027-04-01'), 'That day has not come yet.');
  assert.equal(born('1996-03-31'), 'Enter an age from 0 to 30 years.');
  assert.equal(born('1996-04-01'), undefined);
});

test('saving an estimate again months later keeps the birth date', () => {
  const { record } = create('cat', { birthDate: '2023-08-15', birthDateEstimated: true });
  const start = savedCatValues(record, undefined, 'kg', TODAY);
  assert.equal(
    STEP_READERS.basics({ ...start, name: 'Mochi' }, start, TODAY).fields.birthDate,
    '2023-08-15',
  );
});

test('a vet’s number is optional, and may be spaced in any way', () => {
  const read = (vetPhone) => STEP_READERS.vet({ vetPhone });
  assert.deepEqual(read(' ').fields, { vetPhone: null });
  assert.deepEqual(read('+1 (555) 010-0123').fields, { vetPhone: '+1 (555) 010-0123' });
  assert.match(read('ask reception').errors.vetPhone, /one phone number/);
});

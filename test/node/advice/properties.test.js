import assert from 'node:assert/strict';
import { test } from 'node:test';

import { DIETS, LIVING, NEUTERED, SEXES } from '@forewhisker/schema';
import * as fc from 'fast-check';

import { BREEDS, CLEANERS, PLANTS, SIGNS } from '../../../src/advice/library.js';
import { daysAround, forAll } from '../../support/properties.js';
import { active, closedDaysAgo, itemOn, reportOn, TODAY } from '../../support/reports.js';

const codeIn = (table) =>
  fc.constantFrom('from_a_newer_app', 'unsure', 'constructor', ...table.keys());

const profiles = fc.record({
  sex: fc.constantFrom(...SEXES),
  neutered: fc.constantFrom(...NEUTERED),
  birthDate: fc.oneof(daysAround(TODAY, -400, 0), daysAround(TODAY, -30 * 365, 0)),
  birthDateEstimated: fc.boolean(),
  breedCode: codeIn(BREEDS),
  diet: fc.constantFrom(...DIETS),
  waterBowls: fc.oneof(fc.nat(2), fc.nat(10)),
  hasFountain: fc.boolean(),
  living: fc.constantFrom(...LIVING),
  plants: fc.array(codeIn(PLANTS), { maxLength: 25, size: 'max' }),
  cleaners: fc.array(codeIn(CLEANERS)),
  weights: fc.array(
    fc.record({
      id: fc.uuid(),
      kg: fc.integer({ min: 200, max: 15_000 }).map((grams) => grams / 1000),
      measuredOn: daysAround(TODAY, -400, 0),
    }),
  ),
});

test('the top three are open, and no lower severity outranks a higher', () => {
  const order = ['urgent', 'high', 'medium', 'low'];
  forAll([profiles], (profile) => {
    const report = reportOn(profile);
    assert.equal(report.open.length, 3);
    const ranks = active(report).map(({ severity }) => order.indexOf(severity));
    assert.deepEqual(ranks, ranks.toSorted());
  });
});

test('nothing is urgent without a ticked sign, and a ticked sign always ranks first', () => {
  forAll([profiles, codeIn(SIGNS)], (profile, sign) => {
    assert.ok(reportOn(profile).matches.every(({ urgent }) => !urgent));
    const checks = [{ id: 'check', signs: [sign], createdAt: '2020-01-01T00:00:00.000Z' }];
    assert.deepEqual(
      reportOn({ ...profile, checks }).open.map(({ urgent }) => urgent),
      [true, false, false],
    );
  });
});

test('the order of plants, cleaners and weights changes nothing', () => {
  forAll([profiles], (profile) => {
    const turned = Object.fromEntries(
      ['plants', 'cleaners', 'weights'].map((name) => [name, profile[name].toReversed()]),
    );
    assert.deepEqual(reportOn({ ...profile, ...turned }), reportOn(profile));
  });
});

test('every text is filled in', () => {
  forAll(
    [profiles, fc.constantFrom('kg', 'lb')],
    (profile, unit) => {
      for (const { action, reason, mechanism } of reportOn(profile, { unit }).matches) {
        assert.doesNotMatch(`${action} ${reason} ${mechanism}`, /[{}_]|undefined|null|NaN| [ .,]/);
      }
    },
    1000,
  );
});

test('closing an item opens the next, and brings nothing back', () => {
  forAll([profiles, fc.nat(2)], (profile, index) => {
    const before = active(reportOn(profile));
    const after = active(reportOn(profile, { closed: [closedDaysAgo(0, before[index])] }));
    const codes = (items) => items.map(({ adviceCode }) => adviceCode);
    assert.deepEqual(codes(after), codes(before.toSpliced(index, 1)));
  });
});

test('at most one item is about diet, and at most one asks for another bowl', () => {
  forAll([profiles], (profile) => {
    const { matches } = reportOn(profile);
    assert.ok(matches.filter(({ item }) => item.topic === 'diet').length <= 1);
    assert.ok(matches.filter(({ action }) => /bowl of|water spot/.test(action)).length <= 1);
  });
});

test('a name is never read as a placeholder', () => {
  const { reason } = itemOn('raw_hygiene', { name: '{age} $& <b>', diet: 'raw' });
  assert.equal(reason, '{age} $& <b> eats raw food.');
});

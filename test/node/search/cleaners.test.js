import assert from 'node:assert/strict';
import { test } from 'node:test';
import cleaners from '../../../src/advice/content/cleaners.json' with { type: 'json' };
import { findCleaners } from '../../../src/advice/find.js';

const codesFor = (query) => findCleaners(query).map((row) => row.code);

test('before any typing it shows every cleaner', () => {
  assert.deepEqual(findCleaners(''), cleaners.items);
});

test('a cleaner is found by each product in its name, each ingredient and each other name', () => {
  for (const { code, name, ingredients, otherNames } of cleaners.items) {
    for (const query of [name, ...name.split(/, | or /), ...ingredients, ...otherNames]) {
      assert.ok(codesFor(query).includes(code), `${query} should find ${code}`);
    }
  }
});

test('it forgives US spelling, a typo and missing words', () => {
  assert.deepEqual(codesFor('sulfamic acid'), ['toilet_cleaner']);
  assert.deepEqual(codesFor('mold remover'), ['patio_cleaner', 'bleach']);
  assert.deepEqual(codesFor('antifreze'), ['antifreeze']);
  assert.deepEqual(codesFor('oven cleaner'), ['oven_drain_cleaner']);
});

test('a list of ingredients finds the hazard in it', () => {
  assert.deepEqual(codesFor('Water, sodium hypochlorite 4.5%, fragrance'), ['bleach']);
});

test('a hazard comes before the mild product that it is mixed with', () => {
  assert.equal(codesFor('antibacterial dish soap')[0], 'antibacterial');
  assert.equal(codesFor('tea tree hand soap')[0], 'essential_oils');
  assert.equal(codesFor('enzyme drain cleaner')[0], 'oven_drain_cleaner');
});

test('sharing a word with a mild product is no match', () => {
  assert.deepEqual(codesFor('sugar soap'), []);
  assert.deepEqual(codesFor('peracetic acid'), []);
});

test('a row names the ingredient that matched, unless it is one of the two on show', () => {
  assert.equal(findCleaners('lye')[0].matchedName, 'lye');
  assert.equal(findCleaners('sodium hydroxide')[0].matchedName, undefined);
});

import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import * as fc from 'fast-check';
import plants from '../../../src/advice/content/plants.json' with { type: 'json' };
import { findPlants } from '../../../src/advice/find.js';
import shopLabels from '../../fixtures/shop-labels.json' with { type: 'json' };

const codesFor = (query) => findPlants(query).map((row) => row.code);

test('before any typing it shows the dozen commonest, lilies first', () => {
  assert.equal(codesFor('').length, 12);
  assert.equal(codesFor('')[0], 'lily');
  assert.deepEqual(codesFor('  '), plants.commonest);
});

describe('it forgives', () => {
  const kinds = {
    'case and accents': { MONSTERA: 'monstera', Kalanchoë: 'kalanchoe', 'aloé véra': 'aloe_vera' },
    plurals: { peonies: 'peony', irises: 'iris', roses: 'rose', 'hen and chick': 'echeveria' },
    apostrophes: { "devil's ivy": 'pothos', 'bird nest fern': 'birds_nest_fern' },
    'spaces and hyphens': { snakeplant: 'snake_plant', 'day-lily': 'daylily', 'Z Z': 'zz_plant' },
    'US spelling': { 'aluminum plant': 'aluminium_plant', 'Indian licorice': 'rosary_pea' },
    'a typo': { yuca: 'yucca', aleo: 'aloe_vera', 'spdier plant': 'spider_plant' },
    'a typo beside a shorter name': { 'pease lily': 'peace_lily', 'cala lilly': 'calla_lily' },
    'two typos in a long word': { pointsetta: 'poinsettia', crysanthemom: 'chrysanthemum' },
    'unfinished words': { mon: 'monstera', 'peace li': 'peace_lily', 'Manjula Poth': 'pothos' },
    'a typo in an unfinished word': { monstr: 'monstera', philadend: 'philodendron' },
    'catalogue order': { 'Lily, Peace': 'peace_lily', 'Fern Boston': 'boston_fern' },
    'a variety': { 'Manjula Pothos': 'pothos', 'Philodendron Birkin': 'philodendron' },
    'a variety in quotes': { 'Rose ‘Gertrude Jekyll’': 'rose', "Basil 'Genovese'": 'basil' },
    'a variety named after a fruit': { 'Maranta Lemon Lime': 'maranta' },
    'size, colour and packaging': { 'large white orchid in 12cm pot': 'moth_orchid' },
  };
  for (const [kind, examples] of Object.entries(kinds)) {
    test(kind, () => {
      for (const [query, code] of Object.entries(examples)) {
        assert.equal(codesFor(query)[0], code, query);
      }
    });
  }
});

test('every name of every plant finds it', () => {
  for (const { code, name, botanicalName, otherNames } of plants.items) {
    for (const query of [name, botanicalName, ...otherNames]) {
      assert.ok(codesFor(query).slice(0, 5).includes(code), `${query} should find ${code}`);
    }
  }
});

test('the list never empties while a name is being typed', () => {
  for (const { name } of plants.items) {
    for (let typed = 1; typed <= name.length; typed++) {
      assert.notDeepEqual(codesFor(name.slice(0, typed)), [], name.slice(0, typed));
    }
  }
});

test('at least 95 of 100 shop labels put the right plant first', () => {
  const labels = Object.entries(shopLabels);
  const missed = labels.filter(([label, code]) => codesFor(label)[0] !== code);
  assert.equal(labels.length, 100);
  assert.ok(missed.length <= 5, `Missed: ${missed.join('; ')}`);
});

test('a longer name hides the shorter one inside it', () => {
  assert.deepEqual(codesFor('Peace Lily Sensation'), ['peace_lily']);
  assert.deepEqual(codesFor('desert rose'), ['desert_rose']);
});

test('a row says which name matched, unless it already shows it', () => {
  assert.equal(findPlants('devils ivy')[0].matchedName, 'devil’s ivy');
  assert.equal(findPlants('pothos')[0].matchedName, undefined);
  assert.equal(findPlants('Epipremnum')[0].matchedName, undefined);
});

test('any text gives at most 20 rows, each once', () => {
  const texts = fc.oneof(fc.string(), fc.string({ unit: 'binary' }), fc.lorem({ maxCount: 60 }));
  const isShortList = (text) => {
    const codes = codesFor(text);
    return codes.length <= 20 && new Set(codes).size === codes.length;
  };
  const examples = [['l'], ['constructor'], ['__proto__'], ['lily '.repeat(100_000)]];
  fc.assert(fc.property(texts, isShortList), { seed: 1, numRuns: 300, examples });
});

describe('unshownNames', () => {
  const searches = plants.items.flatMap(({ code, unshownNames = [] }) =>
    unshownNames.map((query) => ({ expectedCode: code, firstResult: findPlants(query)[0] })),
  );

  for (const { expectedCode, firstResult } of searches) {
    test(`find ${expectedCode} first`, () => {
      assert.equal(firstResult?.code, expectedCode);
    });

    test(`are not returned as the matchedName of ${expectedCode}`, () => {
      assert.equal(firstResult.matchedName, undefined);
    });
  }
});

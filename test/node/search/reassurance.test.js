import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import plants from '../../../src/advice/content/plants.json' with { type: 'json' };
import { findPlants } from '../../../src/advice/find.js';

const RUNS = { seed: 1, numRuns: 2000 };

const isHarmless = (row) => row?.adviceCode === null;
const namesOf = (row) => [row.name, row.botanicalName, ...row.otherNames];
const lettersOf = (text) => text.toLowerCase().replace(/[^a-z]/g, '');
const codesFor = (query) => findPlants(query).map((row) => row.code);
const reassures = (query) => isHarmless(findPlants(query)[0]);

const toxicRows = plants.items.filter((row) => !isHarmless(row));
const toxicNames = toxicRows.flatMap(namesOf);
const harmlessNames = plants.items.filter(isHarmless).flatMap(namesOf);

function assertNothingHarmless(...queries) {
  for (const query of queries) assert.deepEqual(findPlants(query).filter(isHarmless), [], query);
}

test('no name of a toxic plant puts a harmless one first', () => {
  assert.deepEqual(toxicNames.filter(reassures), []);
});

test('a shared name shows every plant that has it, in order of danger', () => {
  const moneyPlants = ['pothos', 'jade_plant', 'chinese_money_plant', 'money_tree'];
  assert.deepEqual(codesFor('money plant'), moneyPlants);
  assert.deepEqual(codesFor('trumpet lily'), ['lily', 'calla_lily']);
  assert.deepEqual(codesFor('leopard lily'), ['lily', 'dumb_cane']);
  assert.deepEqual(codesFor('Japanese yew'), ['yew', 'buddhist_pine']);
  assert.deepEqual(codesFor('crocus'), ['autumn_crocus', 'spring_crocus']);
});

test('sharing a word with a harmless plant is no match', () => {
  for (const query of ['fishtail palm', 'bracken fern', 'peyote cactus', 'maidenhair tree']) {
    assert.deepEqual(codesFor(query), [], query);
  }
});

test('a plant that borrows a harmless name is not taken for it', () => {
  assertNothingHarmless('guelder rose', 'rose campion', 'rose of Jericho', 'Rosa del desierto');
  assertNothingHarmless('Chilean jasmine', 'jasmine tree', 'orchid tree', 'bush violet');
  assertNothingHarmless('Mexican bamboo', 'Mexican petunia', 'magnolia vine');
  assertNothingHarmless('false spider plant', 'elephant’s foot yam');
});

test('a harmless species does not vouch for its genus', () => {
  assertNothingHarmless('Salvia divinorum', 'Sedum acre', 'Plectranthus amboinicus');
});

test('a kind of plant lists the toxic ones before the harmless', () => {
  for (const query of ['palm', 'large indoor palm', 'ferns', 'cactus']) {
    const verdicts = findPlants(query).map(isHarmless);
    assert.ok(verdicts.includes(false), query);
    assert.ok(verdicts.lastIndexOf(false) < verdicts.indexOf(true), query);
  }
});

test('an unknown lily is taken for a true lily', () => {
  for (const query of ['Sorbonne lily', 'orchid lily', 'roses and lilies']) {
    assert.equal(codesFor(query)[0], 'lily', query);
  }
});

test('a name that is close to a harmless one is not corrected into it', () => {
  assertNothingHarmless('picea', 'henna', 'soya', 'gazania', 'calanthe');
  assert.equal(codesFor('calna lily')[0], 'calla_lily');
  assert.equal(codesFor('canna lily')[0], 'canna_lily');
});

test('a pasted passage can warn but not reassure, since only its start is read', () => {
  const passage = 'Calathea and tulips. '.padEnd(5000, 'Water weekly. ');
  assert.deepEqual(codesFor(`${passage} Comes with lilies.`), ['tulip']);
});

test('a typo in a toxic name does not reassure, unless it spells a harmless name', () => {
  const harmless = harmlessNames.map(lettersOf);
  const typos = fc
    .tuple(
      fc.constantFrom(...toxicNames),
      fc.nat(),
      fc.nat(1),
      fc.constantFrom('', ...'abcdefghijklmnopqrstuvwxyz'),
    )
    .map(([name, at, lost, added]) => [...name].toSpliced(at % name.length, lost, added).join(''))
    .filter((typo) => !harmless.some((name) => name.startsWith(lettersOf(typo))));
  fc.assert(
    fc.property(typos, (typo) => !reassures(typo)),
    RUNS,
  );
});

test('a half-typed toxic name does not reassure, unless it is a whole harmless name', () => {
  const harmless = new Set(harmlessNames.map(lettersOf).flatMap((name) => [name, `${name}s`]));
  const beginnings = fc
    .tuple(fc.constantFrom(...toxicNames), fc.nat())
    .map(([name, at]) => name.slice(0, 1 + (at % name.length)))
    .filter((beginning) => !harmless.has(lettersOf(beginning)));
  fc.assert(
    fc.property(beginnings, (beginning) => !reassures(beginning)),
    RUNS,
  );
});

test('a toxic plant named beside a harmless one comes first', () => {
  assert.deepEqual(codesFor('Calathea and monstera set'), ['monstera', 'calathea']);
});

test('a toxic name that may be a colour comes last, but is still shown', () => {
  assert.deepEqual(codesFor('Gerbera Lavender'), ['gerbera', 'lavender']);
});

test('no harmless name hides a toxic plant named beside it', () => {
  const isShown = (harmless, toxic) =>
    codesFor(`${harmless} with ${toxic.name}`).includes(toxic.code);
  fc.assert(
    fc.property(fc.constantFrom(...harmlessNames), fc.constantFrom(...toxicRows), isShown),
    RUNS,
  );
});

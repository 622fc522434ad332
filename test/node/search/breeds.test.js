import assert from 'node:assert/strict';
import { test } from 'node:test';
import breeds from '../../../src/advice/content/breeds.json' with { type: 'json' };
import { findBreeds } from '../../../src/advice/find.js';

const codesFor = (query) => findBreeds(query).map((row) => row.code);

function assertFirst(code, ...queries) {
  for (const query of queries) assert.equal(codesFor(query)[0], code, query);
}

test('before any typing it shows every breed, mixed first', () => {
  assert.deepEqual(findBreeds(''), breeds.items);
  assert.equal(findBreeds('')[0].name, 'Mixed/unknown');
});

test('every name of a breed puts it first', () => {
  for (const { code, name, otherNames } of breeds.items) assertFirst(code, name, ...otherNames);
});

test('names for an ordinary cat lead to mixed', () => {
  assertFirst('mixed', 'Domestic Short-Haired', 'moggies', 'gray tabby', 'black cat');
  assertFirst('mixed', "I don't know");
});

test('a cross is mixed first, and its parent breed second', () => {
  assert.deepEqual(codesFor('Maine Coon cross'), ['mixed', 'maine_coon']);
  assert.deepEqual(codesFor('half Siamese'), ['mixed', 'siamese']);
});

test('a coat does not make a pedigree cat mixed', () => {
  assertFirst('persian', 'tabby Persian', 'Persian longhair');
  assertFirst('british_shorthair', 'grey British short hair');
});

test('it forgives spacing, spelling and a typo', () => {
  assertFirst('maine_coon', 'mainecoon', 'main coon');
  assertFirst('ragdoll', 'rag doll', 'ragdol');
  assertFirst('himalayan', 'colorpoint Persian');
});

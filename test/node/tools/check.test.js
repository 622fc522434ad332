import assert from 'node:assert/strict';
import { test } from 'node:test';

import { findFaults } from '../../../tools/advice/check.js';
import { describeFault } from '../../../tools/advice/faults.js';
import { readContent } from '../../../tools/advice/files.js';
import { readRecorded, stampsOf } from '../../../tools/advice/versions.js';

const fact = (name) => ({ var: name });

/** Each is `[file, item, changes, what the fault must say]`. */
const MISSHAPEN = [
  ['advice', 'dental_care', { severity: 'dire' }, 'severity: Invalid enum value'],
  ['advice', 'raw_hygiene', { sources: [] }, 'sources: needs at least one source'],
  ['advice', 'water_none', { action: 'Drink. '.repeat(20) }, 'action: is over 80 characters'],
  ['advice', 'plant_lily', { mechanism: undefined }, 'mechanism: '],
  ['advice', 'plant_bulb', { wachFor: [] }, 'wachFor: Unrecognized key'],
  ['advice', 'kitten_start', { icon: 'no-such-icon' }, 'icon: is not'],
  ['breeds', 'manx', { ceilingKg: 60 }, 'ceilingKg: '],
];

const MISTAKEN = [
  [
    'advice',
    'dental_care',
    { condition: { '>': [fact('teeth'), 1] } },
    'condition: "teeth" is not a fact',
  ],
  ['advice', 'water_none', { condition: { max: [1, 2] } }, 'condition: "max" is not an operator'],
  [
    'advice',
    'raw_hygiene',
    { condition: { '===': [fact('diet'), 'rare'] } },
    'condition: diet is never "rare"',
  ],
  ['advice', 'indoor_needs', { baseScore: 20 }, 'baseScore: is at most 19'],
  [
    'advice',
    'senior_checks',
    { condition: { '<': [fact('ageMonths'), 100] } },
    'condition: no profile can reach',
  ],
  ['advice', 'plant_lily', { severity: 'urgent' }, 'severity: only a ticked sign'],
  ['advice', 'kitten_start', { sources: ['hearsay'] }, 'sources: "hearsay" is not in sources.json'],
  ['advice', 'weight_gain', { action: 'You should have fed less.' }, 'action: "You should" blames'],
  [
    'advice',
    'breed_sugar',
    { reason: '{name} probably has diabetes.' },
    'reason: "{name} probably has diabetes" diagnoses',
  ],
  [
    'advice',
    'weight_ceiling',
    { whenToCall: 'Your cat is overweight.' },
    'whenToCall: "Your cat is overweight" diagnoses',
  ],
  ['advice', 'male_urinary', { reason: '{nmae} is male.' }, 'reason: {nmae} is not a placeholder'],
  ['advice', 'adult_checkup', { reason: '{name} went {gain}.' }, 'reason: uses a placeholder'],
  ['advice', 'kitten_string', { title: 'Thread' }, 'version: the item has changed'],
  [
    'plants',
    'tulip',
    { adviceCode: 'plant_blub' },
    'adviceCode: "plant_blub" is not in advice.json',
  ],
  ['urgent-signs', 'eye', { group: 'face' }, 'group: "face" is not a group'],
];

function faultsAfter(plantings) {
  const content = readContent();
  for (const [file, code, changes] of plantings) {
    Object.assign(
      content[file].items.find((item) => item.code === code),
      changes,
    );
  }
  return findFaults(content).map(describeFault);
}

for (const plantings of [MISSHAPEN, MISTAKEN]) {
  const faults = faultsAfter(plantings);
  for (const [file, code, , says] of plantings) {
    test(`check names ${code}: ${says}`, () => {
      assert.ok(
        faults.some((fault) => fault.startsWith(`${file}.json: ${code}: ${says}`)),
        faults.join('\n'),
      );
    });
  }
}

test('a changed item passes once its version is raised', () => {
  assert.deepEqual(
    faultsAfter([['advice', 'kitten_string', { title: 'Thread', version: 99 }]]),
    [],
  );
});

test('a code that owners’ records may hold cannot be renamed', () => {
  assert.deepEqual(faultsAfter([['plants', 'oleander', { code: 'nerium' }]]), [
    'plants.json: oleander: code: is gone, but owners’ records may hold it',
  ]);
});

test('the content’s versions have been recorded', () => {
  assert.deepEqual(stampsOf(readContent()), readRecorded(), 'Run: npm run advice -- record');
});

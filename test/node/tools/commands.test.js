import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';

import cases from '../../fixtures/report-cases.json' with { type: 'json' };

const TOOL = join(import.meta.dirname, '../../../tools/advice.js');
const folder = mkdtempSync(join(tmpdir(), 'forewhisker-advice-'));
after(() => rmSync(folder, { recursive: true }));

const run = (...args) => spawnSync(process.execPath, [TOOL, ...args], { encoding: 'utf8' });

function preview(text, ...args) {
  const file = join(folder, 'cases.json');
  writeFileSync(file, text);
  return run('preview', file, ...args);
}

test('preview --json gives each case’s recommendations, open then queued', () => {
  const { status, stdout } = preview(`\ufeff${JSON.stringify(cases)}`, '--json');
  const reports = JSON.parse(stdout);
  assert.equal(status, 0);
  assert.deepEqual(
    reports.map(({ name }) => name),
    cases.map(({ name }) => name),
  );
  const [{ lifeStage, recommendations }] = reports;
  assert.equal(lifeStage, 'adult');
  assert.deepEqual(
    recommendations.slice(0, 4).map(({ state }) => state),
    ['open', 'open', 'open', 'queued'],
  );
  assert.equal(recommendations[0].reason, 'Miso eats only dry food and has one water bowl.');
  assert.equal(recommendations[0].score, 48);
});

test('preview fails on an expectation that is not met, and still prints the report', () => {
  const { status, stdout, stderr } = preview(
    JSON.stringify([{ ...cases[0], expect: { first: 'plant_lily' } }]),
  );
  assert.equal(status, 1);
  assert.match(stderr, /expected first to be plant_lily/);
  assert.match(stdout, /1\. Hydration on dry food/);
});

test('preview accepts a space between the date and time of a timestamp', () => {
  const checks = [{ id: 'check', signs: ['male_straining'], createdAt: '2027-03-01 10:00:00Z' }];
  const { stdout } = preview(JSON.stringify([{ ...cases[0], checks, expect: {} }]), '--json');
  assert.equal(JSON.parse(stdout)[0].recommendations[0].adviceCode, 'urgent_signs');
});

test('find shows what the pickers offer', () => {
  const first = (...args) =>
    JSON.parse(run('find', ...args, '--json').stdout).map(({ matches }) => matches[0]);
  assert.deepEqual(first('plants', 'Manjula Pothos', 'qqq'), [
    { code: 'pothos', name: 'Pothos', toxic: true },
    undefined,
  ]);
  assert.deepEqual(first('breeds', 'moggy'), [{ code: 'mixed', name: 'Mixed/unknown' }]);
});

for (const [name, attempt, says] of [
  ['broken JSON', () => preview('[{\n"name": }]'), /cannot be read as JSON/],
  ['an oversized file', () => preview(' '.repeat(11 * 1024 * 1024)), /over 10 MB/],
  ['a file that is no list', () => preview('{}'), /must hold a list/],
  [
    'a bad field',
    () => preview(JSON.stringify([{ ...cases[0], today: '2027-02-30' }])),
    /case 1: today: .*no day 30/,
  ],
  ['a missing file', () => run('preview', join(folder, 'none.json')), /no such file/],
  ['a folder', () => run('preview', folder), /not a file/],
  ['an unknown table', () => run('find', 'dogs', 'pug'), /plants\|breeds\|cleaners/],
]) {
  test(`${name} gets one clear line`, () => {
    const { status, stderr } = attempt();
    assert.equal(status, 1);
    assert.match(stderr, says);
    assert.equal(stderr.trim().split('\n').length, 1);
  });
}

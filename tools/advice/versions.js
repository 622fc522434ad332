import { createHash } from 'node:crypto';
import { join } from 'node:path';

import { compareText } from '../../src/utils/sorting.js';
import { faultsIn } from './faults.js';
import { readJson } from './files.js';

export const RECORDED_PATH = join(import.meta.dirname, 'recorded.json');

const sortKeys = (_key, value) =>
  value?.constructor === Object
    ? Object.fromEntries(Object.entries(value).sort(([a], [b]) => compareText(a, b)))
    : value;

export function stampOf({ version, ...rest }) {
  const hash = createHash('sha256').update(JSON.stringify(rest, sortKeys)).digest('hex');
  return { version, hash: hash.slice(0, 12) };
}

/** The version and fingerprint of each file and advice item, and the codes that owners may hold. */
export function stampsOf(content) {
  const { advice, sources, ...stored } = content;
  const each = (tables, read) =>
    Object.fromEntries(Object.entries(tables).map(([file, table]) => [file, read(table)]));
  return {
    files: each(content, stampOf),
    items: Object.fromEntries(advice.items.map((item) => [item.code, stampOf(item)])),
    codes: each(stored, ({ items }) =>
      items
        .map(({ code }) => code)
        .sort()
        .join(' '),
    ),
  };
}

export const readRecorded = () => readJson(RECORDED_PATH);

/** Items that changed without a higher version, and rows that owners' records may still name. */
export function checkVersions(content, recorded = readRecorded()) {
  const unraised = faultsIn(content, 'advice', function* (item) {
    const was = recorded.items[item.code];
    if (!was) return;
    if (item.version < was.version) yield ['version', `cannot fall below ${was.version}`];
    else if (item.version === was.version && stampOf(item).hash !== was.hash) {
      yield ['version', `the item has changed, so raise its version to ${was.version + 1}`];
    }
  });

  const removed = Object.entries(recorded.codes).flatMap(([file, codes]) => {
    const present = new Set(content[file].items.map(({ code }) => code));
    const message = 'is gone, but owners’ records may hold it';
    return codes
      .split(' ')
      .filter((code) => !present.has(code))
      .map((item) => ({ file, item, field: 'code', message }));
  });
  return [...unraised, ...removed];
}

import { readFileSync, writeFileSync } from 'node:fs';

import { check } from './check.js';
import { contentPath, readContent } from './files.js';
import { readRecorded, RECORDED_PATH, stampOf, stampsOf } from './versions.js';

// Only the number is replaced, so that the editor's layout of the file stays as it is.
function setFileVersion(file, version) {
  const text = readFileSync(contentPath(file), 'utf8');
  writeFileSync(contentPath(file), text.replace(/"version": *\d+/, `"version": ${version}`));
}

/** Raises the version of each changed file, and notes what every version now holds. */
export function record(args, content) {
  const verdict = check(args, content);
  if (verdict.hasFaults) return verdict;

  const { files } = readRecorded();
  const changed = Object.keys(content).filter(
    (file) => stampOf(content[file]).hash !== files[file].hash,
  );
  for (const file of changed)
    setFileVersion(file, Math.max(content[file].version, files[file].version + 1));

  const stamps = stampsOf(readContent());
  writeFileSync(RECORDED_PATH, `${JSON.stringify(stamps, null, 2)}\n`);
  const data = changed.map((file) => ({ file, version: stamps.files[file].version }));
  return {
    data,
    text: () =>
      data.map(({ file, version }) => `${file}.json is now version ${version}.`).join('\n') ||
      'Nothing has changed.',
  };
}

import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { InputError } from './InputError.js';

const MAX_MB = 10;
const CONTENT_FOLDER = join(import.meta.dirname, '../../src/advice/content');
const CONTENT_FILES = ['advice', 'sources', 'urgent-signs', 'plants', 'cleaners', 'breeds'];

export const contentPath = (name) => join(CONTENT_FOLDER, `${name}.json`);

export function readJson(path) {
  try {
    const stats = statSync(path);
    if (!stats.isFile()) throw new Error('it is not a file');
    if (stats.size > MAX_MB * 1024 * 1024) throw new Error(`it is over ${MAX_MB} MB`);
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(readFileSync(path)));
  } catch (error) {
    const cause =
      error.code === 'ENOENT' ? 'there is no such file' : error.message.replace(/\s+/g, ' ');
    throw new InputError(`${path} cannot be read as JSON: ${cause}`);
  }
}

function readTable(name) {
  const table = readJson(contentPath(name));
  for (const key of name === 'urgent-signs' ? ['items', 'groups'] : ['items']) {
    if (!Array.isArray(table?.[key]) || table[key].includes(null)) {
      throw new InputError(`${name}.json: "${key}" must be a list of objects`);
    }
  }
  return table;
}

/** Every content file by its name. */
export function readContent() {
  return Object.fromEntries(CONTENT_FILES.map((name) => [name, readTable(name)]));
}

// The content editor's tool. docs/advice.md explains each command.
import { parseArgs } from 'node:util';

import { readContent } from './advice/files.js';
import { InputError } from './advice/InputError.js';

const USAGE = `Usage: npm run -s advice -- COMMAND [--json]

  check                                 Finds faults in the content files
  record                                Notes the versions of content that passes the check
  preview FILE                          Shows the report for each case in a JSON file
  find plants|breeds|cleaners NAME...   Shows what the picker offers for each name`;

const options = { json: { type: 'boolean' }, help: { type: 'boolean', short: 'h' } };

async function run() {
  const { values, positionals } = parseArgs({ options, allowPositionals: true });
  const [name = '', ...rest] = positionals;
  if (values.help) return console.log(USAGE);

  // The engine imports the content files, so it is loaded only once they are known to be readable.
  const content = readContent();
  const { COMMANDS } = await import('./advice/commands.js');
  const command = COMMANDS.get(name.toLowerCase());
  if (!command) throw new InputError(USAGE);

  const { data, text, hasFaults } = await command(rest, content);
  if (hasFaults) process.exitCode = 1;
  return console.log(values.json ? JSON.stringify(data, null, 2) : text());
}

try {
  await run();
} catch (error) {
  if (!(error instanceof InputError) && !error.code?.startsWith('ERR_PARSE_ARGS')) throw error;
  console.error(error.message);
  process.exitCode = 1;
}

import { parseArgs } from 'node:util';

import { SetupError } from './SetupError.js';

export const USAGE = `Usage: npm run dev -- [--demo] [--lan]

  --demo  Use no database: an in-memory server with sample cats (the same as npm run demo)
  --lan   Open the app and the API to a phone on the same network`;

export function readOptions() {
  const flag = { type: 'boolean', default: false };
  try {
    return parseArgs({ options: { demo: flag, lan: flag, help: { ...flag, short: 'h' } } }).values;
  } catch (error) {
    throw new SetupError(`${error.message}\n\n${USAGE}`);
  }
}

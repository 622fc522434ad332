// The first step of `npm test`: names what is missing now, not minutes into the run.
import { SetupError } from '../../dev/launcher/SetupError.js';
import { findChromium } from './chromium.js';
import { createTestDatabase } from './database.js';

const checks = [findChromium, async () => (await createTestDatabase()).drop()];

for (const check of checks) {
  try {
    await check();
  } catch (error) {
    if (!(error instanceof SetupError)) throw error;
    console.error(`The tests cannot run. ${error.message}\n`);
    process.exitCode = 1;
  }
}

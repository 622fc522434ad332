import which from 'which';

import { SetupError } from '../../dev/launcher/SetupError.js';
import { loadEnvironment } from '../../server/settings.js';

const USUAL_NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
  'chrome',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

export function findChromium() {
  const { CHROMIUM_PATH } = loadEnvironment();
  const names = CHROMIUM_PATH ? [CHROMIUM_PATH] : USUAL_NAMES;
  const path = names.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (path) return path;

  throw new SetupError(
    `Chromium was not found. Tried: ${names.join(', ')}\n` +
      'Install Chromium or Chrome, or set CHROMIUM_PATH (in the environment or in .env) to it.',
  );
}

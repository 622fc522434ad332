import { join } from 'node:path';

import { runExpo } from '../expo.js';
import { WEB_FOLDER } from './site.js';

/** Makes the production web export of the dev entry, which `startSite` serves. */
export default async function exportWeb() {
  await runExpo(['export', '--platform', 'web', '--output-dir', WEB_FOLDER], {
    cwd: join(WEB_FOLDER, '..'),
    env: { EXPO_PUBLIC_API_URL: '/api' },
  });
}

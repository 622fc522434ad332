import assert from 'node:assert/strict';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, before, describe, test } from 'node:test';

import { runExpo } from '../support/expo.js';

const LARGEST_BUNDLE_BYTES = 3_600_000;
const PLATFORMS = ['ios', 'android'];

describe('the release bundles', () => {
  const output = mkdtempSync(join(tmpdir(), 'forewhisker-export-'));
  const readJson = (path) => JSON.parse(readFileSync(join(output, path), 'utf8'));
  const bundleOf = (platform) => readJson('metadata.json').fileMetadata[platform].bundle;

  before(() =>
    runExpo(
      [
        'export',
        '--source-maps',
        '--output-dir',
        output,
        ...PLATFORMS.flatMap((name) => ['--platform', name]),
      ],
      {
        cwd: join(import.meta.dirname, '../../src'),
        env: { EXPO_PUBLIC_API_URL: 'https://localhost:8443' },
      },
    ),
  );
  after(() => rmSync(output, { recursive: true, force: true }));

  for (const platform of PLATFORMS) {
    test(`${platform} has the real adapters, and none of the project but src/ and schema/`, () => {
      const { sources } = readJson(`${bundleOf(platform)}.map`);
      const own = sources.filter(
        (path) => path.startsWith('/') && !path.includes('/node_modules/'),
      );

      for (const path of ['App.js', 'services/scheduler.js', 'services/crashlytics.js']) {
        assert.ok(own.includes(`/src/${path}`), `${path} is missing`);
      }
      assert.deepEqual(
        own.filter((path) => !/^\/(src|schema)\//.test(path)),
        [],
      );
    });

    test(`${platform} is under 3.6 MB`, (context) => {
      const { size } = statSync(join(output, bundleOf(platform)));
      context.diagnostic(`${platform}: ${size} bytes`);
      assert.ok(size < LARGEST_BUNDLE_BYTES, `it has ${size} bytes`);
    });
  }
});

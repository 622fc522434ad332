import { randomBytes } from 'node:crypto';

import {
  createDatabase,
  devDatabaseUrl,
  dropDatabase,
  withDatabaseName,
} from '../../dev/server/database.js';

/** An empty database with a name of its own, on the server at DATABASE_URL. */
export async function createTestDatabase() {
  const name = `forewhisker_test_${randomBytes(6).toString('hex')}`;
  const url = withDatabaseName(devDatabaseUrl(), name);
  await createDatabase(url);
  return { url, drop: () => dropDatabase(url) };
}

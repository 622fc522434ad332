import { Client, escapeIdentifier } from 'pg';

import { loadEnvironment } from '../../server/settings.js';
import { SetupError } from '../launcher/SetupError.js';

const DEFAULT_URL = 'postgres://postgres:postgres@localhost:5432/forewhisker';
const NO_SUCH_DATABASE = '3D000';

export function devDatabaseUrl() {
  const url = loadEnvironment().DATABASE_URL || DEFAULT_URL;
  if (/^postgres(ql)?:\/\//.test(url) && URL.canParse(url)) return url;
  throw new SetupError(`DATABASE_URL is not valid. It should look like ${DEFAULT_URL}`);
}

/** The address of another database on the same server. */
export function withDatabaseName(url, name) {
  return Object.assign(new URL(url), { pathname: `/${name}` }).href;
}

/** Runs SQL on a connection of its own, and gives the rows. */
export async function runSql(url, sql, values) {
  const client = new Client({ connectionString: url, connectionTimeoutMillis: 3000 });
  await client.connect();
  try {
    return (await client.query(sql, values)).rows;
  } finally {
    await client.end();
  }
}

function explain(url, error) {
  const { protocol, username, host } = new URL(url);
  const lines = [
    `PostgreSQL could not be used at ${protocol}//${host} as "${username}": ${error.message || error.code}`,
    'Start PostgreSQL, or set DATABASE_URL (in the environment or in .env) to a server and a user',
    `that may create databases. The default is ${DEFAULT_URL}`,
  ];
  return new SetupError(lines.join('\n'), { cause: error });
}

const nameOf = (url) => escapeIdentifier(decodeURIComponent(new URL(url).pathname.slice(1)));

async function administer(url, sql) {
  await runSql(withDatabaseName(url, 'postgres'), sql).catch((error) => {
    throw explain(url, error);
  });
}

export const createDatabase = (url) =>
  administer(url, `CREATE DATABASE ${nameOf(url)} TEMPLATE template0 ENCODING 'UTF8'`);

export const dropDatabase = (url) =>
  administer(url, `DROP DATABASE IF EXISTS ${nameOf(url)} WITH (FORCE)`);

export async function ensureDatabase(url) {
  try {
    await runSql(url, 'SELECT 1');
  } catch (error) {
    if (error.code !== NO_SUCH_DATABASE) throw explain(url, error);
    await createDatabase(url);
  }
}

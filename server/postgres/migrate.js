import { pathToFileURL } from 'node:url';

import { Umzug } from 'umzug';

const migrations = {
  glob: ['migrations/*.js', { cwd: import.meta.dirname }],
  resolve: ({ name, path }) => ({
    name,
    up: async (parameters) => (await import(pathToFileURL(path))).up(parameters),
  }),
};

/** Applies what is pending, all or nothing. Processes that start together take turns. */
export function migrate(sequelize) {
  return sequelize.transaction(async (transaction) => {
    const query = async (sql, bind) => (await sequelize.query(sql, { bind, transaction }))[0];
    await query("SELECT pg_advisory_xact_lock(hashtext('forewhisker migrations'))");
    await query('CREATE TABLE IF NOT EXISTS migrations (name text PRIMARY KEY)');

    // Umzug's SequelizeStorage writes outside the transaction, so a crash could leave a migration
    // logged but not applied.
    const storage = {
      executed: async () => (await query('SELECT name FROM migrations')).map(({ name }) => name),
      logMigration: ({ name }) => query('INSERT INTO migrations VALUES ($1)', [name]),
      unlogMigration: ({ name }) => query('DELETE FROM migrations WHERE name = $1', [name]),
    };
    await new Umzug({ migrations, storage, context: { sequelize, transaction } }).up();
  });
}

import { RateLimiterPostgres } from 'rate-limiter-flexible';
import { Op, Sequelize, Transaction } from 'sequelize';

import { MINUTE, SECOND } from '../durations.js';
import { SignedOutError } from '../errors.js';
import { accountData } from './accountData.js';
import { migrate } from './migrate.js';
import { defineModels } from './models.js';
import { signInData } from './signInData.js';

const ONE_SNAPSHOT = { isolationLevel: Transaction.ISOLATION_LEVELS.REPEATABLE_READ };

// When a process hangs or the network drops silently, no account stays locked and no request waits
// for good. Migrations run without these, since one may rightly take long.
const REQUEST_TIMEOUTS = {
  idle_in_transaction_session_timeout: 30 * SECOND,
  query_timeout: MINUTE,
};

function connect(databaseUrl, timeouts) {
  return new Sequelize(databaseUrl, {
    logging: false,
    pool: { max: 10, acquire: 10 * SECOND },
    dialectOptions: {
      application_name: 'forewhisker',
      connectionTimeoutMillis: 5 * SECOND,
      ...timeouts,
    },
  });
}

/** Connects, applies the migrations, and gives the store that `createApp` takes. */
export async function openPostgresStore(databaseUrl) {
  const migrator = connect(databaseUrl);
  await migrate(migrator).finally(() => migrator.close());

  const sequelize = connect(databaseUrl, REQUEST_TIMEOUTS);
  const models = defineModels(sequelize);
  const { Account, Grant, Photo, SignInCode } = models;

  return {
    ...signInData(sequelize, models),

    /** Runs `work(data)` on one snapshot of the account. */
    read: (accountId, work) =>
      sequelize.transaction(ONE_SNAPSHOT, (transaction) =>
        work(accountData(models, accountId, transaction)),
      ),

    /**
     * Runs `work(data, account)` as the account's only writer. Its row stays locked until the
     * commit, so stamps become visible in their own order and no cursor can pass an unseen one.
     */
    write: (accountId, work) =>
      sequelize.transaction(async (transaction) => {
        const row = await Account.findByPk(accountId, { transaction, lock: true, raw: true });
        if (!row) throw new SignedOutError();
        const account = { ...row, lastStamp: Number(row.lastStamp) };
        return work(accountData(models, accountId, transaction), account);
      }),

    createLimiter: (options) =>
      new RateLimiterPostgres({
        ...options,
        storeClient: sequelize,
        storeType: 'sequelize',
        tableName: 'rate_limits',
        tableCreated: true,
      }),

    async removeExpired({ codesExpiredBy, grantsIssuedBy, photosDetachedBy }) {
      await SignInCode.destroy({ where: { expiresAt: { [Op.lte]: codesExpiredBy } } });
      await Grant.destroy({ where: { issuedAt: { [Op.lte]: grantsIssuedBy } } });
      await Photo.destroy({ where: { detachedAt: { [Op.lte]: photosDetachedBy } } });
    },

    ping: () => sequelize.query('SELECT 1'),
    close: () => sequelize.close(),
  };
}

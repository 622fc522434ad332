import { RateLimiterPostgres } from 'rate-limiter-flexible';
import { Op, Sequelize, Transaction } from 'sequelize';

import { SECOND } from '../durations.js';
import { SignedOutError } from '../errors.js';
import { accountData } from './accountData.js';
import { migrate } from './migrate.js';
import { defineModels } from './models.js';
import { signInData } from './signInData.js';

const ONE_SNAPSHOT = { isolationLevel: Transaction.ISOLATION_LEVELS.REPEATABLE_READ };

async function connect(databaseUrl) {
  const sequelize = new Sequelize(databaseUrl, {
    logging: false,
    pool: { max: 10, acquire: 10 * SECOND },
    dialectOptions: {
      application_name: 'forewhisker',
      keepAlive: true,
      connectionTimeoutMillis: 5 * SECOND,
      // A process that hangs or loses its network must not keep an account locked.
      idle_in_transaction_session_timeout: 30 * SECOND,
    },
  });
  try {
    await migrate(sequelize);
    return sequelize;
  } catch (error) {
    await sequelize.close();
    throw error;
  }
}

/** Connects, applies the migrations, and gives the store that `createApp` takes. */
export async function openPostgresStore(databaseUrl) {
  const sequelize = await connect(databaseUrl);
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

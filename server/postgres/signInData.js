import { randomUUID } from 'node:crypto';

import { QueryTypes } from 'sequelize';

// Every signed-in request runs this, and Sequelize takes longer to build a join than PostgreSQL
// takes to answer it.
const GRANT_BY_TOKEN_HASH = `
  SELECT session_id AS "sessionId", account_id AS "accountId", issued_at AS "issuedAt",
    last_stamp AS "lastStamp"
  FROM grants JOIN accounts ON accounts.id = account_id
  WHERE token_hash = $1`;

/** What is read and written before the account is known. Each call is atomic. */
export function signInData(sequelize, { Account, DeletedGrant, Grant, SignInCode }) {
  return {
    putCode: (code) => SignInCode.upsert(code, { returning: false }),

    /** Adds one to the tries of the address's code, and gives the code as it then stands. */
    async countTry(addressHash) {
      const [, [code]] = await SignInCode.update(
        { tries: sequelize.literal('tries + 1') },
        { where: { addressHash }, returning: true },
      );
      return code?.get();
    },

    /** Removes the code if it matches. Of several callers at once, only one is told true. */
    takeCode: async ({ addressHash, codeHash }) =>
      (await SignInCode.destroy({ where: { addressHash, codeHash } })) > 0,

    /** Adds the grant to the address's account, made if need be, and gives the account's id. */
    openAccount: (email, grant) =>
      sequelize.transaction(async (transaction) => {
        // The idle update returns an existing row, and locks it against a deletion meanwhile.
        const [account] = await Account.bulkCreate([{ id: randomUUID(), email }], {
          fields: ['id', 'email'],
          conflictAttributes: ['email'],
          updateOnDuplicate: ['email'],
          transaction,
        });
        await Grant.create({ ...grant, accountId: account.id }, { transaction });
        return account.id;
      }),

    async grantByTokenHash(tokenHash) {
      const options = { bind: [tokenHash], type: QueryTypes.SELECT };
      const [grant] = await sequelize.query(GRANT_BY_TOKEN_HASH, options);
      return grant && { ...grant, lastStamp: Number(grant.lastStamp) };
    },

    grantByRefreshHash: (refreshHash) => Grant.findByPk(refreshHash, { raw: true }),

    wasDeleted: async (refreshHash) => (await DeletedGrant.findByPk(refreshHash)) !== null,
  };
}

import { randomUUID } from 'node:crypto';

import pLimit from 'p-limit';
import { RateLimiterMemory } from 'rate-limiter-flexible';

import { SignedOutError } from '../../server/errors.js';
import { memoryAccountData, removeWhere } from './memoryAccountData.js';

const newAccount = (email) => ({
  id: randomUUID(),
  email,
  totals: { lastStamp: 0, catCount: 0, recordCount: 0, idCount: 0 },
  entries: new Map(),
  records: new Map(),
  photos: new Map(),
  inTurn: pLimit(1),
});

/** A store for `createApp` that needs no database. It holds data and none of the rules. */
export function createMemoryStore() {
  const accounts = new Map();
  const grants = new Map();
  const deletedGrants = new Set();
  const codes = new Map();
  const dataOf = (account) =>
    memoryAccountData({ accounts, grants, deletedGrants, codes }, account);

  // Readers queue with the writers, which is what gives them one snapshot.
  async function withAccount(accountId, work) {
    const account = accounts.get(accountId);
    if (!account) throw new SignedOutError();
    return account.inTurn(() => {
      if (!accounts.has(accountId)) throw new SignedOutError();
      return work(dataOf(account), { id: accountId, email: account.email, ...account.totals });
    });
  }

  return {
    putCode: async (code) => codes.set(code.addressHash, { ...code }),

    async countTry(addressHash) {
      const code = codes.get(addressHash);
      if (!code) return undefined;
      code.tries += 1;
      return { ...code };
    },

    takeCode: async ({ addressHash, codeHash }) =>
      codes.get(addressHash)?.codeHash === codeHash && codes.delete(addressHash),

    async openAccount(email, grant) {
      const known = [...accounts.values()].find((account) => account.email === email);
      const account = known ?? newAccount(email);
      accounts.set(account.id, account);
      await dataOf(account).addGrant(grant);
      return account.id;
    },

    async grantByTokenHash(tokenHash) {
      const grant = [...grants.values()].find((held) => held.tokenHash === tokenHash);
      return grant && { ...grant, lastStamp: accounts.get(grant.accountId).totals.lastStamp };
    },

    grantByRefreshHash: async (refreshHash) => grants.get(refreshHash),
    wasDeleted: async (refreshHash) => deletedGrants.has(refreshHash),

    read: withAccount,
    write: withAccount,
    createLimiter: (options) => new RateLimiterMemory(options),

    async removeExpired({ codesExpiredBy, grantsIssuedBy, photosDetachedBy }) {
      removeWhere(codes, ({ expiresAt }) => expiresAt <= codesExpiredBy);
      removeWhere(grants, ({ issuedAt }) => issuedAt <= grantsIssuedBy);
      for (const { photos } of accounts.values()) {
        removeWhere(photos, ({ detachedAt }) => detachedAt && detachedAt <= photosDetachedBy);
      }
    },

    ping: () => Promise.resolve(),
    close: () => Promise.resolve(),
  };
}

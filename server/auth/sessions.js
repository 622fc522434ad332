import { randomUUID } from 'node:crypto';

import { DAY, HOUR } from '../durations.js';
import { ApiError, SignedOutError } from '../errors.js';
import { hash, newToken } from './secrets.js';

const TOKEN_LIFETIME = HOUR;
export const REFRESH_LIFETIME = 365 * DAY;

// A refresh that timed out can still arrive after its own retry. It must not cancel the tokens
// that the retry delivered, so a few successors of one refresh token stand side by side.
const EARLIER_SUCCESSORS_KEPT = 8;

/**
 * A session is one phone's sign-in. It is a chain of grants, each the hashes of a token and a
 * refresh token, with the hash of the refresh token that it was traded for as its parent.
 */
export function createSessions({ store, now }) {
  const ageOf = (grant) => now() - grant.issuedAt.getTime();

  function issue(sessionId, parentHash = null) {
    const tokens = { token: newToken(), refreshToken: newToken() };
    const grant = {
      sessionId,
      parentHash,
      tokenHash: hash(tokens.token),
      refreshHash: hash(tokens.refreshToken),
      issuedAt: new Date(now()),
    };
    return { tokens, grant };
  }

  async function rotate(refreshHash) {
    const used = await store.grantByRefreshHash(refreshHash);
    if (!used || ageOf(used) >= REFRESH_LIFETIME) throw new SignedOutError();

    return store.write(used.accountId, async (data) => {
      const grants = await data.grantsOf(used.sessionId);
      // A sign-out may have had the lock first.
      if (!grants.some((grant) => grant.refreshHash === refreshHash)) throw new SignedOutError();

      const successors = grants
        .filter((grant) => grant.parentHash === refreshHash)
        .sort((a, b) => a.issuedAt - b.issuedAt)
        .slice(-EARLIER_SUCCESSORS_KEPT)
        .map((grant) => grant.refreshHash);
      await data.removeGrants(used.sessionId, { except: [refreshHash, ...successors] });

      const { tokens, grant } = issue(used.sessionId, refreshHash);
      await data.addGrant(grant);
      return tokens;
    });
  }

  return {
    async start(email) {
      const { tokens, grant } = issue(randomUUID());
      const id = await store.openAccount(email, grant);
      return { ...tokens, account: { id, email } };
    },

    async authenticate(token) {
      const grant = await store.grantByTokenHash(hash(token));
      if (!grant || ageOf(grant) >= TOKEN_LIFETIME) throw new SignedOutError();
      return { id: grant.sessionId, accountId: grant.accountId, lastStamp: grant.lastStamp };
    },

    async refresh(refreshToken) {
      const refreshHash = hash(refreshToken);
      try {
        return await rotate(refreshHash);
      } catch (error) {
        // A 410 makes the phone wipe its copy, so it takes a positive record of the deletion.
        if (error instanceof SignedOutError && (await store.wasDeleted(refreshHash))) {
          throw new ApiError(410, 'account_deleted', 'This account was deleted.');
        }
        throw error;
      }
    },

    end: ({ id, accountId }) =>
      store.write(accountId, (data) => data.removeGrants(id, { except: [] })),

    deleteAccount: ({ accountId }) =>
      store.write(accountId, (data, { email }) => data.erase({ addressHash: hash(email) })),
  };
}

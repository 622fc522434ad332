import pLimit from 'p-limit';

import { ACCOUNT_KEY, decode, encode } from './format.js';
import { openAccount } from './openAccount.js';
import { SIGNED_OUT } from './state.js';

/** Who is signed in on this phone, and every way in which that begins and ends. */
export function createSignIns({ store, services, report }) {
  const { backend, crashReports, session, storage } = services;
  const turns = pLimit(1);
  let current;

  function show(state) {
    store.setState(state);
    crashReports.setEnabled(state.preferences.crashReports).catch(report);
  }

  async function begin(account, tokens, lastEvent) {
    const onEnded = (how) => end(opened, how);
    const opened = await openAccount({ store, services, account, tokens, onEnded, report });
    current = opened;
    show({ ...SIGNED_OUT, ...opened.state, phase: 'open', lastEvent });
    opened.wake();
  }

  // The tokens go last, so a phone that is switched off midway signs in and finishes the job.
  const end = (opened, how) =>
    turns(async () => {
      if (current !== opened) return;
      current = undefined;
      await opened.close();
      if (how !== 'expired') await opened.erase({ keepUnsent: how === 'signedOut' }).catch(report);
      await Promise.all([storage.remove([ACCOUNT_KEY]), session.clear()]).catch(report);
      show({ ...SIGNED_OUT, lastEvent: how });
    });

  return {
    wake: () => current?.wake(),

    resume: () =>
      turns(async () => {
        const [[[, text]], tokens] = await Promise.all([
          storage.read([ACCOUNT_KEY]),
          session.load(),
        ]);
        const account = decode(text);
        if (account && tokens?.accountId === account.id) return begin(account, tokens, null);
        // The iOS keychain outlives a reinstall, and its tokens then belong to no copy.
        if (tokens) await session.clear();
        return show({ ...SIGNED_OUT, phase: 'open' });
      }),

    suspend: () =>
      turns(async () => {
        await current?.close();
        current = undefined;
      }),

    async signIn(email, code) {
      const { account, ...tokens } = await backend.verify(email, code);
      await turns(async () => {
        await current?.close();
        await session.save({ ...tokens, accountId: account.id });
        await storage.write([[ACCOUNT_KEY, encode(account)]]);
        await begin(account, tokens, 'signedIn');
      });
    },

    async signOut() {
      const opened = current;
      await end(opened, 'signedOut');
      // Signing out works offline: the phone has forgotten the tokens either way.
      opened.withToken(backend.signOut).catch(report);
    },

    async deleteAccount() {
      const opened = current;
      await opened.withToken(backend.deleteAccount);
      await end(opened, 'deleted');
    },
  };
}

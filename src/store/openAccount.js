import { createActions, readPreferences } from './actions.js';
import { eraseCopy } from './eraseCopy.js';
import { createExchange, CURSOR } from './exchange.js';
import { createHousekeeping } from './housekeeping.js';
import { createLedger } from './ledger.js';
import { createLists } from './lists.js';
import { createNotes } from './notes.js';
import { createPhotos } from './photos.js';
import { createShelf } from './shelf.js';
import { createSyncLoop } from './syncLoop.js';
import { createAuthoriser } from './tokens.js';

/**
 * Reads one account's copy from the phone and wires up the parts that work on it. They are all
 * bound to this sign-in, and fall silent when it is closed.
 */
export async function openAccount({ store, services, account, tokens, onEnded, report }) {
  const { backend, device, session, storage } = services;
  const shelf = createShelf(storage, account.id);
  const stored = await shelf.readAll();

  const whileOpen = (task) => (value) => (shelf.isClosed() ? undefined : task(value));
  const publish = whileOpen(store.setState);
  const context = { publish, report, isClosed: shelf.isClosed };
  const withToken = createAuthoriser({
    backend,
    tokens,
    onRenewed: whileOpen((renewed) => session.save({ ...renewed, accountId: account.id })),
    onEnded: whileOpen(onEnded),
  });

  const toLists = createLists();
  const recordState = (changes) => ({ ...toLists(changes), unreadableCount: ledger.countLost() });
  const ledger = createLedger(shelf, stored.record ?? [], (changes) => {
    publish(recordState(changes));
    housekeeping.follow(changes);
  });
  const drafts = createNotes(shelf, 'draft', stored.draft);
  const uploads = createNotes(shelf, 'upload', stored.upload);
  const preferences = createNotes(shelf, 'preference', stored.preference);

  const parts = { services, context, shelf, ledger, drafts, uploads, preferences, withToken };
  const photos = createPhotos({ ...parts, accountId: account.id });
  const housekeeping = createHousekeeping({ ...parts, store, photos });

  const storedCursor = stored[CURSOR]?.[0][1];
  const exchange = createExchange({ ...parts, backend, storedCursor });
  const loop = createSyncLoop({
    ...context,
    now: device.now,
    waitForIdle: device.waitForIdle,
    isOffline: () => store.getState().offline,
    async runRound() {
      try {
        await exchange.push();
      } finally {
        // Even a push that keeps failing must not cut this phone off from the others.
        await exchange.pull();
        publish({ hasPulled: true });
      }
      await photos.uploadWaiting();
    },
  });

  return {
    withToken,
    state: {
      ...recordState([...ledger.entries.values()].map((after) => ({ after }))),
      account,
      actions: createActions({ ...parts, photos, housekeeping, sync: loop.sync }),
      preferences: readPreferences(preferences),
      uploads: Object.fromEntries(uploads.held),
      hasPulled: storedCursor !== undefined,
    },
    wake: () => Promise.all([loop.sync(), housekeeping.runAll()]),
    async close() {
      loop.stop();
      await shelf.close();
      await housekeeping.runAll();
    },
    erase: (options) => eraseCopy({ ...parts, photos }, options),
  };
}

import { planPage, planResults, readPage } from './merge.js';
import { outboxBatches, toChange } from './outbox.js';

export const CURSOR = 'cursor';

/** Sends the outbox to the server and takes in what other phones have sent. */
export function createExchange({ shelf, ledger, backend, withToken, storedCursor }) {
  // Starting over fetches the server's copy of any record that could not be read.
  let cursor = ledger.countLost() > 0 ? null : storedCursor;
  let saved = storedCursor;
  let hasSkipped = false;

  return {
    async push() {
      for (const batch of outboxBatches(ledger.entries)) {
        const { results } = await withToken((token) => backend.push(token, batch.map(toChange)));
        await ledger.commit((entries) => planResults(entries, batch, results));
      }
    },

    async pull() {
      let answer;
      do {
        answer = await withToken((token) => backend.pull(token, cursor));
        const page = readPage(answer.changes);
        await ledger.commit((entries) => planPage(entries, page));
        cursor = answer.cursor ?? null;

        // The saved cursor stays before a record that is too new to read, so an update finds it.
        hasSkipped ||= !page.isWhole;
        if (!hasSkipped && cursor !== saved) {
          await shelf.inTurn(() => shelf.write([[CURSOR, cursor]]));
          saved = cursor;
        }
      } while (answer.hasMore);
    },
  };
}

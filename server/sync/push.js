import { LIMITS } from '@forewhisker/schema';

import { reconcilePhotos } from '../photos/attachment.js';
import { heldRecords } from './heldRecords.js';
import { Ledger } from './ledger.js';
import { merge, refused } from './merge.js';
import { parseChange } from './parseChange.js';

const REPLY_BYTES = 8 * LIMITS.bodyBytes;
const POSTPONED = refused('There was too much to sync at once. This will be tried again.');

async function entriesTouchedBy(data, changes) {
  const readable = changes.filter(({ fault }) => !fault);
  const ids = readable.flatMap(({ id, record }) => (record.catId ? [id, record.catId] : [id]));
  const deletedCats = readable.filter(({ type, isDelete }) => type === 'cat' && isDelete);
  return data.entriesFor({ ids: [...new Set(ids)], catIds: deletedCats.map(({ id }) => id) });
}

// A change that loses is answered with the winner, so a small push could draw a vast reply.
function postponeOverflow(ledger, changes, verdicts) {
  let bytes = 0;
  return changes.map(({ id, record }, index) => {
    const verdict = verdicts[index];
    const held = ledger.get(id);
    if (verdict.status === 'refused' || held.deleted || held.record === record) return verdict;
    bytes += held.bytes;
    return bytes > REPLY_BYTES ? POSTPONED : verdict;
  });
}

async function resultsOf(data, ledger, changes, verdicts) {
  const answered = changes.filter((_, index) => verdicts[index].status !== 'refused');
  const entries = answered.map(({ id }) => ledger.get(id));
  const records = await heldRecords(data, entries);

  return changes.map(({ id }, index) => {
    const result = { id, ...verdicts[index] };
    if (result.status === 'refused') return result;
    return { ...result, ...(ledger.get(id).deleted && { op: 'delete' }), record: records.get(id) };
  });
}

/** Applies a phone's changes in one transaction, and gives one result for each. */
export function push(store, { accountId }, inputs, now) {
  const changes = inputs.map((input) => parseChange(input, accountId));

  return store.write(accountId, async (data, account) => {
    const ledger = new Ledger(account, await entriesTouchedBy(data, changes), now);
    const verdicts = postponeOverflow(ledger, changes, merge(ledger, changes));

    const { changed, totals } = ledger;
    if (changed.length > 0) {
      await data.saveEntries(changed, totals);
      await reconcilePhotos(data, changed, now);
    }
    return resultsOf(data, ledger, changes, verdicts);
  });
}

import { LIMITS } from '@forewhisker/schema';

import { heldRecords } from './heldRecords.js';

// Enough for what wraps a record in a page, or for a whole tombstone.
const ENVELOPE_BYTES = 160;

const asCursor = (stamp) => new Date(stamp).toISOString();

function firstPage(entries) {
  let bytes = 0;
  return entries.slice(0, LIMITS.changesPerCall).filter((entry, index) => {
    bytes += entry.bytes + ENVELOPE_BYTES;
    return index === 0 || bytes <= LIMITS.bodyBytes;
  });
}

/** One page of what changed after the stamp `since`, oldest first, from one snapshot. */
export async function pull(store, { accountId, lastStamp }, since = 0) {
  // Most polls end here, having cost only the query that checked their token.
  if (since >= lastStamp) return { changes: [], cursor: asCursor(lastStamp), hasMore: false };

  return store.read(accountId, async (data) => {
    const entries = await data.entriesAfter(since, LIMITS.changesPerCall + 1);
    const page = firstPage(entries);
    const records = await heldRecords(data, page);
    return {
      changes: page.map(({ id, type, deleted }) => ({
        op: deleted ? 'delete' : 'update',
        type,
        record: records.get(id),
      })),
      cursor: asCursor(page.at(-1)?.stamp ?? since),
      hasMore: page.length < entries.length,
    };
  });
}

import { LIMITS } from '@forewhisker/schema';

const ENVELOPE_BYTES = JSON.stringify({ changes: [] }).length;

export function toChange({ unsent, type, record }) {
  return { op: unsent, type, record };
}

// A cat arrives before its records, and is deleted only after any have been moved to another cat.
// Other deletes go early, to make room in a full account.
function turnOf({ unsent, type }) {
  if (type === 'cat') return unsent === 'delete' ? 3 : 0;
  return unsent === 'delete' ? 1 : 2;
}

/** The unsent entries, in batches that each fit in one push. */
export function outboxBatches(entries) {
  const unsent = [...entries.values()].filter((entry) => entry.unsent);
  const encoder = new TextEncoder();
  const batches = [];
  let room = 0;
  for (const entry of unsent.sort((a, b) => turnOf(a) - turnOf(b))) {
    const bytes = encoder.encode(`${JSON.stringify(toChange(entry))},`).length;
    if (bytes > room || batches.at(-1).length === LIMITS.changesPerCall) {
      batches.push([]);
      room = LIMITS.bodyBytes - ENVELOPE_BYTES;
    }
    batches.at(-1).push(entry);
    room -= bytes;
  }
  return batches;
}

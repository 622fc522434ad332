import { LIMITS } from '@forewhisker/schema';

const ENVELOPE_BYTES = JSON.stringify({ changes: [] }).length;

export function toChange({ unsent, type, record }) {
  return { op: unsent, type, record };
}

// Deletes make room in a full account, and a cat has to arrive before its records.
function turnOf({ unsent, type }) {
  if (unsent === 'delete') return 0;
  return type === 'cat' ? 1 : 2;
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

import { LIMITS } from '@forewhisker/schema';

const APPLIED = { status: 'applied' };
const SUPERSEDED = { status: 'superseded' };
export const refused = (reason) => ({ status: 'refused', reason });

function limitReached(ledger, type) {
  const { catCount, recordCount } = ledger.totals;
  if (type === 'cat' && catCount >= LIMITS.cats) {
    return `An account holds at most ${LIMITS.cats} cats. Delete one to make room.`;
  }
  if (recordCount >= LIMITS.records) {
    const most = LIMITS.records.toLocaleString('en');
    return `An account holds at most ${most} records. Delete some older ones to make room.`;
  }
  return ledger.isFull ? 'This account cannot take any more new records.' : null;
}

function mergeOne(ledger, { id, type, isDelete, record, fault }) {
  if (fault) return { status: 'refused', ...fault };

  const held = ledger.get(id);
  if (held?.deleted) return isDelete ? APPLIED : SUPERSEDED;
  if (held && held.type !== type) return refused('This clashes with another kind of record.');
  if (isDelete) {
    ledger.bury(type, record);
    return APPLIED;
  }
  if (held && record.updatedAt <= held.updatedAt) return SUPERSEDED;

  if (type !== 'cat') {
    const cat = ledger.get(record.catId);
    if (cat?.type !== 'cat') return refused('The cat that this belongs to has not synced yet.');
    if (cat.deleted) {
      ledger.bury(type, record);
      return SUPERSEDED;
    }
  }

  const limit = !held && limitReached(ledger, type);
  if (limit) return refused(limit);
  ledger.put(type, record);
  return APPLIED;
}

/**
 * Decides each change, enters the winners in the ledger, and gives the verdicts in the same order.
 * The ledger must hold the entries of the changes, of their cats, and of deleted cats' children.
 */
export function merge(ledger, changes) {
  const catsFirst = changes.toSorted((a, b) => (b.type === 'cat') - (a.type === 'cat'));
  const verdicts = new Map(catsFirst.map((change) => [change, mergeOne(ledger, change)]));

  // Last, so that a record which this push moves to another cat outlives its old one.
  ledger.buryOrphans();
  return changes.map((change) => verdicts.get(change));
}

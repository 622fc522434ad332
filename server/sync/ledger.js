import { LIMITS } from '@forewhisker/schema';

// Dropping a tombstone would let a long-offline phone revive its record. So they stay, and what
// is capped is the number of ids that an account may ever use.
export const MAX_IDS = 10 * LIMITS.records;

/**
 * A working copy of part of an account's ledger, which has one entry for each id ever synced:
 * `{ id, type, catId, updatedAt, stamp, deleted, bytes }`. An entry put here also has its `record`.
 */
export class Ledger {
  #entries;
  #changed = new Map();
  #now;

  constructor({ lastStamp, catCount, recordCount, idCount }, entries, now) {
    this.totals = { lastStamp, catCount, recordCount, idCount };
    this.#entries = new Map(entries.map((entry) => [entry.id, entry]));
    this.#now = now;
  }

  get changed() {
    return [...this.#changed.values()];
  }

  get isFull() {
    return this.totals.idCount >= MAX_IDS;
  }

  get(id) {
    return this.#entries.get(id);
  }

  put(type, record) {
    const { id, catId = null, updatedAt } = record;
    const bytes = Buffer.byteLength(JSON.stringify(record));
    this.#write({ id, type, catId, updatedAt, deleted: false, bytes, record });
  }

  bury(type, { id, updatedAt }) {
    const held = this.get(id);
    const latest = held?.updatedAt > updatedAt ? held.updatedAt : updatedAt;
    const tombstone = { id, type, catId: null, updatedAt: latest, deleted: true, bytes: 0 };

    // A full ledger takes no new id, so that id can never be created and needs no stored tombstone.
    if (!held && this.isFull) this.#entries.set(id, tombstone);
    else this.#write(tombstone);
  }

  buryOrphans() {
    for (const { id, type, catId } of this.#entries.values()) {
      const cat = this.get(catId);
      if (cat?.deleted) this.bury(type, { id, updatedAt: cat.updatedAt });
    }
  }

  #write(entry) {
    const { totals } = this;
    const held = this.get(entry.id);
    const growth = Number(!entry.deleted) - Number(held?.deleted === false);
    totals.recordCount += growth;
    if (entry.type === 'cat') totals.catCount += growth;
    if (!held) totals.idCount += 1;
    totals.lastStamp = Math.max(totals.lastStamp + 1, Math.floor(this.#now));

    const stamped = { ...entry, stamp: totals.lastStamp };
    this.#entries.set(entry.id, stamped);
    this.#changed.set(entry.id, stamped);
  }
}

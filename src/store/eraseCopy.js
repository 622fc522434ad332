import { reconcileAlerts } from './alerts.js';
import { CURSOR } from './exchange.js';

/**
 * Removes a closed account's records, drafts, photos, caches and alerts from the phone. With
 * `keepUnsent`, what the server does not have yet stays for that account's next sign-in.
 */
export async function eraseCopy({ services, shelf, ledger, uploads, photos }, { keepUnsent }) {
  const waiting = keepUnsent ? photos.waiting() : [];
  const unsent = keepUnsent ? [...ledger.entries.values()].filter((entry) => entry.unsent) : [];
  const kept = new Set([
    ...[...unsent, ...waiting.map(({ parent }) => parent)].flatMap(ledger.writtenNames),
    ...waiting.map(({ key }) => uploads.nameOf(key)),
  ]);

  // The cursor goes first: if it outlived its records, they would never be fetched again.
  await shelf.remove([CURSOR]);
  await shelf.remove((await shelf.names()).filter((name) => !kept.has(name)));
  await photos.removeFiles((key) => kept.has(uploads.nameOf(key)));
  await Promise.all([
    reconcileAlerts(services, []),
    services.photos.clearCaches(),
    services.documents.clearCaches(),
  ]);
}

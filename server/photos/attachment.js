import { photoKeysOf } from '@forewhisker/schema';

import { DAY } from '../durations.js';

/** A photo taken off its record is kept this long: another phone's edit can bring its key back. */
export const DETACHED_LIFETIME = 30 * DAY;

export const canHoldPhotos = ({ type }) => type === 'cat' || type === 'visit';

/** Makes the stored photos follow their parents, given the ledger entries that just changed. */
export async function reconcilePhotos(data, changed, now) {
  const parents = new Map(changed.filter(canHoldPhotos).map((entry) => [entry.id, entry]));
  if (parents.size === 0) return;

  const [orphaned, takenOff, putBack] = [[], [], []];
  for (const { key, parentId, detachedAt } of await data.photosOf([...parents.keys()])) {
    const { deleted, record } = parents.get(parentId);
    const isListed = !deleted && photoKeysOf(record).includes(key);
    if (deleted) orphaned.push(key);
    else if (!isListed && !detachedAt) takenOff.push(key);
    else if (isListed && detachedAt) putBack.push(key);
  }

  if (orphaned.length > 0) await data.removePhotos(orphaned);
  if (takenOff.length > 0) await data.setDetachedAt(takenOff, new Date(now));
  if (putBack.length > 0) await data.setDetachedAt(putBack, null);
}

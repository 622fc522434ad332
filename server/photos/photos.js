import { LIMITS, photoKeysOf } from '@forewhisker/schema';

import { ApiError } from '../errors.js';
import { canHoldPhotos } from './attachment.js';
import { reencode } from './reencode.js';

// Every photo counts as at least this much, so that the limit on bytes also bounds their number.
const LEAST_CHARGE = 16 * 1024;

const STORAGE_FULL = `An account holds at most ${LIMITS.accountPhotoBytes / 2 ** 30} GB of photos. Delete an older visit to make room.`;

/** The ledger entry of the upload's parent, or null if the photo is stored already. */
async function parentAwaiting(data, { key, parentId }) {
  const [parent] = await data.entriesFor({ ids: [parentId], catIds: [] });
  if (!parent) {
    throw new ApiError(404, 'parent_unknown', 'What this photo belongs to has not synced yet.');
  }
  if (parent.deleted) {
    throw new ApiError(404, 'parent_deleted', 'What this photo belongs to was deleted.');
  }
  if (!canHoldPhotos(parent)) {
    throw new ApiError(400, 'invalid_request', 'Only a cat or a vet visit can have photos.');
  }

  const stored = await data.photoByKey(key);
  if (stored && stored.parentId !== parentId) {
    throw new ApiError(400, 'invalid_request', 'This photo belongs elsewhere. Add it again here.');
  }
  return stored ? null : parent;
}

export function createPhotos({ store, now }) {
  return {
    /** Safe to repeat: the first image stored under a key stays. */
    async add(accountId, { key, parentId, file }) {
      // Asked before the costly re-encoding, which must not hold the account's lock, and again after.
      const findParent = (data) => parentAwaiting(data, { key, parentId });
      if (!(await store.read(accountId, findParent))) return;
      const jpeg = await reencode(file);

      await store.write(accountId, async (data) => {
        const parent = await findParent(data);
        if (!parent) return;

        const chargedBytes = Math.max(jpeg.length, LEAST_CHARGE);
        if ((await data.photoBytes()) + chargedBytes > LIMITS.accountPhotoBytes) {
          throw new ApiError(413, 'photo_storage_full', STORAGE_FULL);
        }
        const [record] = await data.recordsOf([parent]);
        const detachedAt = photoKeysOf(record).includes(key) ? null : new Date(now());
        await data.addPhoto({ key, parentId, jpeg, chargedBytes, detachedAt });
      });
    },

    jpegOf: (accountId, key) => store.read(accountId, (data) => data.jpegOf(key)),
  };
}

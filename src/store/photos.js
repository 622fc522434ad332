import { photoKeysOf } from '@forewhisker/schema';
import pLimit from 'p-limit';

const LASTING_REFUSALS = [400, 413, 415];
const DOWNLOADS_AT_ONCE = 3;

/** One account's photo files on this phone, with the uploads that wait. */
export function createPhotos({ accountId, ledger, drafts, uploads, services, withToken, context }) {
  const { backend, device, photos } = services;
  const prefix = `${accountId}_`;
  const turns = pLimit(DOWNLOADS_AT_ONCE);
  const downloads = new Map();
  // Picked, but not yet in a draft or a record.
  const inHand = new Set();

  const publish = () => context.publish({ uploads: Object.fromEntries(uploads.held) });

  function parents() {
    const byKey = new Map();
    for (const entry of ledger.entries.values()) {
      for (const key of photoKeysOf(entry.record)) byKey.set(key, entry);
    }
    return byKey;
  }

  /** The photos on saved records that the server does not have yet. */
  function waiting() {
    if (uploads.held.size === 0) return [];
    return [...parents()]
      .filter(([key]) => uploads.held.has(key))
      .map(([key, parent]) => ({ key, parent, ...uploads.held.get(key) }));
  }

  async function keep(uris) {
    const keys = [];
    for (const uri of uris) {
      const key = device.newId();
      inHand.add(key);
      await photos.keep(prefix + key, uri);
      await uploads.set(key, {});
      keys.push(key);
    }
    publish();
    return keys;
  }

  async function upload({ key, parent }) {
    const file = await photos.uploadPart(prefix + key);
    if (!file) return uploads.set(key, { refusal: 'This photo is no longer on the phone.' });
    try {
      const photo = { key, parentId: parent.record.id, file };
      await withToken((token) => backend.uploadPhoto(token, photo));
    } catch (error) {
      if (error.code && LASTING_REFUSALS.includes(error.status)) {
        return uploads.set(key, { refusal: error.message });
      }
      if (error.code === 'parent_unknown') return undefined;
      if (error.code !== 'parent_deleted') throw error;
    }
    return uploads.remove([key]);
  }

  async function download(key) {
    try {
      const bytes = await withToken((token) => backend.downloadPhoto(token, key));
      if (!context.isClosed() && parents().has(key)) await photos.save(prefix + key, bytes);
      return await photos.uri(prefix + key);
    } finally {
      downloads.delete(key);
    }
  }

  async function removeFiles(isWanted) {
    const unwanted = (await photos.names()).filter(
      (name) => name.startsWith(prefix) && !isWanted(name.slice(prefix.length)),
    );
    if (unwanted.length === 0) return;
    await photos.remove(unwanted);
    await photos.clearCaches();
  }

  return {
    waiting,
    removeFiles,

    async pick(source, limit) {
      const { refused, uris } = await photos.pick(source, limit);
      return { refused, keys: await keep(uris.slice(0, limit)) };
    },

    /** From now on this draft or record decides how long its photos stay. */
    handOver(holder) {
      for (const key of photoKeysOf(holder)) inHand.delete(key);
    },

    /** Android may close the app while its camera is open, and hand the photo over afterwards. */
    recover: async (limit) => keep((await photos.recover()).slice(0, limit)),

    /** An address to show the photo from, fetching it first if another phone took it. */
    async locate(key) {
      const uri = await photos.uri(prefix + key);
      if (uri) return uri;
      if (!downloads.has(key)) downloads.set(key, turns(download, key));
      return downloads.get(key);
    },

    async uploadWaiting() {
      const failures = [];
      for (const photo of waiting().filter(({ parent, refusal }) => !parent.unsent && !refusal)) {
        await upload(photo).catch((error) => {
          // With no answer at all, the next photo would only wait out its own timeout.
          if (!error.status) throw error;
          failures.push(error);
        });
        publish();
      }
      if (failures.length > 0) throw failures[0];
    },

    async retry(key) {
      await uploads.set(key, {});
      publish();
    },

    /** Removes the files and uploads that no record or draft holds any more. */
    async sweep() {
      const used = new Set(parents().keys());
      for (const { values } of drafts.held.values()) {
        for (const key of photoKeysOf(values)) used.add(key);
      }
      // A record that cannot be read may hold the only copy of a photo.
      const spared = new Set(ledger.countLost() > 0 ? uploads.held.keys() : []);
      const isWanted = (key) => used.has(key) || inHand.has(key) || spared.has(key);

      const dropped = [...uploads.held.keys()].filter((key) => !isWanted(key));
      await uploads.remove(dropped);
      if (dropped.length > 0) publish();
      await removeFiles(isWanted);
    },
  };
}

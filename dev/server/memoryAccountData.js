const valuesOf = (map) => [...map.values()];

export function removeWhere(map, matches) {
  for (const [key, value] of map) if (matches(value)) map.delete(key);
}

/** The in-memory twin of server/postgres/accountData.js. */
export function memoryAccountData({ accounts, grants, deletedGrants, codes }, account) {
  const { entries, records, photos } = account;
  const isOwn = (grant) => grant.accountId === account.id;

  return {
    async entriesFor({ ids, catIds }) {
      const [wanted, cats] = [new Set(ids), new Set(catIds)];
      return valuesOf(entries).filter(({ id, catId }) => wanted.has(id) || cats.has(catId));
    },

    entriesAfter: async (stamp, limit) =>
      valuesOf(entries)
        .filter((entry) => entry.stamp > stamp)
        .sort((a, b) => a.stamp - b.stamp)
        .slice(0, limit),

    recordsOf: async (wanted) => wanted.map(({ id }) => records.get(id)),

    async saveEntries(changed, totals) {
      for (const { record, ...entry } of changed) {
        entries.set(entry.id, entry);
        if (entry.deleted) records.delete(entry.id);
        else records.set(entry.id, record);
      }
      Object.assign(account.totals, totals);
    },

    photosOf: async (parentIds) =>
      valuesOf(photos).filter(({ parentId }) => parentIds.includes(parentId)),
    photoByKey: async (key) => photos.get(key),
    jpegOf: async (key) => photos.get(key)?.jpeg,
    photoBytes: async () => valuesOf(photos).reduce((sum, photo) => sum + photo.chargedBytes, 0),
    addPhoto: async (photo) => photos.set(photo.key, photo),
    removePhotos: async (keys) => keys.forEach((key) => photos.delete(key)),
    async setDetachedAt(keys, detachedAt) {
      for (const photo of photos.values()) {
        if (keys.includes(photo.key)) photo.detachedAt = detachedAt;
      }
    },

    grantsOf: async (sessionId) =>
      valuesOf(grants).filter((grant) => isOwn(grant) && grant.sessionId === sessionId),
    addGrant: async (grant) => grants.set(grant.refreshHash, { ...grant, accountId: account.id }),
    removeGrants: async (sessionId, { except }) =>
      removeWhere(
        grants,
        (grant) =>
          isOwn(grant) && grant.sessionId === sessionId && !except.includes(grant.refreshHash),
      ),

    async erase({ addressHash }) {
      for (const grant of valuesOf(grants).filter(isOwn)) deletedGrants.add(grant.refreshHash);
      removeWhere(grants, isOwn);
      codes.delete(addressHash);
      accounts.delete(account.id);
    },
  };
}

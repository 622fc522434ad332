import { RECORD_TYPES } from '@forewhisker/schema';
import { Op } from 'sequelize';

import { upsertRows } from './upsertRows.js';

const PHOTO_DETAILS = ['key', 'parentId', 'detachedAt'];

const idsOf = (entries) => entries.map(({ id }) => id);
const withoutRecord = ({ record, ...entry }) => entry;

/** Groups with cats first, as the foreign keys need on insert. */
function byType(entries) {
  const groups = RECORD_TYPES.map((type) => [type, entries.filter((entry) => entry.type === type)]);
  return groups.filter(([, group]) => group.length > 0);
}

function toEntry({ accountId, updatedAt, stamp, ...rest }) {
  return { ...rest, updatedAt: updatedAt.toISOString(), stamp: Number(stamp) };
}

function toRecord(type, { accountId, ...record }) {
  for (const [field, value] of Object.entries(record)) {
    if (value instanceof Date) record[field] = value.toISOString();
  }
  return type === 'cat' ? { ...record, ownerId: accountId } : record;
}

/** One account's rows in a transaction. `own` and `owned` tie each statement to the account. */
export function accountData(models, accountId, transaction) {
  const { Account, DeletedGrant, Grant, LedgerEntry, Photo, SignInCode, records } = models;

  const own = (where, options) => ({
    where: { ...where, accountId },
    transaction,
    raw: true,
    ...options,
  });
  const owned = (row) => ({ ...row, accountId });
  const insert = (Model, row) => Model.create(owned(row), { transaction, returning: false });
  const upsert = (Model, rows) => upsertRows(Model, rows.map(owned), transaction);

  return {
    /** The entries with these ids, and those of these cats' children. */
    async entriesFor({ ids, catIds }) {
      const rows = await LedgerEntry.findAll(own({ [Op.or]: { id: ids, catId: catIds } }));
      return rows.map(toEntry);
    },

    async entriesAfter(stamp, limit) {
      const later = { stamp: { [Op.gt]: stamp } };
      return (await LedgerEntry.findAll(own(later, { order: ['stamp'], limit }))).map(toEntry);
    },

    async recordsOf(entries) {
      const found = [];
      for (const [type, group] of byType(entries)) {
        const rows = await records[type].findAll(own({ id: idsOf(group) }));
        found.push(...rows.map((row) => toRecord(type, row)));
      }
      return found;
    },

    /** Stores each entry with its record, erases the records of tombstones, and sets the totals. */
    async saveEntries(entries, totals) {
      await upsert(LedgerEntry, entries.map(withoutRecord));
      for (const [type, group] of byType(entries.filter(({ deleted }) => !deleted))) {
        const rows = group.map(({ record }) => record);
        await upsert(records[type], rows);
      }
      for (const [type, group] of byType(entries.filter(({ deleted }) => deleted))) {
        await records[type].destroy(own({ id: idsOf(group) }));
      }
      await Account.update(totals, { where: { id: accountId }, transaction });
    },

    photosOf: (parentIds) =>
      Photo.findAll(own({ parentId: parentIds }, { attributes: PHOTO_DETAILS })),
    photoByKey: (key) => Photo.findOne(own({ key }, { attributes: PHOTO_DETAILS })),
    jpegOf: async (key) => (await Photo.findOne(own({ key }, { attributes: ['jpeg'] })))?.jpeg,
    photoBytes: async () => (await Photo.sum('chargedBytes', own())) ?? 0,
    addPhoto: (photo) => insert(Photo, photo),
    setDetachedAt: (keys, detachedAt) => Photo.update({ detachedAt }, own({ key: keys })),
    removePhotos: (keys) => Photo.destroy(own({ key: keys })),

    grantsOf: (sessionId) => Grant.findAll(own({ sessionId })),
    addGrant: (grant) => insert(Grant, grant),
    removeGrants: (sessionId, { except }) =>
      Grant.destroy(own({ sessionId, refreshHash: { [Op.notIn]: except } })),

    /** Removes the account and all that it owns, leaving the bare hashes of its refresh tokens. */
    async erase({ addressHash }) {
      const grants = await Grant.findAll(own({}, { attributes: ['refreshHash'] }));
      await DeletedGrant.bulkCreate(grants, { transaction });
      await SignInCode.destroy({ where: { addressHash }, transaction });
      await Account.destroy({ where: { id: accountId }, transaction });
    },
  };
}

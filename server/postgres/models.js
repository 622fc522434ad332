import { DataTypes } from 'sequelize';

const { ARRAY, BIGINT, BLOB, BOOLEAN, DATE, DATEONLY, DOUBLE, INTEGER, TEXT, UUID } = DataTypes;

const primary = (type) => ({ type, primaryKey: true });

/** Names and types only. Constraints and indexes are in the migrations, and rules in schema/. */
export function defineModels(sequelize) {
  // With its own timestamps on, Sequelize would overwrite the `updatedAt` that picks winners.
  const define = (name, columns) =>
    sequelize.define(name, columns, { timestamps: false, underscored: true });
  const synced = (name, columns) =>
    define(name, { accountId: primary(UUID), id: primary(UUID), updatedAt: DATE, ...columns });
  const child = (name, columns) => synced(name, { catId: UUID, ...columns });

  return {
    Account: define('account', {
      id: primary(UUID),
      email: TEXT,
      lastStamp: BIGINT,
      catCount: INTEGER,
      recordCount: INTEGER,
      idCount: INTEGER,
    }),
    Grant: define('grant', {
      refreshHash: primary(TEXT),
      tokenHash: TEXT,
      parentHash: TEXT,
      accountId: UUID,
      sessionId: UUID,
      issuedAt: DATE,
    }),
    DeletedGrant: define('deletedGrant', { refreshHash: primary(TEXT) }),
    SignInCode: define('signInCode', {
      addressHash: primary(TEXT),
      codeHash: TEXT,
      tries: INTEGER,
      expiresAt: DATE,
    }),
    LedgerEntry: synced('ledgerEntry', {
      type: TEXT,
      catId: UUID,
      stamp: BIGINT,
      deleted: BOOLEAN,
      bytes: INTEGER,
    }),
    Photo: define('photo', {
      accountId: primary(UUID),
      key: primary(UUID),
      parentId: UUID,
      chargedBytes: INTEGER,
      detachedAt: DATE,
      jpeg: BLOB,
    }),

    records: {
      cat: synced('cat', {
        name: TEXT,
        sex: TEXT,
        neutered: TEXT,
        birthDate: DATEONLY,
        birthDateEstimated: BOOLEAN,
        breedCode: TEXT,
        diet: TEXT,
        waterBowls: INTEGER,
        hasFountain: BOOLEAN,
        living: TEXT,
        plants: ARRAY(TEXT),
        cleaners: ARRAY(TEXT),
        photoKey: UUID,
        vetPhone: TEXT,
        createdAt: DATE,
      }),
      weight: child('weight', { kg: DOUBLE, measuredOn: DATEONLY, createdAt: DATE }),
      recommendation: child('recommendation', {
        adviceCode: TEXT,
        state: TEXT,
        score: INTEGER,
        urgent: BOOLEAN,
        covers: ARRAY(TEXT),
        createdAt: DATE,
        closedAt: DATE,
      }),
      visit: child('visit', {
        date: DATEONLY,
        clinicName: TEXT,
        reason: TEXT,
        notes: TEXT,
        photoKeys: ARRAY(UUID),
      }),
      reminder: child('reminder', {
        title: TEXT,
        dueAt: DATE,
        repeat: TEXT,
        every: INTEGER,
        adviceCode: TEXT,
      }),
      urgentCheck: child('urgentCheck', { signs: ARRAY(TEXT), createdAt: DATE }),
    },
  };
}

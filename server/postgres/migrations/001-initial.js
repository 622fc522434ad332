// In SQL, since Sequelize's createTable cannot declare a foreign key of two columns. Phones choose
// ids, so every key starts with the account: one id in two accounts is two unrelated rows.

const childTable = (name, columns) => `
  CREATE TABLE ${name} (
    account_id uuid NOT NULL,
    id uuid NOT NULL,
    updated_at timestamptz NOT NULL,
    cat_id uuid NOT NULL,
    ${columns.join(',\n')},
    PRIMARY KEY (account_id, id),
    FOREIGN KEY (account_id, cat_id) REFERENCES cats ON DELETE CASCADE
  );
  CREATE INDEX ON ${name} (cat_id, account_id);`;

const SIGN_IN = `
  CREATE TABLE accounts (
    id uuid PRIMARY KEY,
    email text NOT NULL UNIQUE,
    last_stamp bigint NOT NULL DEFAULT 0,
    cat_count integer NOT NULL DEFAULT 0,
    record_count integer NOT NULL DEFAULT 0,
    id_count integer NOT NULL DEFAULT 0
  );

  CREATE TABLE grants (
    refresh_hash text PRIMARY KEY,
    token_hash text NOT NULL UNIQUE,
    parent_hash text,
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    session_id uuid NOT NULL,
    issued_at timestamptz NOT NULL
  );
  CREATE INDEX ON grants (account_id, session_id);
  CREATE INDEX ON grants (issued_at);

  CREATE TABLE deleted_grants (refresh_hash text PRIMARY KEY);

  CREATE TABLE sign_in_codes (
    address_hash text PRIMARY KEY,
    code_hash text NOT NULL,
    tries integer NOT NULL,
    expires_at timestamptz NOT NULL
  );

  CREATE TABLE rate_limits (
    key varchar(255) PRIMARY KEY,
    points integer NOT NULL DEFAULT 0,
    expire bigint
  );`;

const LEDGER = `
  CREATE TABLE ledger_entries (
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    id uuid NOT NULL,
    type text NOT NULL,
    cat_id uuid,
    updated_at timestamptz NOT NULL,
    stamp bigint NOT NULL,
    deleted boolean NOT NULL,
    bytes integer NOT NULL,
    PRIMARY KEY (account_id, id),
    UNIQUE (account_id, stamp)
  );
  CREATE INDEX ON ledger_entries (cat_id, account_id);`;

const CATS = `
  CREATE TABLE cats (
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    id uuid NOT NULL,
    updated_at timestamptz NOT NULL,
    name text NOT NULL,
    sex text NOT NULL,
    neutered text NOT NULL,
    birth_date date NOT NULL,
    birth_date_estimated boolean NOT NULL,
    breed_code text NOT NULL,
    diet text NOT NULL,
    water_bowls integer NOT NULL,
    has_fountain boolean NOT NULL,
    living text NOT NULL,
    plants text[] NOT NULL,
    cleaners text[] NOT NULL,
    photo_key uuid,
    vet_phone text,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (account_id, id)
  );`;

const CHILDREN = [
  childTable('weights', [
    'kg double precision NOT NULL',
    'measured_on date NOT NULL',
    'created_at timestamptz',
  ]),
  childTable('recommendations', [
    'advice_code text NOT NULL',
    'state text NOT NULL',
    'score integer NOT NULL',
    'urgent boolean NOT NULL',
    'covers text[] NOT NULL',
    'created_at timestamptz NOT NULL',
    'closed_at timestamptz NOT NULL',
  ]),
  childTable('visits', [
    'date date NOT NULL',
    'clinic_name text NOT NULL',
    'reason text NOT NULL',
    'notes text NOT NULL',
    'photo_keys uuid[] NOT NULL',
  ]),
  childTable('reminders', [
    'title text NOT NULL',
    'due_at timestamptz NOT NULL',
    'repeat text NOT NULL',
    'every integer NOT NULL',
    'advice_code text',
  ]),
  childTable('urgent_checks', ['signs text[] NOT NULL', 'created_at timestamptz NOT NULL']),
];

// EXTERNAL spares PostgreSQL the attempt to compress a JPEG.
const PHOTOS = `
  CREATE TABLE photos (
    account_id uuid NOT NULL,
    key uuid NOT NULL,
    parent_id uuid NOT NULL,
    charged_bytes integer NOT NULL,
    detached_at timestamptz,
    jpeg bytea NOT NULL,
    PRIMARY KEY (account_id, key),
    FOREIGN KEY (account_id, parent_id) REFERENCES ledger_entries ON DELETE CASCADE
  );
  ALTER TABLE photos ALTER jpeg SET STORAGE EXTERNAL;
  CREATE INDEX ON photos (parent_id, account_id);
  CREATE INDEX ON photos (detached_at) WHERE detached_at IS NOT NULL;`;

export async function up({ context: { sequelize, transaction } }) {
  await sequelize.query([SIGN_IN, LEDGER, CATS, ...CHILDREN, PHOTOS].join('\n'), { transaction });
}

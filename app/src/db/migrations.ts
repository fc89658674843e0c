import { conflict } from '@consign/domain/api/refusal';
import { syncReasons } from '@consign/domain/sync/reasons';

import type { LocalDb } from './database';
import { reindexItems } from './store-records';

const refuse =
  "SELECT RAISE(ABORT, 'A police register line cannot be changed')";

const asReason = (column: string) =>
  `json_object('code', 'stored.text', 'params', json_object('text', ${column}))`;

/**
 * One list of statements for each version. Add to the end, and never change a
 * released one: devices hold unsent work that must survive the upgrade.
 */
const migrations: string[][] = [
  [
    'CREATE TABLE meta (name TEXT PRIMARY KEY, value TEXT NOT NULL)',
    `CREATE TABLE items (
       n INTEGER PRIMARY KEY, id TEXT NOT NULL UNIQUE, sku TEXT NOT NULL,
       code TEXT, status TEXT NOT NULL, brand TEXT NOT NULL,
       brand_key TEXT NOT NULL, size TEXT NOT NULL, condition TEXT,
       consignor_id TEXT, lot_id TEXT, created_at TEXT NOT NULL,
       sale_price INTEGER NOT NULL, label_printed_price INTEGER,
       sold_price INTEGER, data TEXT NOT NULL)`,
    'CREATE INDEX items_sku ON items (sku)',
    'CREATE INDEX items_code ON items (code) WHERE code IS NOT NULL',
    'CREATE INDEX items_date ON items (created_at)',
    'CREATE INDEX items_status ON items (status, created_at)',
    'CREATE INDEX items_brand ON items (brand_key, status, created_at)',
    'CREATE INDEX items_size ON items (size, status, created_at)',
    `CREATE INDEX items_consignor ON items (consignor_id, created_at)
       WHERE consignor_id IS NOT NULL`,
    'CREATE INDEX items_lot ON items (lot_id) WHERE lot_id IS NOT NULL',
    `CREATE INDEX items_reprint
       ON items (status, label_printed_price IS NULL, created_at)
       WHERE label_printed_price IS NOT sale_price`,
    `CREATE VIRTUAL TABLE item_words USING fts5 (
       words, content = '', contentless_delete = 1, detail = none,
       prefix = '1 2 3 4')`,

    `CREATE TABLE photos (
       n INTEGER PRIMARY KEY, id TEXT NOT NULL UNIQUE, descriptor TEXT NOT NULL)`,
    // Every piece that ever showed a photo: readers check the piece itself.
    `CREATE TABLE item_photos (
       photo_id TEXT, item_id TEXT, PRIMARY KEY (photo_id, item_id)) WITHOUT ROWID`,
    `CREATE TABLE photo_files (
       id TEXT NOT NULL, size TEXT NOT NULL, type TEXT NOT NULL,
       bytes BLOB NOT NULL, saved_at INTEGER NOT NULL, PRIMARY KEY (id, size))`,
    'CREATE INDEX photo_files_age ON photo_files (size, saved_at)',

    `CREATE TABLE consignors (
       id TEXT PRIMARY KEY, name TEXT NOT NULL, name_key TEXT NOT NULL,
       data TEXT NOT NULL)`,
    `CREATE TABLE lots (
       id TEXT PRIMARY KEY, created_at TEXT NOT NULL, write_id INTEGER,
       data TEXT NOT NULL)`,

    `CREATE TABLE outbox (
       id INTEGER PRIMARY KEY AUTOINCREMENT, label TEXT NOT NULL,
       method TEXT NOT NULL, url TEXT NOT NULL, type TEXT, body,
       state TEXT NOT NULL DEFAULT 'waiting', faults INTEGER NOT NULL DEFAULT 0,
       code TEXT, reason TEXT, queued_at TEXT NOT NULL)`,
    'CREATE INDEX outbox_state ON outbox (state)',
    // What each write does to a piece: adds it whole, or changes some fields.
    `CREATE TABLE outbox_items (
       write_id INTEGER NOT NULL, item_id TEXT NOT NULL, added TEXT,
       changed TEXT, PRIMARY KEY (item_id, write_id))`,
    'CREATE INDEX outbox_items_write ON outbox_items (write_id)',
    // The server's copy of each piece that the outbox touches; null if it has none.
    'CREATE TABLE server_items (id TEXT PRIMARY KEY, data TEXT)',

    `CREATE TABLE register_lines (
       n INTEGER PRIMARY KEY, id TEXT NOT NULL UNIQUE, item_id TEXT NOT NULL,
       corrects_id TEXT, seq INTEGER, entered_at TEXT NOT NULL,
       write_id INTEGER, data TEXT NOT NULL)`,
    'CREATE INDEX register_lines_seq ON register_lines (seq)',
    `CREATE INDEX register_lines_corrected ON register_lines (corrects_id)
       WHERE corrects_id IS NOT NULL`,
    // A line changes once, when the server's numbered and hashed copy arrives.
    `CREATE TRIGGER register_lines_no_update BEFORE UPDATE ON register_lines
       WHEN OLD.seq IS NOT NULL OR NEW.seq IS NULL OR NEW.id <> OLD.id
         OR NEW.data ->> 'hash' IS NULL
       BEGIN ${refuse}; END`,
    // It goes only to be downloaded again, or with a write that the server refused.
    `CREATE TRIGGER register_lines_no_delete BEFORE DELETE ON register_lines
       WHEN NOT EXISTS (SELECT 1 FROM meta WHERE name = 'startingOver')
         AND (OLD.seq IS NOT NULL OR NOT EXISTS
           (SELECT 1 FROM outbox WHERE id = OLD.write_id AND state = 'discarded'))
       BEGIN ${refuse}; END`,

    `CREATE TABLE saved_replies (
       url TEXT PRIMARY KEY, reply TEXT NOT NULL, at INTEGER NOT NULL)`,
  ],
  [
    // A write's label and reason are now `Reason`s. Saved sentences show as they are.
    `UPDATE outbox SET label = ${asReason('label')},
       reason = iif(reason IS NULL, NULL, ${asReason('reason')})`,
    'ALTER TABLE outbox ADD COLUMN user_id TEXT',
    // A value, as JSON, that a piece did not take from one of this device's edits.
    `CREATE TABLE clashes (
       item_id TEXT NOT NULL, field TEXT NOT NULL, value TEXT NOT NULL,
       PRIMARY KEY (item_id, field, value))`,
    // The device's earlier copy, kept until a new download can be compared with it.
    `CREATE TABLE set_aside (
       kind TEXT NOT NULL, id TEXT NOT NULL, data TEXT NOT NULL,
       PRIMARY KEY (kind, id))`,
    // Pieces that the device saw sold, in sales that the server no longer has.
    'CREATE TABLE lost_sales (item_id TEXT PRIMARY KEY, data TEXT NOT NULL)',

    'ALTER TABLE items ADD COLUMN label_size_differs INTEGER NOT NULL DEFAULT 0',
    'DROP INDEX items_reprint',
    `CREATE INDEX items_reprint
       ON items (status, label_printed_price IS NULL, created_at)
       WHERE (label_printed_price IS NOT sale_price OR label_size_differs)`,
    `CREATE VIRTUAL TABLE line_words USING fts5 (
       words, content = '', contentless_delete = 1, detail = none)`,

    'CREATE TABLE holds (id TEXT PRIMARY KEY, code TEXT NOT NULL, data TEXT NOT NULL)',
    'CREATE INDEX holds_code ON holds (code)',
    'CREATE TABLE promotions (id TEXT PRIMARY KEY, data TEXT NOT NULL)',
    // Why a piece is not on sale used to be inferred from its other fields.
    ...['items', 'server_items'].map(
      table => `UPDATE ${table} SET data = json_set(data, '$.offSaleReason',
         iif(data ->> 'saleId' IS NULL, 'lent', 'being_paid'))
       WHERE data ->> 'status' = 'reserved' OR (data ->> 'status' = 'sold'
         AND data ->> 'saleId' IS NULL AND data ->> 'popUpId' IS NOT NULL)`,
    ),
  ],
  [
    `CREATE INDEX items_deposit ON items (data ->> 'depositedOn')
       WHERE data ->> 'depositedOn' IS NOT NULL`,
  ],
];

/** It is 0 for a file that holds nothing yet. */
export const schemaVersion = async (db: LocalDb): Promise<number> =>
  (await db.first<{ user_version: number }>('PRAGMA user_version'))
    ?.user_version ?? 0;

/** Sets the connection up and brings its tables to this version of the app. */
export async function migrate(db: LocalDb): Promise<void> {
  // Without this, INSERT OR REPLACE would slip past the register's triggers.
  await db.run('PRAGMA recursive_triggers = ON');
  await db.run('PRAGMA temp_store = MEMORY');
  await db.run('PRAGMA cache_size = -32000');

  const version = await schemaVersion(db);
  if (version > migrations.length) {
    throw conflict('newer_data', syncReasons.newerData());
  }
  if (version === migrations.length) return;
  await db.transaction(async tx => {
    for (const statement of migrations.slice(version).flat()) {
      await tx.run(statement);
    }
    if (version === 1) await reindexItems(tx);
    await tx.run(`PRAGMA user_version = ${migrations.length}`);
  });
}

/** Drops everything, and rewrites the file so that nothing can be read back. */
export async function erase(db: LocalDb): Promise<void> {
  await db.transaction(async tx => {
    // The search indexes come first, since they take their own tables with them.
    const tables = await tx.all<{ name: string }>(
      `SELECT name FROM sqlite_schema
       WHERE type = 'table' AND name NOT LIKE 'sqlite%' ORDER BY rootpage`,
    );
    for (const { name } of tables)
      await tx.run(`DROP TABLE IF EXISTS "${name}"`);
    await tx.run('PRAGMA user_version = 0');
  });
  // Every new file passes here. Large pages, as a browser is slow at each write.
  await db.run('PRAGMA page_size = 32768');
  await db.run('VACUUM');
}

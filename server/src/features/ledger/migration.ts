import type { Migration } from '../../db/migration';

export const ledgerMigration: Migration = engine => [
  `create table ledger_entries (
    shop_id text not null,
    id text not null,
    consignor_id text not null,
    sale_id text not null,
    item_id text not null,
    sku text not null,
    title text not null,
    price integer not null,
    amount integer not null,
    day text not null,
    due_date text not null,
    payout_id text,
    created_at text not null,
    primary key (shop_id, id)
  ) ${engine === 'sqlite' ? 'without rowid' : ''}`,
  // With `payout_id` in it, balances are read from this index alone.
  `create index ledger_unpaid
   on ledger_entries (shop_id, consignor_id, due_date, amount, payout_id)
   where payout_id is null`,
  'create index ledger_by_consignor on ledger_entries (shop_id, consignor_id, created_at)',
  `create index ledger_by_payout on ledger_entries (shop_id, payout_id)
   where payout_id is not null`,
];

import type { Migration } from '../../db/migration';

export const itemEditsMigration: Migration = () => [
  ...[
    'label_printed_size text',
    'write_off_reason text',
    'written_off_at text',
    'deposited_on text',
    'commission_pct double precision',
    'import_id text',
  ].map(column => `alter table items add column ${column}`),
  ...['capacity', 'company', 'company_address'].map(
    column =>
      `alter table consignors add column ${column} text not null default ''`,
  ),
  `create table item_edits (
    shop_id text not null,
    id text not null,
    clashes text not null,
    primary key (shop_id, id)
  )`,
  `create index register_lines_by_corrected on register_lines (shop_id, corrects_id)
   where corrects_id is not null`,
];

/** Of earlier changes, only the times of merges and write-offs are known. */
export const formerlyBookedMigration: Migration = () => [
  `create table formerly_booked (
    shop_id text not null,
    item_id text not null,
    version bigint not null,
    changed_at text not null,
    sku text not null,
    title text not null,
    ownership text not null,
    purchase_price integer,
    write_off_reason text,
    merged_into_id text,
    primary key (shop_id, item_id, version)
  )`,
  `insert into formerly_booked
     (shop_id, item_id, version, changed_at, sku, title, ownership, purchase_price)
   select shop_id, id, version, coalesce(written_off_at, updated_at), sku, title, ownership, purchase_price
   from items where status in ('merged', 'written_off')`,
];

import type { Migration } from '../../db/migration';

export const stockImportMigration: Migration = () => [
  `create table imported_rows (
    shop_id text not null,
    file_hash text not null,
    file_row integer not null,
    primary key (shop_id, file_hash, file_row)
  )`,
];

export const stockImportsMigration: Migration = () => [
  `create table stock_imports (
    shop_id text not null,
    id text not null,
    count integer not null,
    total bigint not null,
    consigned integer not null,
    primary key (shop_id, id)
  )`,
];

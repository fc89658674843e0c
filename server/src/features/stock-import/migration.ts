import type { Migration } from '../../db/migration';

export const stockImportMigration: Migration = () => [
  `create table imported_rows (
    shop_id text not null,
    file_hash text not null,
    file_row integer not null,
    primary key (shop_id, file_hash, file_row)
  )`,
];

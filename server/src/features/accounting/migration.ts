import type { Migration } from '../../db/migration';

export const accountingMigration: Migration = () => [
  `create table accountant_notes (
    shop_id text not null,
    id text not null,
    period text not null,
    text text not null,
    created_at text not null,
    primary key (shop_id, id)
  )`,
];

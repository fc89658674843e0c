import type { Migration } from '../../db/migration';

export const syncMigration: Migration = () => [
  `create table devices (
    shop_id text not null,
    id text not null,
    number integer not null,
    primary key (shop_id, id)
  )`,
];

import type { Migration } from '../../db/migration';

export const cashiersMigration: Migration = () => [
  'alter table sessions add column cashier_id text',
  `create table pins (
    shop_id text not null,
    user_id text not null,
    pin_hash text not null,
    misses integer not null,
    primary key (shop_id, user_id)
  )`,
  `create table approvals (
    shop_id text not null,
    id text not null,
    kind text not null,
    sale_id text not null,
    amount bigint not null,
    owner_id text not null,
    cashier_id text not null,
    expires_at text not null,
    primary key (shop_id, id)
  )`,
];

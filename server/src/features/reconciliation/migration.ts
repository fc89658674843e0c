import type { Migration } from '../../db/migration';

export const reconciliationMigration: Migration = () => [
  `create table card_statements (
    shop_id text not null,
    id text not null,
    period text not null,
    name text not null,
    hash text not null,
    created_at text not null,
    entries text not null,
    primary key (shop_id, id)
  )`,
  'create unique index card_statements_by_period on card_statements (shop_id, period, hash)',
];

export const pastFeesMigration: Migration = () => [
  `create table past_card_fees (
    shop_id text not null,
    device_id text not null,
    ended_at text not null,
    fee_percent double precision not null,
    fee_fixed integer not null,
    primary key (shop_id, device_id, ended_at)
  )`,
];

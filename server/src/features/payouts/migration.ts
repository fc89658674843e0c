import type { Migration } from '../../db/migration';

export const payoutsMigration: Migration = () => [
  `create table payouts (
    shop_id text not null,
    id text not null,
    number integer not null,
    consignor_id text not null,
    amount bigint not null,
    method text not null,
    user_id text,
    day text not null,
    created_at text not null,
    reopened_at text,
    mail_id text,
    consignor_name text not null,
    account_ending text,
    lines text not null,
    sepa_file text,
    primary key (shop_id, id)
  )`,
  'create unique index payouts_by_number on payouts (shop_id, number)',
  'create index payouts_by_consignor on payouts (shop_id, consignor_id, number)',
  'create index payouts_by_day on payouts (shop_id, day)',
];

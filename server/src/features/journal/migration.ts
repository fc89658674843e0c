import { appendOnly, type Migration } from '../../db/migration';

export const journalMigration: Migration = engine => [
  `create table journal (
    shop_id text not null,
    seq integer not null,
    kind text not null,
    at text not null,
    day text not null,
    number integer,
    sale_id text,
    user_id text,
    amount bigint not null,
    vat bigint not null,
    grand_total bigint not null,
    hash text not null,
    details text not null,
    primary key (shop_id, seq)
  )`,
  ...appendOnly(engine, 'journal'),
];

export const sealsMigration: Migration = () => [
  "alter table shops add column open_month text not null default ''",
  'alter table shops add column first_unsealed_seq integer not null default 1',
  `create index journal_seals on journal (shop_id, seq)
   where kind in ('month_seal', 'year_seal')`,
];

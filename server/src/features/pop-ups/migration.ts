import type { Migration } from '../../db/migration';

export const popUpsMigration: Migration = () => [
  `create table pop_ups (
    shop_id text not null,
    id text not null,
    lender_id text not null,
    from_day text not null,
    to_day text not null,
    status text not null,
    item_ids text not null,
    pieces integer not null,
    pieces_out integer not null,
    pieces_sold integer not null,
    relabelled integer not null,
    created_at text not null,
    primary key (shop_id, id)
  )`,
  'create index pop_ups_by_lender on pop_ups (lender_id)',
];

import type { Migration } from '../../db/migration';

export const lotsMigration: Migration = () => [
  `create table lots (
    shop_id text not null,
    id text not null,
    supplier text not null,
    total_cost integer not null,
    split_mode text not null,
    created_at text not null,
    version bigint not null,
    primary key (shop_id, id)
  )`,
  'create index lots_by_version on lots (shop_id, version)',
  'create index items_by_lot on items (shop_id, lot_id) where lot_id is not null',
];

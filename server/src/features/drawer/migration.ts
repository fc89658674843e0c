import { appendOnly, type Migration, refuse } from '../../db/migration';

export const drawerMigration: Migration = engine => [
  `create table drawers (
    shop_id text not null,
    id text not null,
    seq integer not null,
    opened_at text not null,
    opening_float bigint not null,
    after_journal_seq integer not null,
    close_id text,
    closed_at text,
    day text,
    expected_cash bigint,
    counted_cash bigint,
    float_left bigint,
    close_record text,
    primary key (shop_id, id)
  )`,
  'create unique index drawers_by_seq on drawers (shop_id, seq)',
  'create unique index drawers_by_close on drawers (shop_id, close_id)',
  ...refuse(engine, 'drawers', 'update', 'old.closed_at is not null'),
  `create table cash_moves (
    shop_id text not null,
    id text not null,
    drawer_id text not null,
    kind text not null,
    amount bigint not null,
    reason text not null,
    user_name text not null,
    created_at text not null,
    primary key (shop_id, id)
  )`,
  'create index cash_moves_by_drawer on cash_moves (shop_id, drawer_id)',
  ...appendOnly(engine, 'cash_moves'),
];

import type { Migration } from '../../db/migration';

export const parcelsMigration: Migration = () => [
  `create table parcels (
    shop_id text not null,
    id text not null,
    carrier text not null,
    tracking text not null,
    status text not null,
    pickup_point text,
    updated_at text not null,
    primary key (shop_id, id)
  )`,
  'create unique index parcels_by_tracking on parcels (shop_id, tracking)',
  'create index parcels_by_status on parcels (shop_id, status, updated_at)',
  `create table mailboxes (
    shop_id text not null primary key,
    link_id text not null,
    provider text not null,
    address text not null,
    secret text,
    state text not null,
    problem text,
    user_code text,
    sign_in_url text,
    cursor text,
    read_at text,
    next_try_at text,
    turn integer not null
  )`,
  'create index mailboxes_due on mailboxes (next_try_at)',
];

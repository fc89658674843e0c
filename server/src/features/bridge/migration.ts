import type { Migration } from '../../db/migration';

export const bridgeMigration: Migration = () => [
  `create table bridges (
    shop_id text not null,
    id text not null,
    terminal integer not null,
    printer integer not null,
    token_hash text,
    code_hash text,
    code_expires_at text,
    online_until text,
    has_work integer not null,
    primary key (shop_id, id)
  )`,
  // A code is short enough to type, so unlike a token it cannot name its shop.
  'create unique index bridges_by_code on bridges (code_hash)',
  `create table bridge_jobs (
    shop_id text not null,
    id text not null,
    bridge_id text not null,
    data text,
    status text not null,
    deadline text not null,
    primary key (shop_id, id)
  )`,
];

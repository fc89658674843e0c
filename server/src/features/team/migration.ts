import type { Migration } from '../../db/migration';

export const teamMigration: Migration = () => [
  `create table invitations (
    shop_id text not null,
    id text not null,
    email text not null,
    role text not null,
    code_hash text not null,
    invited_by text not null,
    mail_id text not null,
    expires_at text not null,
    primary key (shop_id, id)
  )`,
  `create table password_resets (
    shop_id text not null,
    code_hash text not null,
    user_id text not null,
    expires_at text not null,
    primary key (shop_id, code_hash)
  )`,
  'create index password_resets_by_user on password_resets (user_id)',
  `create table support_messages (
    shop_id text not null,
    id text not null,
    user_id text not null,
    text text not null,
    mail_id text,
    created_at text not null,
    primary key (shop_id, id)
  )`,
  'create index support_messages_by_user on support_messages (shop_id, user_id, created_at)',
];

export const visitorsMigration: Migration = () => [
  'alter table shops add column unverified integer not null default 0',
  `create table email_codes (
    shop_id text primary key,
    code_hash text not null,
    expires_at text not null
  )`,
];

import { type Migration, refuse } from '../../db/migration';

export const accountsMigration: Migration = engine => [
  `create table shops (
    id text primary key,
    name text not null,
    address text not null,
    phone text not null,
    email text not null,
    registration_number text not null,
    vat_number text not null,
    plan text not null,
    vat_mode text not null,
    vat_rate double precision not null,
    language text not null,
    time_zone text not null,
    payout_delay_days integer not null,
    staff_discount_ceiling double precision not null,
    practice integer not null,
    iban text,
    created_at text not null,
    version bigint not null,
    sync_era integer not null,
    first_device_number integer not null,
    last_device_number integer not null,
    last_sku_counter integer not null,
    register_seq integer not null,
    register_hash text not null,
    last_receipt_number integer not null,
    journal_seq integer not null,
    journal_hash text not null,
    grand_total bigint not null,
    open_drawer_id text,
    last_card_payment_at text
  )`,
  ...refuse(engine, 'shops', 'delete', 'old.practice = 0'),
  `create table users (
    id text primary key,
    email text not null unique,
    name text not null,
    password_hash text,
    ai_consent integer not null,
    created_at text not null
  )`,
  `create table members (
    shop_id text not null,
    user_id text not null,
    role text not null,
    created_at text not null,
    primary key (shop_id, user_id)
  )`,
  'create index members_by_user on members (user_id)',
  `create table sessions (
    shop_id text not null,
    token_hash text not null,
    user_id text not null,
    used_at text not null,
    removed integer not null,
    primary key (shop_id, token_hash)
  )`,
  'create index sessions_by_user on sessions (user_id)',
  `create table rate_limits (
    key text primary key,
    count integer not null,
    ends_at text not null
  )`,
];

export const userLanguageMigration: Migration = () => [
  'alter table users add column language text',
];

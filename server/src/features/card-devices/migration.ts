import type { Migration } from '../../db/migration';

export const cardDevicesMigration: Migration = () => [
  `create table card_devices (
    shop_id text not null,
    id text not null,
    name text not null,
    method text not null,
    link text not null,
    fee_percent double precision not null,
    fee_fixed integer not null,
    host text not null,
    port integer not null,
    till_number integer not null,
    line_ending integer not null,
    hand_off text not null,
    busy_payment_id text,
    created_at text not null,
    removed_at text,
    primary key (shop_id, id)
  )`,
  `create table card_requests (
    shop_id text not null,
    payment_id text not null,
    sale_id text not null,
    device_id text not null,
    link text not null,
    action text not null,
    amount integer not null,
    stage text not null,
    reason text,
    handed_at text,
    fee_percent double precision not null,
    fee_fixed integer not null,
    deadline text,
    callback_hash text,
    template text,
    primary key (shop_id, payment_id)
  )`,
  `create index card_requests_by_deadline on card_requests (deadline)
    where deadline is not null`,
  `create index card_requests_by_callback on card_requests (shop_id, callback_hash)
    where callback_hash is not null`,
];

export const cardAnswersMigration: Migration = () => [
  'alter table card_devices add column trial_hash text',
  'alter table card_devices add column trial text',
  'alter table card_requests add column words text',
  'alter table card_requests add column opened_from text',
  'alter table bridges add column terminal_address text',
  // A decline used to spend a callback's token, which only an approval now does.
  `update card_requests set stage = 'handed'
    where callback_hash is not null and stage = 'ended' and not exists (
      select 1 from payments
      where payments.shop_id = card_requests.shop_id
        and payments.id = card_requests.payment_id and payments.status = 'paid'
    )`,
  `create table unmatched_approvals (
    shop_id text not null,
    id text not null,
    amount integer,
    action text,
    device_id text,
    words text not null,
    reported_at text not null,
    reviewed_at text,
    reviewed_by text,
    primary key (shop_id, id)
  )`,
];

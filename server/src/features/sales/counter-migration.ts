import type { Engine } from '../../context';
import { appendOnly, type Migration } from '../../db/migration';

const pastPrice = `'price', old_price, 'until', substr(changed_at, 1, 10), 'byStaff'`;

const pastPrices = (engine: Engine) =>
  engine === 'sqlite'
    ? `json_group_array(json_object(${pastPrice}, json('false')) order by c.version)`
    : `json_agg(json_build_object(${pastPrice}, false) order by c.version)::text`;

const wasRaised = `exists (select 1 from price_changes c
  where c.shop_id = items.shop_id and c.item_id = items.id and old_price < new_price)`;

/** Tenders, vouchers, holds and promotions, and what a piece must remember for them. */
export const counterMigration: Migration = engine => [
  'alter table items add column off_sale_reason text',
  'alter table items add column hold_id text',
  'alter table items add column past_prices text',
  `update items set off_sale_reason = 'being_paid'
   where status = 'reserved' and sale_id is not null`,
  `update items set off_sale_reason = 'lent'
   where status in ('reserved', 'sold') and sale_id is null and pop_up_id is not null`,
  // Only a raised price can make a reference price differ. Devices fetch these again.
  `update shops set version = version + 1
   where id in (select shop_id from price_changes where old_price < new_price)`,
  `update items set
     past_prices = (select ${pastPrices(engine)} from price_changes c
       where c.shop_id = items.shop_id and c.item_id = items.id),
     version = (select version from shops where shops.id = items.shop_id)
   where ${wasRaised}`,

  'alter table sales add column till integer',
  'alter table sales add column hold_id text',
  'alter table sales add column voucher_total bigint not null default 0',
  'alter table payments add column consignor_id text',
  'alter table credit_notes add column voucher_id text',
  `create table vouchers (
    shop_id text not null,
    id text not null,
    sale_id text not null,
    position integer not null,
    hold_id text,
    amount bigint not null,
    state text not null,
    code text,
    primary key (shop_id, id)
  )`,
  'create index vouchers_by_sale on vouchers (shop_id, sale_id)',
  'create index vouchers_by_hold on vouchers (shop_id, hold_id) where hold_id is not null',
  `create table credit_note_moves (
    shop_id text not null,
    day text not null,
    at text not null,
    source_id text not null,
    kind text not null,
    code text not null,
    sale_id text not null,
    amount bigint not null,
    primary key (shop_id, day, at, source_id, kind)
  )`,
  `insert into credit_note_moves
   select shop_id, day, paid_at, id,
     case kind when 'payment' then 'spent' else 'issued' end, code, sale_id,
     case kind when 'payment' then -amount else amount end
   from payments where method = 'credit_note' and status = 'paid'`,
  ...appendOnly(engine, 'credit_note_moves'),

  `create table holds (
    shop_id text not null,
    id text not null,
    code text not null,
    name text not null,
    phone text not null,
    email text not null,
    until text not null,
    status text not null,
    pieces text not null,
    pending_sale_id text,
    user_id text,
    created_at text not null,
    closed_at text,
    version bigint not null,
    primary key (shop_id, id)
  )`,
  'create unique index holds_by_code on holds (shop_id, code)',
  'create index holds_by_status on holds (shop_id, status, until)',
  'create index holds_by_version on holds (shop_id, version)',

  'alter table shops add column promotions_stamp text',
  `create table promotions (
    shop_id text not null,
    id text not null,
    name text not null,
    percent double precision not null,
    first_day text not null,
    last_day text not null,
    borne_by text not null,
    brand text,
    consignor_id text,
    entered_before text,
    item_ids text,
    created_at text not null,
    starts_on text not null,
    stopped_on text,
    version bigint not null,
    primary key (shop_id, id)
  )`,
  'create index promotions_by_version on promotions (shop_id, version)',
];

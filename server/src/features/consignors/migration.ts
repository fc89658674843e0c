import { appendOnly, type Migration } from '../../db/migration';

export const consignorsMigration: Migration = engine => [
  `create table consignors (
    shop_id text not null,
    id text not null,
    name text not null,
    email text not null,
    phone text not null,
    address text not null,
    document_type text not null,
    document_number text not null,
    document_date text not null,
    document_issuer text not null,
    commission_pct double precision not null,
    iban text,
    contract_id text,
    contract_mail_id text,
    contract_signed_at text,
    created_at text not null,
    version bigint not null,
    primary key (shop_id, id)
  )`,
  'create index consignors_by_version on consignors (shop_id, version)',
  `create table contracts (
    shop_id text not null,
    id text not null,
    consignor_id text not null,
    terms text not null,
    parties text not null,
    signature text not null,
    commission_pct double precision not null,
    user_id text,
    signed_at text not null,
    primary key (shop_id, id)
  )`,
  ...appendOnly(engine, 'contracts'),
];

export const consignorNumbersMigration: Migration = () => [
  `alter table consignors add column number text not null default ''`,
  // A new version sends the numbers to the devices.
  'update shops set version = version + 1 where id in (select shop_id from consignors)',
  `update consignors set number = cast(ranked.place as text),
     version = (select version from shops where shops.id = consignors.shop_id)
   from (
     select shop_id, id, row_number() over (partition by shop_id order by created_at, version) as place
     from consignors
   ) as ranked
   where ranked.shop_id = consignors.shop_id and ranked.id = consignors.id`,
  'create unique index consignors_by_number on consignors (shop_id, number)',
  `alter table ledger_entries add column kind text not null default 'sale'`,
];

export const slipsAndRunsMigration: Migration = () => [
  `create table consignor_slips (
    shop_id text not null,
    id text not null,
    kind text not null,
    number integer not null,
    consignor_id text not null,
    consignor_name text not null,
    consignor_number text not null,
    pieces text not null,
    user_id text,
    created_at text not null,
    undone_at text,
    mail_id text,
    primary key (shop_id, id)
  )`,
  'create unique index consignor_slips_by_number on consignor_slips (shop_id, number)',
  'create index consignor_slips_by_consignor on consignor_slips (shop_id, consignor_id, number)',
  'alter table payouts add column run_id text',
  'create index payouts_by_run on payouts (shop_id, run_id, number) where run_id is not null',
  'create index cash_moves_by_time on cash_moves (shop_id, created_at, id)',
];

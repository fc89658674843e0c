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

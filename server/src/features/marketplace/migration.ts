import type { Migration } from '../../db/migration';

export const marketplaceMigration: Migration = () => [
  `create table marketplace_links (
    shop_id text not null primary key,
    synced_at text
  )`,
  `create table marketplace_orders (
    shop_id text not null,
    id text not null,
    external_id text,
    item_draft text not null,
    seller_name text not null,
    seller_is_pro integer not null,
    invoice_status text not null,
    invoice text,
    invoice_confirmed integer not null,
    received_confirmed integer not null,
    ordered_at text not null,
    primary key (shop_id, id)
  )`,
  'create unique index marketplace_orders_by_external_id on marketplace_orders (shop_id, external_id)',
  `create table marketplace_invoices (
    shop_id text not null,
    order_id text not null,
    pdf bytea not null,
    primary key (shop_id, order_id)
  )`,
  `create table marketplace_threads (
    shop_id text not null,
    id text not null,
    external_id text not null,
    seller_name text not null,
    subject text not null,
    offer_price integer,
    offer_status text,
    messages text not null,
    updated_at text not null,
    primary key (shop_id, id)
  )`,
  'create unique index marketplace_threads_by_external_id on marketplace_threads (shop_id, external_id)',
];

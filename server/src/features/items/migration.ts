import type { Migration } from '../../db/migration';

export const itemsMigration: Migration = engine => [
  `create table items (
    shop_id text not null,
    id text not null,
    sku text not null,
    code text,
    title text not null,
    brand text not null,
    brand_key text not null,
    size text not null,
    words text not null,
    condition text,
    photos text not null,
    purchase_price integer,
    sale_price integer not null,
    suggested_price integer,
    label_printed_price integer,
    ownership text not null,
    consignor_id text,
    vat_scheme text,
    status text not null,
    source text not null,
    lot_id text,
    merged_into_id text,
    sale_id text,
    sold_at text,
    sold_price integer,
    pop_up_id text,
    created_at text not null,
    updated_at text not null,
    version bigint not null,
    primary key (shop_id, id)
  )`,
  'create unique index items_by_sku on items (shop_id, sku)',
  'create index items_by_code on items (shop_id, code) where code is not null',
  'create index items_by_date on items (shop_id, created_at, sku)',
  'create index items_by_brand on items (shop_id, brand_key)',
  `create index items_by_consignor on items (shop_id, consignor_id, created_at, sku)
   where consignor_id is not null`,
  // A sale rewrites only these three.
  'create index items_by_version on items (shop_id, version)',
  'create index items_by_status on items (shop_id, status, created_at, sku)',
  `create index items_sold on items (shop_id, brand_key, condition, sold_price)
   where sold_price is not null`,
  // In byte order on both engines, so that a prefix is one range of the key.
  // SKUs rise where ids scatter, so a batch of new pieces touches few pages.
  `create table item_words (
    shop_id text not null,
    word text ${engine === 'postgres' ? 'collate "C"' : ''} not null,
    sku text not null,
    words text not null,
    primary key (shop_id, word, sku)
  ) ${engine === 'sqlite' ? 'without rowid' : ''}`,
  `create table price_changes (
    shop_id text not null,
    item_id text not null,
    version bigint not null,
    old_price integer not null,
    new_price integer not null,
    user_id text,
    changed_at text not null,
    primary key (shop_id, item_id, version)
  )`,
];

/** Search words are worked out in code, so this only notes the shops whose words are out of date. */
export const searchWordsMigration: Migration = () => [
  'create table shops_to_reindex (shop_id text primary key, after_sku text not null)',
  "insert into shops_to_reindex select id, '' from shops",
];

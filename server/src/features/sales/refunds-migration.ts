import type { Migration } from '../../db/migration';

export const refundsMigration: Migration = () => [
  'alter table shops add column staff_refund_limit integer not null default 10000',
  'alter table payments add column refund_reason text',
  'alter table payments add column refund_approved_by text',
  'alter table payments add column instead_of text',
  'alter table payments add column never_came integer not null default 0',
  `create table former_sellers (
    shop_id text not null,
    user_id text not null,
    name text not null,
    primary key (shop_id, user_id)
  )`,
  `insert into former_sellers (shop_id, user_id, name)
    select shop_id, user_id, max(user_name) from sales
    where not exists (
      select 1 from members
      where members.shop_id = sales.shop_id and members.user_id = sales.user_id
    )
    group by shop_id, user_id`,
];

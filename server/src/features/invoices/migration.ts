import type { Migration } from '../../db/migration';

export const invoicesMigration: Migration = () => [
  `create table invoices (
    shop_id text not null,
    id text not null,
    number integer not null,
    sale_id text not null,
    day text not null,
    content text not null,
    letterhead text not null,
    mail_id text,
    primary key (shop_id, id)
  )`,
  'create unique index invoices_by_number on invoices (shop_id, number)',
  'create index invoices_by_sale on invoices (shop_id, sale_id, number)',
];

import type { Migration } from '../../db/migration';

export const receiptsMigration: Migration = () => [
  `create table receipt_issues (
    shop_id text not null,
    subject_id text not null,
    id text not null,
    copy integer not null,
    mail_id text,
    user_id text,
    created_at text not null,
    primary key (shop_id, subject_id, id)
  )`,
];

export const receiptIdentityMigration: Migration = () => [
  "alter table shops add column receipt_footer text not null default ''",
  'alter table receipt_issues add column by_dialog integer not null default 0',
  `create table former_identities (
    shop_id text not null,
    last_receipt_number integer not null,
    identity text not null,
    primary key (shop_id, last_receipt_number)
  )`,
];

export const receiptMailsMigration: Migration = () => [
  'create index receipt_issues_by_mail on receipt_issues (shop_id, mail_id) where mail_id is not null',
];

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

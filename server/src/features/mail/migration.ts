import type { Migration } from '../../db/migration';

export const mailMigration: Migration = () => [
  `create table mails (
    shop_id text not null,
    id text not null,
    recipient text not null,
    content text,
    status text not null,
    tries integer not null,
    next_try_at text not null,
    problem text,
    day text not null,
    created_at text not null,
    sent_at text,
    primary key (shop_id, id)
  )`,
  'create index mails_by_day on mails (shop_id, day)',
  'create index mails_waiting on mails (status, next_try_at)',
];

export const mailOrderMigration: Migration = () => [
  'alter table mails add column priority integer not null default 1',
  `update mails set problem = case when problem like '%refused%'
    then 'refused' else 'serverDown' end where problem is not null`,
];

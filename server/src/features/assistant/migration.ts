import type { Migration } from '../../db/migration';

export const assistantMigration: Migration = () => [
  `create table assistant_turns (
    shop_id text not null,
    id text not null,
    user_id text not null,
    question text not null,
    answer_type text not null,
    payload text not null,
    screen_link text,
    proposed_action text,
    confirmed integer not null,
    result text,
    created_at text not null,
    primary key (shop_id, id)
  )`,
];

export const copiesMigration: Migration = engine => [
  `create table assistant_copies (
    shop_id text not null,
    source text not null,
    month text not null,
    name text not null,
    layout text not null,
    mark bigint not null,
    since text not null,
    until text not null,
    data text not null,
    primary key (shop_id, source, month, name)
  )`,
  // Unpacking compressed columns would take most of a question's time.
  ...(engine === 'postgres'
    ? ['alter table assistant_copies alter column data set storage external']
    : []),
];

export const assistantTurnsMigration: Migration = () => [
  'drop table assistant_copies',
  'alter table assistant_turns add column query text',
  // Earlier versions kept questions after consent was withdrawn.
  `delete from assistant_turns
   where user_id not in (select id from users where ai_consent = 1)`,
  'create index assistant_turns_by_user on assistant_turns (user_id)',
];

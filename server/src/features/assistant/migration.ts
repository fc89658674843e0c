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

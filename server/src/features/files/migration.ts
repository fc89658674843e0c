import type { Migration } from '../../db/migration';

export const fileChoicesMigration: Migration = () => [
  `create table file_choices (
    shop_id text not null,
    topic text not null,
    name text not null,
    value text not null,
    primary key (shop_id, topic, name)
  )`,
];

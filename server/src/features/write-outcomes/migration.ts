import type { Migration } from '../../db/migration';

export const writeOutcomesMigration: Migration = () => [
  `create table write_outcomes (
    shop_id text not null,
    key_hash text not null,
    state text not null,
    sealed_reply text,
    created_at text not null,
    primary key (shop_id, key_hash)
  )`,
  'create index write_outcomes_by_age on write_outcomes (created_at)',
];

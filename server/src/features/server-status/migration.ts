import type { Migration } from '../../db/migration';

export const serverStatusMigration: Migration = () => [
  'alter table shops add column number_floor integer not null default 0',
  'alter table shops add column lost_from text',
  'alter table shops add column lost_until text',
  "alter table shops add column last_entry_at text not null default ''",
  "alter table shops add column last_entry_day text not null default ''",
  'alter table shops add column entries_held_at text',
  // The last entry's date, not the latest: one from a clock set ahead must not stick.
  `update shops set (last_entry_at, last_entry_day) =
    (select at, day from journal where shop_id = shops.id and seq = shops.journal_seq)
    where journal_seq > 0`,
];

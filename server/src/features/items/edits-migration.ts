import type { Migration } from '../../db/migration';

export const itemEditsMigration: Migration = () => [
  ...[
    'label_printed_size text',
    'write_off_reason text',
    'written_off_at text',
    'deposited_on text',
    'commission_pct double precision',
    'import_id text',
  ].map(column => `alter table items add column ${column}`),
  ...['capacity', 'company', 'company_address'].map(
    column =>
      `alter table consignors add column ${column} text not null default ''`,
  ),
  `create table item_edits (
    shop_id text not null,
    id text not null,
    clashes text not null,
    primary key (shop_id, id)
  )`,
  `create index register_lines_by_corrected on register_lines (shop_id, corrects_id)
   where corrects_id is not null`,
];

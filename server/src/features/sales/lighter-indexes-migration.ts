import type { Migration } from '../../db/migration';

/** A sale's commit costs about as much as the pages that it writes. */
export const lighterIndexesMigration: Migration = () => [
  'drop index payments_by_drawer',
  'create index payments_by_drawer on payments (shop_id, drawer_id)',
  'drop index items_by_status',
  `create index items_by_status on items (shop_id, status, created_at, sku)
   where status <> 'sold'`,
];

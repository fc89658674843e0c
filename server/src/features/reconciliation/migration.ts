import type { Migration } from '../../db/migration';

export const reconciliationMigration: Migration = () => [];

import type { Migration } from '../../db/migration';

export const accountingMigration: Migration = () => [];

import type { Migration } from '../../db/migration';

export const stockImportMigration: Migration = () => [];

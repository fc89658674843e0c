import type { Migration } from '../../db/migration';

export const ledgerMigration: Migration = () => [];

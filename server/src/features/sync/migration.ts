import type { Migration } from '../../db/migration';

export const syncMigration: Migration = () => [];

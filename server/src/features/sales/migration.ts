import type { Migration } from '../../db/migration';

export const salesMigration: Migration = () => [];

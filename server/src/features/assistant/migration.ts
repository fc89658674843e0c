import type { Migration } from '../../db/migration';

export const assistantMigration: Migration = () => [];

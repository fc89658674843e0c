import type { Migration } from '../../db/migration';

export const teamMigration: Migration = () => [];

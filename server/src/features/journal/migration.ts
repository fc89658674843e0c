import type { Migration } from '../../db/migration';

export const journalMigration: Migration = () => [];
